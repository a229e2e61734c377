import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { dimmed, radius, tones, touch } from '../../theme';

export default function IconButton({
  icon: Icon,
  label,
  tone = 'brand',
  large,
  active,
  busy = false,
  disabled,
  style,
  ...props
}) {
  const { ink, ground } = tones[tone];
  const side = large ? touch.oneHanded : touch.normal;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        { width: side, height: side },
        (pressed || active) && { backgroundColor: ground },
        disabled && dimmed,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon size={large ? 26 : 22} color={ink} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
