import { fromWallClock, inZone, type Instant } from '@homebaker/domain';
import { useState, type CSSProperties } from 'react';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Field } from './Field';
import { radius, space, useIsDark, useTheme } from './theme';

export function DateTimeField({
  value,
  onChange,
  timeZone,
  mode = 'datetime',
  min,
  max,
  ...field
}: DateTimeFieldProps) {
  const theme = useTheme();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  // What was typed stays as typed: a year passes through 0002 and 0020 on its way to 2027.
  const [typed, setTyped] = useState<{ text: string; value: string | null }>();
  const onClocks = (instant: Instant | null | undefined): string =>
    instant ? inZone(instant, timeZone).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm') : '';

  function read(text: string): void {
    const next = /^2\d{3}-/.test(text) ? fromWallClock(text, timeZone).toISOString() : null;
    setTyped({ text, value: next });
    onChange(next);
  }

  const style: CSSProperties = {
    colorScheme,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 50,
    paddingInline: space.lg,
    // What react-native-web gives every other field.
    font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    color: theme.text,
    background: theme.card,
    borderRadius: radius.control,
    border: `1px solid ${field.error ? theme.danger : theme.fieldLine}`,
  };
  return (
    <Field {...field}>
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={typed?.value === value ? typed.text : onClocks(value)}
        min={onClocks(min)}
        max={onClocks(max)}
        onChange={event => read(event.target.value)}
        style={style}
      />
    </Field>
  );
}
