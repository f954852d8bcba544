import { inZone, localDate } from '@homebaker/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface Props {
  /** One open slot of each day that can be chosen, in order. */
  openDays: string[];
  timeZone: string;
  value: string | undefined;
  onChoose(slotStart: string): void;
  onClose(): void;
}

/** A month at a time, on the city's calendar. */
export function DaySheet({ openDays, timeZone, value, onChoose, onClose }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => inZone(value ?? openDays[0] ?? 0, timeZone).startOf('month'));
  const slotByDate = new Map(openDays.map(start => [localDate(start, timeZone), start]));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.clone().add(index, 'days'));
  const turn = (months: number) => () => setMonth(month.clone().add(months, 'months'));
  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={month.isSameOrBefore(openDays[0], 'month')}
          onPress={turn(-1)}
        />
        <Text variant="strong" aria-live="polite">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month.isSameOrAfter(openDays.at(-1), 'month')}
          onPress={turn(1)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map(name => (
          <Text
            key={name}
            aria-hidden
            centred
            variant="small"
            colour="quiet"
            numberOfLines={1}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
        {WEEKDAY_NAMES.slice(0, month.isoWeekday() - 1).map(name => (
          <View key={`before ${name}`} style={styles.column} />
        ))}
        {days.map(day => {
          const date = day.format('YYYY-MM-DD');
          const start = slotByDate.get(date);
          const isChosen = value !== undefined && localDate(value, timeZone) === date;
          return (
            <Touchable
              key={date}
              aria-label={day.format('dddd D MMMM')}
              disabled={!start}
              onPress={() => (start && !isChosen ? onChoose(start) : onClose())}
              style={[styles.column, styles.day, isChosen && styles.chosen]}
            >
              <Text variant={start ? 'strong' : 'body'} colour={isChosen ? 'page' : 'text'}>
                {day.date()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(theme => ({
  // Six weeks high in every month, so that the arrows stay under her thumb.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * TOUCH_TARGET + space.xl,
    marginHorizontal: -space.md,
  },
  column: { width: '14.28%' },
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: theme.text },
}));
