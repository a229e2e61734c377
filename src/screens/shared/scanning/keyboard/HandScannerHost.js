import HandScanner from './HandScanner';
import { useListeners } from './useHandScanner';

/** Sits outside every screen: a page would scroll to a focused field inside it. */
export default function HandScannerHost() {
  const listener = useListeners(
    ({ listeners }) => listeners[listeners.length - 1],
  );
  return listener ? <HandScanner onRead={listener} /> : null;
}
