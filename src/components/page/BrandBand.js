import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Mark from '../../assets/Mark';
import { colors, radius, space, touch } from '../../theme';
import Text from '../text/Text';
import { PhoneStatus } from './PhoneStatus';

export default function BrandBand() {
  const { initials } = use(PhoneStatus);
  return (
    <View style={styles.band}>
      <Mark size={26} />
      <Text
        variant="title"
        tone="inverse"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        Cargo Tracker
      </Text>
      {!!initials && (
        <View style={styles.disc} aria-hidden>
          <Text variant="status" tone="brand" allowFontScaling={false}>
            {initials}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touch.oneHanded,
    paddingHorizontal: space.lg,
  },
  name: { flex: 1 },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
