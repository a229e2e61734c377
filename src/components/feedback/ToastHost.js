import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, shadows, space, tones } from '../../theme';
import Notice from './Notice';

const layouts = {
  striped: ({ isVisible, text1, props: { tone } }) =>
    isVisible && (
      <Notice
        tone={tone}
        title={text1}
        style={[styles.toast, { borderLeftColor: tones[tone].ink }]}
      />
    ),
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast
        config={layouts}
        type="striped"
        swipeable={false}
        topOffset={top + space.xs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so a toast never holds up the next tap.
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  toast: {
    ...shadows.floating,
    // In a browser, the library's container would give them back to its child.
    pointerEvents: 'none',
    width: '94%',
    maxWidth: 420,
    borderLeftWidth: 6,
    backgroundColor: colors.card,
  },
});
