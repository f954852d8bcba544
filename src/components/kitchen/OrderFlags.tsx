import type { KitchenOrder } from '@homebaker/domain/contract';
import Timer from 'lucide-react-native/icons/timer';
import { formatCountdown } from '../../helpers/format';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';

export function AnswerCountdown({ order }: { order: KitchenOrder }) {
  const now = useNow(1000);
  return order.status === 'placed' && order.acceptBy ? (
    <Badge tone="warning" icon={Timer} label={`${formatCountdown(Date.parse(order.acceptBy) - now)} left`} />
  ) : null;
}

export function AllergyNote({ order }: { order: KitchenOrder }) {
  return order.allergyNote ? <Notice tone="warning">{`Allergy note: ${order.allergyNote}`}</Notice> : null;
}
