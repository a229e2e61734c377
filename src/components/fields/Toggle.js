import Check from 'lucide-react-native/icons/check';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, dimmed, radius, space, touch } from '../../theme';
import Text from '../text/Text';
import Labelled from './Labelled';

// The whole line is the target, which a platform switch alone is too small for.
export default function Toggle({ label, hint, error, value, onChange }) {
  return (
    <Labelled error={error}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={!!value}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.line, pressed && dimmed]}
      >
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {!!hint && <Text variant="detail">{hint}</Text>}
        </View>
        <View style={[styles.track, !!value && styles.on]}>
          <View style={styles.thumb}>
            {!!value && <Check size={16} strokeWidth={3} color={colors.navy} />}
          </View>
        </View>
      </Pressable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.normal,
  },
  words: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
