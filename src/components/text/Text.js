import { use } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { tones, type } from '../../theme';
import { TextLimit } from './TextLimit';

export default function Text({
  variant = 'body',
  tone = ['label', 'detail'].includes(variant) ? 'muted' : 'plain',
  centered,
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}) {
  const limit = Math.min(maxFontSizeMultiplier, use(TextLimit));
  return (
    <NativeText
      maxFontSizeMultiplier={Number.isFinite(limit) ? limit : undefined}
      style={[
        styles.text,
        variants[variant],
        inks[tone],
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({ ...type });

const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { ink }]) => [tone, { color: ink }]),
  ),
);

const styles = StyleSheet.create({
  // Left even for a name in Arabic or Hebrew, which would leave its column.
  text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
