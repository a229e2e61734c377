import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { inWords } from '../../../rules/statuses';
import { radius, tones } from '../../theme';
import Text from '../text/Text';

const STATUSES_BY_TONE = {
  good: 'Received Shipped Delivered Linked Paid Dispatched Applied Sent',
  waiting: 'InstructionGiven Arrived Open Draft Queued',
  bad: 'Missing Damaged Failed',
  muted: 'Expected Void Cancelled',
};

const toneOf = status =>
  Object.keys(STATUSES_BY_TONE).find(tone =>
    STATUSES_BY_TONE[tone].split(' ').includes(status),
  ) ?? 'brand';

export default function StatusDot({
  status,
  label = inWords(status),
  tone = toneOf(status),
  waiting,
}) {
  const { ink } = tones[tone];
  return (
    <View style={styles.status}>
      {waiting ? (
        <Clock size={14} strokeWidth={2.5} color={ink} />
      ) : (
        <View style={[styles.dot, { backgroundColor: ink }]} />
      )}
      <Text variant="status" tone={tone}>
        {label}
        {!!waiting && <Text variant="label"> · waiting</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  dot: { width: 9, height: 9, borderRadius: radius.round },
});
