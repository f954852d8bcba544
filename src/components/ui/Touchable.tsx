import type { ComponentRef, KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof View>>;
}

const TAKES_SPACE = ['radio', 'checkbox', 'switch', 'tab'];

/** Anything that can be pressed, and shows it. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  // react-native-web presses on Space only for buttons.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === ' ' && TAKES_SPACE.includes(role) && !rest.disabled) {
      event.preventDefault();
      if (!event.repeat) {
        rest.onPress?.();
      }
    }
  }
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
