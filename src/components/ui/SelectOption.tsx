import Check from 'lucide-react-native/icons/check';
import { createContext, useContext } from 'react';
import type { CellRendererProps } from 'react-native';
import type { Option } from './Chips';
import { Text } from './Text';
import { makeStyles, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

export const SelectChoice = createContext<{ value: unknown; choose(value: unknown): void } | null>(null);

/** Takes the place of the dropdown's own row, which tells a screen reader neither its role nor its state. */
export function SelectOption({ item, onLayout }: CellRendererProps<Option<unknown>>) {
  const styles = useStyles();
  const theme = useTheme();
  const choice = useContext(SelectChoice);
  const isChosen = item.value === choice?.value;
  return (
    <Touchable
      role="radio"
      aria-label={item.label}
      aria-checked={isChosen}
      disabled={item.disabled}
      onLayout={onLayout}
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
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The list clips a focus ring drawn outside the row.
    outlineOffset: -2,
  },
  chosen: { backgroundColor: theme.accentSoft },
}));
