import { StyleSheet } from 'react-native';
import { colors, radius, tones, touch } from '../../theme';

// A thicker border would move the text.
const ring = ink => ({ borderColor: ink, boxShadow: `0 0 0 1px ${ink}` });

// The outline that every kind of field shares.
export default StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.normal + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  active: ring(colors.navy),
  invalid: ring(tones.bad.ink),
  pressed: { backgroundColor: colors.tint },
});
