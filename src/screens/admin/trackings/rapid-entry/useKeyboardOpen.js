import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** iOS also announces a keyboard for a hand scanner, with next to no height. */
const LOWEST_KEYBOARD = 100;

const isOpen = () =>
  Keyboard.isVisible() && Keyboard.metrics().height > LOWEST_KEYBOARD;

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach(listener => listener.remove());
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, isOpen);
