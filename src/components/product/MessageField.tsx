import { readText, TEXT_LIMITS } from '@homebaker/domain';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../ui/TextField';

/** A form of its own, so that typing redraws this field and the cake, and nothing else. */
export type MessageControl = Control<{ message: string }>;

function validate(typed: string): string | true {
  const reading = readText(typed, TEXT_LIMITS.cakeMessage);
  return reading.ok || reading.message;
}

export function MessageField({ control }: { control: MessageControl }) {
  const { field, fieldState } = useController({ control, name: 'message', rules: { validate } });
  return (
    <TextField
      ref={field.ref}
      label="Message on the cake"
      placeholder="Happy birthday, Zara"
      maxCharacters={TEXT_LIMITS.cakeMessage}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
