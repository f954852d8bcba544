import { drawingFromCode } from '@homebaker/domain/drawing';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Stack } from '../ui/Layout';
import { LiveDrawing } from '../ui/LiveDrawing';
import { Text } from '../ui/Text';
import { space, useIsAtDesk } from '../ui/theme';

const CAKE = drawingFromCode('cake_round_1_drip_chocolate-cocoa_swirls-berries_1');

/** `isBrief` leaves room for the keyboard. */
export function Welcome({ isBrief }: { isBrief: boolean }) {
  const { height } = useWindowDimensions();
  const isShort = height < 700;
  const phoneShare = isBrief ? 0.16 : isShort ? 0.19 : 0.23;
  const share = useIsAtDesk() ? 0.55 : phoneShare;
  return (
    <Stack style={styles.top}>
      <LiveDrawing
        drawing={CAKE}
        message="Homebaker"
        label="A chocolate cake that says Homebaker"
        height={height * share}
      />
      {!isBrief && (
        <Text variant={isShort ? 'title' : 'display'} centred>
          Cakes from home bakers near you
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.md } });
