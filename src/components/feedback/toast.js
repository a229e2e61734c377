import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const show = (tone, visibilityTime) => text => {
  Toast.show({ type: 'striped', text1: text, visibilityTime, props: { tone } });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = {
  good: show('good', 3000),
  info: show('brand', 4000),
  bad: show('bad', 6000),
  hide: () => Toast.hide(),
};
