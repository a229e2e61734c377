import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, touch } from '../../theme';
import Button from '../controls/Button';
import Text from '../text/Text';

const ICONS = {
  brand: Info,
  good: CircleCheck,
  waiting: TriangleAlert,
  bad: CircleAlert,
};

export default function Notice({
  tone = 'brand',
  icon: Icon = ICONS[tone],
  title,
  message,
  action,
  large,
  style,
}) {
  const { ink, ground } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground }, style]}
    >
      <View style={styles.report}>
        <Icon size={large ? 32 : 20} color={ink} />
        <View style={styles.words}>
          {!!title && (
            <Text variant={large ? 'title' : 'strong'} tone={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text tone={title ? 'plain' : tone}>{message}</Text>}
        </View>
      </View>
      {action && <Button kind="text" large={large} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  report: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touch.normal,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
