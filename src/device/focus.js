import { TextInput } from 'react-native';

/** Focuses `input`, unless the user is typing somewhere else. */
export function focusIfFree(input) {
  if (!TextInput.State.currentlyFocusedInput()) {
    input.focus();
  }
}
