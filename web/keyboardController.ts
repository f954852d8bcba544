// Stands for react-native-keyboard-controller. A browser keeps fields in view by itself, and the library would
// bring all of Reanimated with it.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardState = <Part>(select: (state: { isVisible: boolean }) => Part): Part =>
  select({ isVisible: false });
