import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { Stack } from './Layout';
import { COLUMN_GAP, useIsAtDesk, type Space } from './theme';

const PINNED = Platform.select({ web: { position: 'sticky', top: 0 } as unknown as ViewStyle });

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** Between the things in a column. */
  gap?: Space;
  /** Lines up their middles, in place of their tops. */
  centred?: boolean;
  /** In a browser, keeps a short first column in view while the second scrolls. */
  pinned?: boolean;
}

/** Side by side at a desk, and one under the other elsewhere. Turning a tablet keeps what is typed in them. */
export function Columns({ first, second, gap = 'lg', centred, pinned }: Props) {
  const isAtDesk = useIsAtDesk();
  return (
    <Stack gap={gap} style={isAtDesk && [styles.beside, centred && styles.centred]}>
      <Stack gap={gap} grow={isAtDesk} style={isAtDesk && pinned && PINNED}>
        {first}
      </Stack>
      <Stack gap={gap} grow={isAtDesk}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: COLUMN_GAP },
  centred: { alignItems: 'center' },
});
