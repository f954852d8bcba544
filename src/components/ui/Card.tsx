import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** A card that can be pressed holds no buttons of its own. */
  onPress?(): void;
  /** Makes a pressable card one choice among several. */
  selected?: boolean;
  highlighted?: boolean;
  testID?: string;
}

export function Card({ children, onPress, selected, highlighted, testID }: Props) {
  const styles = useStyles();
  const shared = { testID, style: [styles.card, (selected || highlighted) && styles.highlighted] };
  return onPress ? (
    <Touchable
      {...shared}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      onPress={() => onPress()}
    >
      {children}
    </Touchable>
  ) : (
    <View {...shared}>{children}</View>
  );
}

const useStyles = makeStyles(theme => ({
  card: {
    gap: space.md,
    padding: space.lg - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  highlighted: { padding: space.lg - 2, borderWidth: 2, borderColor: theme.accent },
}));
