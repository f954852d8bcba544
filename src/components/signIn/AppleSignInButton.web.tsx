import { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';
import { ProviderButton, type ProviderButtonProps } from './ProviderButton';

const MARK =
  'M12 7c1.5 0 2.5-1.2 4.5-1.2 2 0 3.5 1 4.4 2.4-3.4 2.2-3 7 .6 8.6-1 2.8-3.2 6.2-5.3 6.2-1.6 0-2.3-1-4-1s-2.6 1-4.1 1C5.5 23 2.5 18 2.5 13.5 2.5 8.5 5.5 5.8 8.2 5.8 9.8 5.8 11 7 12 7ZM12 5.5C12 3 14 .7 16.5.5 16.6 3 14.6 5.5 12 5.5Z';

export function AppleSignInButton({ onPress }: ProviderButtonProps) {
  return (
    <ProviderButton name="Apple" onPress={onPress}>
      <Path d={MARK} fill={useTheme().text} />
    </ProviderButton>
  );
}
