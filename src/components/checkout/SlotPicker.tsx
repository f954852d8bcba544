import { formatDay, formatTime, localDate } from '@homebaker/domain';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { Chips } from '../ui/Chips';
import { Stack } from '../ui/Layout';

interface Props {
  slots: { start: string; full: boolean }[];
  timeZone: string;
  value: string | undefined;
  onChange(slotStart: string): void;
}

export function SlotPicker({ slots, timeZone, value, onChange }: Props) {
  const now = useNow();
  const [chosenDay, setChosenDay] = useState<string>();
  const dated = slots.map(slot => ({ ...slot, date: localDate(slot.start, timeZone) }));
  const days = dated.filter((slot, index) => slot.date !== dated[index - 1]?.date);
  const day = chosenDay ?? (value ? localDate(value, timeZone) : days[0]?.date);
  return (
    <Stack>
      <Chips
        scroll
        label="Day"
        options={days.map(({ date, start }) => ({ value: date, label: formatDay(start, timeZone, now) }))}
        selected={day}
        onPress={setChosenDay}
      />
      <Chips
        label="Time"
        options={dated
          .filter(slot => slot.date === day)
          .map(({ start, full }) => ({
            value: start,
            label: `${formatTime(start, timeZone)}${full ? ' Full' : ''}`,
            disabled: full,
          }))}
        selected={value}
        onPress={onChange}
      />
    </Stack>
  );
}
