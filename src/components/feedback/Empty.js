import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../theme';
import Button from '../controls/Button';
import Text from '../text/Text';

export default function Empty({
  icon: Icon = Inbox,
  tone = 'brand',
  title,
  message,
  action,
}) {
  const { ink, ground } = tones[tone];
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Icon size={32} strokeWidth={1.75} color={ink} />
      </View>
      <Text variant="title" role="heading" aria-level={2} centered>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {action && <Button kind="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 40,
  },
  disc: { marginBottom: space.xs, padding: 20, borderRadius: radius.round },
  action: { marginTop: space.sm, minWidth: 160 },
});
