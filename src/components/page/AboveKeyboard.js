import { KeyboardAvoidingView, Platform } from 'react-native';
import useKeyboardHeight from './useKeyboardHeight';

export default function AboveKeyboard(props) {
  const keyboardHeight = useKeyboardHeight();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android measures a closed keyboard from below the status bar, which
      // would leave a gap of that height at the foot of the screen.
      enabled={Platform.OS !== 'android' || keyboardHeight > 0}
      {...props}
    />
  );
}
