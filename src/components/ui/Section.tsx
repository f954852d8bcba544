import type { ReactNode } from 'react';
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
        {aside}
      </Row>
      {children}
    </Stack>
  );
}
