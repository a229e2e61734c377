import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, space, tones, touch } from '../../theme';
import Text from '../text/Text';

export default function Row({
  icon: Icon,
  title,
  detail,
  tone,
  right,
  action,
  selected,
  onPress,
  chevron = !!onPress && selected === undefined,
  ...props
}) {
  const content = (
    <>
      {Icon && <Icon size={20} color={tones[tone ?? 'brand'].ink} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {!!detail && <Text variant="detail">{detail}</Text>}
        </View>
        {typeof right === 'string' ? (
          <Text variant="detail">{right}</Text>
        ) : (
          right
        )}
      </View>
      {selected && <CircleCheck size={22} color={colors.navy} />}
      {selected === false && <Circle size={22} color={colors.border} />}
      {chevron && <ChevronRight size={18} color={colors.border} />}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.tinted]}>
      {selected && <View style={styles.rail} />}
      {onPress ? (
        <Pressable
          role={selected === undefined ? 'button' : 'checkbox'}
          aria-checked={selected}
          onPress={onPress}
          style={({ pressed }) => [styles.line, pressed && styles.tinted]}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches over the card's padding, so that a tint runs from edge to edge.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.normal + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  words: { maxWidth: '100%', gap: 2 },
  tinted: { backgroundColor: colors.tint },
  rail: {
    ...StyleSheet.absoluteFillObject,
    width: space.xs,
    backgroundColor: colors.navy,
  },
});
