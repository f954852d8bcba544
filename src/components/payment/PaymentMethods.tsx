import { MARKETS, PAYMENT_METHOD_LABELS, type PaymentMethod } from '@homebaker/domain';
import { useMoney } from '../../hooks/useMoney';
import { Chips } from '../ui/Chips';

interface Props {
  value: PaymentMethod | null;
  onChange(method: PaymentMethod): void;
}

export function PaymentMethods({ value, onChange }: Props) {
  const { paymentMethods } = MARKETS[useMoney().currency];
  const options = paymentMethods.map(method => ({ value: method, label: PAYMENT_METHOD_LABELS[method] }));
  return <Chips label="Payment method" options={options} selected={value} onPress={onChange} />;
}
