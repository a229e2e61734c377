import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { colors, radius, space } from '../../../theme';

export default function AimingFrame({ hint }) {
  return (
    <View style={styles.room}>
      <View style={styles.frame} />
      {!!hint && (
        <Text tone="inverse" centered>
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
    // The shade around the frame stays under the cards.
    zIndex: -1,
  },
  frame: {
    flex: 1,
    width: '88%',
    maxHeight: 200,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.tile,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
});
