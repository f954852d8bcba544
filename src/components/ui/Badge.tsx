import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, space, toneColours, useTheme, type Tone } from './theme';

export function Badge({
  label,
  tone = 'good',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { ink, ground } = toneColours(useTheme(), tone);
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: ground }]}>
        {Icon && <Icon size={14} color={ink} />}
        <Text variant="label" style={[styles.words, { color: ink }]}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  badge: { flexShrink: 1, paddingHorizontal: space.sm + 2, paddingVertical: 2, borderRadius: radius.pill },
  words: { fontSize: 13 },
});
