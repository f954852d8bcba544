import { AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius } from '../ui/theme';
import { PROVIDER_BUTTON_HEIGHT, type ProviderButtonProps } from './ProviderButton';

/** Apple's own button, as its guidelines ask. */
export function AppleSignInButton({ onPress }: ProviderButtonProps) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={AppleButton.Style.WHITE_OUTLINE}
      cornerRadius={radius.control}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: PROVIDER_BUTTON_HEIGHT } });
