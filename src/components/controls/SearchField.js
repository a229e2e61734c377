import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet } from 'react-native';
import { colors, space, touch } from '../../theme';
import Input from '../fields/Input';
import IconButton from './IconButton';

export default function SearchField({
  label,
  value,
  onChange,
  onScan,
  ...props
}) {
  return (
    <Input
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // A hand scanner types and presses Enter, box after box.
      submitBehavior="submit"
      blurOnSubmit={false}
      boxStyle={[styles.box, onScan && styles.oneHanded]}
      style={styles.text}
      right={
        <>
          {!!value && (
            <IconButton
              icon={X}
              label="Clear"
              tone="muted"
              onPress={() => onChange('')}
            />
          )}
          {onScan && (
            <Pressable
              role="button"
              aria-label="Scan"
              onPress={onScan}
              style={({ pressed }) => [styles.scan, pressed && styles.pressed]}
            >
              <ScanBarcode size={24} color={colors.card} />
            </Pressable>
          )}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.tint },
  text: { paddingLeft: space.sm, paddingRight: 0 },
  oneHanded: { minHeight: touch.oneHanded + 2 },
  scan: {
    width: touch.oneHanded,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
  pressed: { backgroundColor: colors.slate },
});
