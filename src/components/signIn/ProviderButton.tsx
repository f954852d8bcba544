import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const PROVIDER_BUTTON_HEIGHT = 52;

export interface ProviderButtonProps {
  onPress(): void;
}

/** Its children draw the provider's mark on a 24-unit square. */
export function ProviderButton({
  name,
  onPress,
  children,
}: ProviderButtonProps & { name: string; children: ReactNode }) {
  return (
    <Touchable onPress={() => onPress()} style={useStyles().button}>
      <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
        {children}
      </Svg>
      <Text variant="strong">{`Continue with ${name}`}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: PROVIDER_BUTTON_HEIGHT,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.fieldLine,
    backgroundColor: theme.card,
  },
}));
