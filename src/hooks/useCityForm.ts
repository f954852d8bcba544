import { formatPrice, readMoney, readWholeNumber, TEXT_LIMITS, type Currency } from '@homebaker/domain';
import type { ManagedCity } from '@homebaker/domain/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type InferType } from 'yup';
import { readField, showFieldErrors, textField } from '../helpers/forms';
import { formatCoordinates, readCommission, readCoordinates } from '../helpers/operatorForms';
import { showAlert } from '../services/alerts';
import { operatorMarketApi } from '../stores/operatorMarketApi';
import { useAction } from './useAction';
import { useMoney } from './useMoney';

const ZONES: Record<Currency, string> = {
  NGN: 'Africa/Lagos',
  GHS: 'Africa/Accra',
  KES: 'Africa/Nairobi',
  ZAR: 'Africa/Johannesburg',
};

const schema = object({
  name: textField(TEXT_LIMITS.name, 'Enter the city’s name.'),
  centre: readField(readCoordinates),
  radiusKm: readField(typed => readWholeNumber(typed.replace(/\s*km\s*$/i, ''), 1, 200)),
  timeZone: textField(TEXT_LIMITS.name, 'Enter a time zone like Africa/Lagos.'),
  baseFeeMinor: readField(readMoney),
  perKmFeeMinor: readField(readMoney),
  commissionBasisPoints: readField(readCommission),
});
type City = InferType<typeof schema>;
type Typed = Record<keyof City, string>;

const typedOf = (city: ManagedCity | undefined, currency: Currency): Typed => ({
  name: city?.name ?? '',
  centre: city ? formatCoordinates(city) : '',
  radiusKm: String(city?.radiusKm ?? 30),
  timeZone: city?.timeZone ?? ZONES[currency],
  baseFeeMinor: city ? formatPrice(city.baseFeeMinor, currency) : '',
  perKmFeeMinor: city ? formatPrice(city.perKmFeeMinor, currency) : '',
  commissionBasisPoints: String((city?.commissionBasisPoints ?? 1000) / 100),
});

export function useCityForm(city: ManagedCity | undefined) {
  const { currency } = useMoney();
  const [add, added] = operatorMarketApi.useAddCityMutation();
  const [edit, edited] = operatorMarketApi.useEditCityMutation();
  const form = useForm<Typed, unknown, City>({
    resolver: yupResolver(schema) as never,
    defaultValues: typedOf(city, currency),
  });
  const save = useAction(
    async ({ centre, ...rest }: City) => {
      const body = { ...rest, ...centre };
      await (city ? edit({ params: { id: city.id }, body }) : add({ body })).unwrap();
      showAlert({ tone: 'good', title: `${body.name} is saved` });
    },
    failure => showFieldErrors(form, failure),
  );
  return {
    form,
    busy: save.busy,
    isSaved: added.isSuccess || edited.isSuccess,
    submit: form.handleSubmit(values => save.run(values)),
  };
}
