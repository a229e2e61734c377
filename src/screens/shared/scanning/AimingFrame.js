import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { colors, radius, space } from '../../../theme';

export default function AimingFrame({ hint }) {
  return (
    <View style={styles.room}>
      <View style={styles.frame} />
      {!!hint && (
        <Text tone="inverse" centered style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    overflow: 'hidden',
  },
  frame: {
    flex: 1,
    width: '88%',
    maxHeight: 200,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.tile,
    // Keeps the frame in sight against a white label.
    boxShadow: `0 0 0 1px ${colors.scrim}, inset 0 0 0 1px ${colors.scrim}`,
  },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
});
