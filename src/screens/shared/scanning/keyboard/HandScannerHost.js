import { StyleSheet, View } from 'react-native';
import { useIsCovered } from '../../../../components';
import HandScanner from './HandScanner';
import { useListeners } from './useHandScanner';

/** Sits outside every screen: a page would scroll to a focused field inside it. */
export default function HandScannerHost() {
  const listener = useListeners(
    ({ listeners }) => listeners[listeners.length - 1],
  );
  const covered = useIsCovered();
  return listener && !covered ? (
    <View role="complementary" style={styles.corner}>
      <HandScanner onRead={listener} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, width: 1, height: 1 },
});
