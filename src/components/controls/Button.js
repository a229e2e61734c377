import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Gradient from '../../assets/Gradient';
import { colors, dimmed, radius, space, tones, touch } from '../../theme';
import Text from '../text/Text';

const LABEL_TONES = {
  primary: 'inverse',
  danger: 'inverse',
  outline: 'brand',
  text: 'brand',
};

export default function Button({
  label,
  kind = 'primary',
  tone = LABEL_TONES[kind],
  icon: Icon,
  large,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const { ink, ground } = tones[tone];
  const filled = kind === 'primary' || kind === 'danger';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.pill,
        styles[kind],
        { borderColor: ink },
        large && styles.large,
        pressed && (filled ? styles.pressed : { backgroundColor: ground }),
        disabled && dimmed,
        style,
      ]}
      {...props}
    >
      {kind === 'primary' && <Gradient from={colors.gloss} />}
      <View style={[styles.content, kind === 'text' && styles.tight]}>
        {busy && <ActivityIndicator color={ink} aria-hidden />}
        {!busy && Icon && <Icon size={20} color={ink} />}
        <Text variant="strong" tone={tone} centered>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: touch.normal,
    minWidth: touch.normal,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.navy },
  danger: { backgroundColor: tones.bad.ink },
  outline: { borderWidth: 1 },
  large: { minHeight: touch.oneHanded },
  pressed: { opacity: 0.8 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tight: { paddingHorizontal: space.sm },
});
