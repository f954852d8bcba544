import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, TOUCH_TARGET, useTheme } from './theme';

/** An initial on a tint that it chooses, so that the people in a list are told apart at a glance. */
export function Avatar({ name, large }: { name: string; large?: boolean }) {
  const { backdrops } = useTheme();
  const initial = [...name][0]?.toUpperCase() ?? '';
  const backgroundColor = backdrops[(initial.codePointAt(0) ?? 0) % backdrops.length];
  return (
    <View aria-hidden style={[styles.circle, large && styles.large, { backgroundColor }]}>
      <Text variant={large ? 'display' : 'heading'}>{initial}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64 },
});
