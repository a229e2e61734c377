import { StyleSheet, Text as NativeText } from 'react-native';
import { tones, type } from '../../theme';

export default function Text({
  variant = 'body',
  tone = ['label', 'detail'].includes(variant) ? 'muted' : 'plain',
  centered,
  style,
  ...props
}) {
  return (
    <NativeText
      style={[
        styles.text,
        type[variant],
        { color: tones[tone].ink },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
