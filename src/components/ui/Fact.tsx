import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

/** A label and its value on one line, as in a price breakdown. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  return (
    <Row spread gap="md" align="flex-start">
      <Text variant={strong ? 'strong' : 'body'} colour={strong ? 'text' : 'quiet'}>
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'body'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right' } });
