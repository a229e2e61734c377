import { useEffect } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { focusIfFree } from '../../../../device/focus';
import { useScannerLines } from './useScannerLines';

const REFOCUS_MS = 200;

/**
 * Listens, unseen, for a Bluetooth or USB scanner while no other field is in
 * use. Such a scanner is a keyboard: `onRead(text)` gets what it types.
 */
export default function HandScanner({ onRead, autoFocus }) {
  const { inputProps } = useScannerLines(onRead);
  const { ref } = inputProps;

  useEffect(() => {
    const input = ref.current;
    const timer = setInterval(() => focusIfFree(input), REFOCUS_MS);
    focusIfFree(input);
    return () => clearInterval(timer);
  }, [ref]);

  return (
    <TextInput
      aria-label="Hand scanner"
      inputMode="none"
      autoCapitalize="none"
      autoFocus={autoFocus}
      caretHidden
      contextMenuHidden
      style={styles.unseen}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // It must take touches: iOS may refuse the focus to a field that does not.
  unseen: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: 1,
    padding: 0,
    opacity: 0,
  },
});
