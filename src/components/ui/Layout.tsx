import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that is left in a row. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}

export function Stack({ gap = 'md', grow, align, style, ...rest }: StackProps) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? undefined : space[gap], alignItems: align },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...rest }: RowProps) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
