import { StyleSheet } from 'react-native';
import { colors, radius, tones, touch } from '../../theme';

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
  active: { borderColor: colors.navy, boxShadow: `0 0 0 1px ${colors.navy}` },
  invalid: { borderColor: tones.bad.ink },
  pressed: { backgroundColor: colors.tint },
});
