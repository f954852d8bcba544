import Check from 'lucide-react-native/icons/check';
import { createContext, useContext, useRef, type ComponentRef } from 'react';
import { Platform, type CellRendererProps, type LayoutChangeEvent, type View } from 'react-native';
import type { Option } from './Chips';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Choice {
  value: unknown;
  /** The option that a browser's keyboard starts from. */
  startIndex?: number;
  choose(value: unknown): void;
}

export const SelectChoice = createContext<Choice | null>(null);

/** Takes the place of the dropdown's own row, which tells a screen reader neither its role nor its state. */
export function SelectOption({ item, index, onLayout }: CellRendererProps<Option<unknown>>) {
  const styles = useStyles();
  const theme = useTheme();
  const choice = useContext(SelectChoice);
  const isChosen = item.value === choice?.value;
  const row = useRef<ComponentRef<typeof View>>(null);

  // Not on mounting, which is before the dialog has noted where to return the focus.
  function laidOut(event: LayoutChangeEvent): void {
    onLayout?.(event);
    if (Platform.OS === 'web' && index === choice?.startIndex) {
      row.current?.focus();
    }
  }
  return (
    <Touchable
      ref={row}
      role="radio"
      aria-label={item.label}
      aria-checked={isChosen}
      disabled={item.disabled}
      onLayout={laidOut}
      onPress={() => choice?.choose(item.value)}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <Text>{item.label}</Text>
      {isChosen && <Check size={18} color={theme.accent} />}
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.control - space.xs,
  },
  chosen: { backgroundColor: theme.accentSoft },
}));
