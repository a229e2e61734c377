import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { dimmed, radius, space, tones, touch } from '../../theme';
import Text from '../text/Text';
import { PhoneStatus } from './PhoneStatus';

export default function WaitingChip() {
  const { waiting, needsReview, openSync } = use(PhoneStatus);
  if (!waiting && !needsReview) {
    return null;
  }
  const tone = needsReview ? 'bad' : 'waiting';
  const Icon = needsReview ? CircleAlert : CloudUpload;
  const review = needsReview ? `, ${Number(needsReview)} to review` : '';
  return (
    <Pressable
      role="button"
      aria-label={`${waiting} waiting to sync${review}`}
      onPress={() => openSync()}
      style={({ pressed }) => [styles.target, pressed && dimmed]}
    >
      <View style={[styles.chip, { backgroundColor: tones[tone].ground }]}>
        <Icon size={16} strokeWidth={2.5} color={tones[tone].ink} />
        <Text variant="status" tone={tone} maxFontSizeMultiplier={1.4}>
          {waiting}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.normal,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
});
