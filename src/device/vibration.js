import { Platform, Vibration } from 'react-native';

// One, two or three buzzes. iOS fixes their length and takes only the waits before them;
// Android takes a wait and a length for each; a browser starts with a length.
const PATTERNS = {
  ios: { good: [0], warn: [0, 600], bad: [0, 600, 600] },
  android: {
    good: [0, 60],
    warn: [0, 120, 100, 120],
    bad: [0, 300, 100, 300, 100, 300],
  },
  web: { good: [60], warn: [120, 100, 120], bad: [300, 100, 300, 100, 300] },
};

export function vibrate(result) {
  // iOS drops a new pattern while an earlier one is playing.
  Vibration.cancel();
  Vibration.vibrate(PATTERNS[Platform.OS][result]);
}
