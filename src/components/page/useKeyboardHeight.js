import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const height = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach(listener => listener.remove());
}

export default function useKeyboardHeight() {
  return useSyncExternalStore(subscribe, height);
}
