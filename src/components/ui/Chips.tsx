import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET, useIsWide } from './theme';
import { Touchable } from './Touchable';

/** How much of the earlier chips stays in view. */
const LEAD_IN = 120;

export interface Option<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** An array lets several be chosen. */
  selected: Value | readonly Value[] | null | undefined;
  onPress: (value: NoInfer<Value>) => void;
  /** One line that scrolls sideways, instead of wrapping. Not on a wide window, where a mouse could not. */
  scroll?: boolean;
}

export function Chips<Value extends string | number>({
  label,
  options,
  selected,
  onPress,
  scroll,
}: Props<Value>) {
  const styles = useStyles();
  const scrolls = !useIsWide() && scroll;
  const several = Array.isArray(selected);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<unknown, number>());
  // A choice made elsewhere, such as a far-off day, may be out of sight.
  function reveal(value: unknown): void {
    const x = offsets.current.get(value);
    if (x !== undefined) {
      scroller.current?.scrollTo({ x: Math.max(0, x - LEAD_IN) });
    }
  }
  useEffect(() => reveal(selected), [selected]);
  const chips = (
    <Row wrap={!scrolls} role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const on = several ? selected.includes(option.value) : selected === option.value;
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            disabled={option.disabled}
            onPress={() => onPress(option.value)}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(option.value, nativeEvent.layout.x);
              reveal(option.value === selected && selected);
            }}
            style={[styles.chip, on && styles.on]}
          >
            <Text variant="label" colour={on ? 'page' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  return scrolls ? (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = makeStyles(theme => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: 56,
    maxWidth: 280,
    paddingHorizontal: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  on: { backgroundColor: theme.text, borderColor: theme.text },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
}));
