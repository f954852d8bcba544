import { KITCHEN_LIMITS, type HoursRange } from '@homebaker/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const HALF_HOURS = Array.from({ length: 49 }, (_, index) => {
  const time = `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`;
  return { value: time, label: time };
});

/** Starts the list at the time now chosen, so that a small change needs no scrolling. */
function around(options: typeof HALF_HOURS, time: string): typeof HALF_HOURS {
  const start = Math.max(0, options.findIndex(({ value }) => value >= time) - 3);
  return [...options.slice(start), ...options.slice(0, start)];
}

interface Props {
  day: string;
  ranges: HoursRange[];
  onChange(ranges: HoursRange[]): void;
  onCopy(): void;
}

export function DayHours({ day, ranges, onChange, onCopy }: Props) {
  const edit = (index: number, change: Partial<HoursRange>) =>
    onChange(ranges.map((range, place) => (place === index ? { ...range, ...change } : range)));
  const added = ranges.length === 0 ? { open: '08:00', close: '20:00' } : { open: '18:00', close: '22:00' };
  return (
    <Stack gap="sm">
      {ranges.map(({ open, close }, index) => (
        <Stack key={index} gap="xs">
          <Row gap="xs">
            <Stack grow>
              <Select
                hideLabel
                label={`${day} from`}
                options={around(HALF_HOURS.slice(0, -1), open)}
                value={open}
                placeholder={open}
                onChange={time => edit(index, { open: time })}
              />
            </Stack>
            <Stack grow>
              <Select
                hideLabel
                label={`${day} until`}
                options={around(HALF_HOURS.slice(1), close)}
                value={close}
                placeholder={close}
                onChange={time => edit(index, { close: time })}
              />
            </Stack>
            <IconButton
              icon={Trash2}
              label={`Remove ${day} ${open} to ${close}`}
              onPress={() => onChange(ranges.filter((_, place) => place !== index))}
            />
          </Row>
          {close <= open && (
            <Text variant="small" colour="quiet">
              Runs past midnight into the next day.
            </Text>
          )}
        </Stack>
      ))}
      <Row spread wrap>
        {ranges.length < KITCHEN_LIMITS.rangesADay && (
          <Button variant="link" icon={Plus} label="Add hours" onPress={() => onChange([...ranges, added])} />
        )}
        <Button variant="link" label="Copy to all days" onPress={onCopy} />
      </Row>
    </Stack>
  );
}
