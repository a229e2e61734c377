import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../theme';
import { asOf } from '../../utils/format';
import Text from '../text/Text';
import { PhoneStatus } from './PhoneStatus';

export default function StaleBanner({ query }) {
  const { offline } = use(PhoneStatus);
  if (!offline && !(query?.error && query.data)) {
    return null;
  }
  const Icon = offline ? WifiOff : RefreshCwOff;
  const loadedAt = query?.data && query.dataUpdatedAt;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon size={16} color={tones.waiting.ink} />
      <Text variant="status" tone="waiting">
        {offline ? 'Offline' : 'Could not refresh'}
        {!!loadedAt && ` · ${asOf(loadedAt)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: tones.waiting.ground,
  },
});
