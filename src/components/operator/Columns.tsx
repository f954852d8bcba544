import type { ReactNode } from 'react';
import { useIsAtDesk } from '../../hooks/useConsole';
import { Row, Stack } from '../ui/Layout';

/** Side by side at a desk, and one under the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isAtDesk = useIsAtDesk();
  const Frame = isAtDesk ? Row : Stack;
  return (
    <Frame gap="xl" align={isAtDesk ? 'flex-start' : 'stretch'}>
      <Stack gap="lg" grow={isAtDesk}>
        {first}
      </Stack>
      <Stack gap="lg" grow={isAtDesk}>
        {second}
      </Stack>
    </Frame>
  );
}
