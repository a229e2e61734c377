/* global __BUNDLE_START_TIME__ */
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import LiveCamera from './native/LiveCamera';

// On Android the library lists the cameras once, at its first use. A list made
// in the app's first moments is empty, and stays so until the next start.
const CAMERAS_READY_MS = 3000;

const timeLeft = () =>
  Platform.OS === 'android'
    ? __BUNDLE_START_TIME__ + CAMERAS_READY_MS - performance.now()
    : 0;

export default function CodeCamera(props) {
  const [ready, setReady] = useState(() => timeLeft() <= 0);
  useEffect(() => {
    if (!ready) {
      const timer = setTimeout(() => setReady(true), timeLeft());
      return () => clearTimeout(timer);
    }
  }, [ready]);

  return ready ? <LiveCamera {...props} /> : <View style={props.style} />;
}
