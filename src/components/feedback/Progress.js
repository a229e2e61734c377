import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

export default function Progress({ label, fraction }) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  done: {
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.progress,
  },
});
