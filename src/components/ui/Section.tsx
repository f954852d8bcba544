import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** `aside` sits across from the title: a link or a count. */
export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <Row spread>
        <Text variant="heading">{title}</Text>
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </Row>
      {children}
    </Stack>
  );
}

// A link's tall target would push its heading out of line with the others.
const styles = StyleSheet.create({ aside: { flexShrink: 1, marginVertical: -9 } });
