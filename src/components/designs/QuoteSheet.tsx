import { ALLERGENS, formatDateTime, TEXT_LIMITS } from '@homebaker/domain';
import type { KitchenRequest } from '@homebaker/domain/contract';
import { useController } from 'react-hook-form';
import { toggled } from '../../helpers/designChoices';
import { capitalise } from '../../helpers/format';
import { useMoney } from '../../hooks/useMoney';
import { useNow } from '../../hooks/useNow';
import type { QuoteForm } from '../../hooks/useQuoteForm';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';

const ALLERGEN_OPTIONS = ALLERGENS.map(value => ({ value, label: capitalise(value) }));

export function QuoteSheet({ request, form }: { request: KitchenRequest; form: QuoteForm }) {
  const { control } = form;
  const { usualPriceMinor, budgetMinor } = request;
  const money = useMoney();
  const now = useNow();
  const earliestAt = useController({ control, name: 'earliestAt' });
  const { field: allergens } = useController({ control, name: 'allergens' });
  const priceHint = [
    'For everything but delivery, before commission.',
    usualPriceMinor !== null && `Your cakes run about ${money.price(usualPriceMinor)} at this size.`,
    budgetMinor !== null && `The budget is ${money.price(budgetMinor)}.`,
  ];
  return (
    <Sheet title="Your quote" onClose={() => form.setOpen(false)}>
      <FormField
        control={control}
        name="price"
        label="Price"
        inputMode="decimal"
        hint={priceHint.filter(Boolean).join(' ')}
      />
      <DateTimeField
        label="Ready from"
        hint={`The buyer picks one of your slots from then until ${formatDateTime(request.requiredAt, request.timeZone)}.`}
        error={earliestAt.fieldState.error?.message}
        timeZone={request.timeZone}
        min={now}
        max={request.requiredAt}
        value={earliestAt.field.value}
        onChange={earliestAt.field.onChange}
      />
      <Field label="Allergens it will contain">
        <Chips
          label="Allergens"
          options={ALLERGEN_OPTIONS}
          selected={allergens.value}
          onPress={allergen => allergens.onChange(toggled(allergens.value, allergen))}
        />
      </Field>
      <FormField
        control={control}
        name="notes"
        label="Notes for the buyer"
        multiline
        maxCharacters={TEXT_LIMITS.note}
      />
      <Button label="Send quote" busy={form.busy} onPress={form.send} />
    </Sheet>
  );
}
