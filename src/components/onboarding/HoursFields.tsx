import {
  ALL_DAY,
  everyDay,
  WEEKDAYS,
  type HoursRange,
  type Weekday,
  type WeeklyHours,
} from '@homebaker/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Stack } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { DayHours } from './DayHours';
import type { PartProps } from './ProfileFields';

const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const DAYTIME = { open: '08:00', close: '20:00' };
const PRESETS: { label: string; hours: WeeklyHours }[] = [
  { label: 'Daytime', hours: everyDay(DAYTIME) },
  {
    label: 'After work',
    hours: { ...everyDay({ open: '18:00', close: '22:00' }), sat: [DAYTIME], sun: [DAYTIME] },
  },
  { label: '24/7', hours: everyDay(ALL_DAY) },
];

const describe = (ranges: HoursRange[]): string =>
  ranges
    .map(({ open, close }) =>
      open === ALL_DAY.open && close === ALL_DAY.close ? 'All day' : `${open}–${close}`,
    )
    .join(', ') || 'Closed';

export function HoursFields({ form: { control } }: PartProps) {
  const {
    field: { value: hours, onChange },
    fieldState,
  } = useController({ control, name: 'hours' });
  const [openDay, setOpenDay] = useState<Weekday>();
  return (
    <>
      <FormField
        control={control}
        name="leadTimeHours"
        label="Notice you need, in hours"
        inputMode="numeric"
        hint="Nobody can order for sooner than this. A listing can ask for more."
      />
      <Field label="Hours for pick-up and delivery" error={fieldState.error?.message}>
        <Stack>
          <Chips
            label="Common hours"
            options={PRESETS.map(({ label }, value) => ({ label, value }))}
            selected={PRESETS.findIndex(preset =>
              WEEKDAYS.every(day => describe(preset.hours[day]) === describe(hours[day])),
            )}
            onPress={index => onChange(PRESETS[index]?.hours)}
          />
          <Card>
            {WEEKDAYS.map(day => (
              <Stack key={day} gap="sm">
                <LinkRow
                  label={DAY_NAMES[day]}
                  detail={describe(hours[day])}
                  onPress={() => setOpenDay(day === openDay ? undefined : day)}
                />
                {day === openDay && (
                  <DayHours
                    day={DAY_NAMES[day]}
                    ranges={hours[day]}
                    onChange={ranges => onChange({ ...hours, [day]: ranges })}
                    onCopy={() => onChange(everyDay(...hours[day]))}
                  />
                )}
              </Stack>
            ))}
          </Card>
        </Stack>
      </Field>
    </>
  );
}
