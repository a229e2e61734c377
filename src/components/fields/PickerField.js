import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import Text from '../text/Text';
import box from './box';
import Labelled from './Labelled';
import PickerSheet from './PickerSheet';

export default function PickerField({
  label,
  optional,
  hint,
  error,
  value,
  valueLabel,
  placeholder = 'Choose',
  onChange,
  ...sheet
}) {
  const [open, setOpen] = useState(false);
  // Kept because the next search may not hold the chosen record.
  const [picked, setPicked] = useState();
  const known = sheet.options ?? sheet.query.data?.items.map(sheet.toOption);
  const chosen = [picked, ...(known ?? [])].find(
    option => option && option.value === value,
  );
  const shown = chosen?.label ?? (value ? valueLabel : undefined);

  function pick(_, option) {
    setPicked(option);
    setOpen(false);
    onChange(option.value);
  }

  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          box.outline,
          styles.picker,
          pressed && box.pressed,
          !!error && box.invalid,
        ]}
      >
        <Text variant="input" tone={shown ? 'plain' : 'muted'}>
          {shown ?? placeholder}
        </Text>
        <ChevronDown size={20} color={colors.label} />
      </Pressable>
      {open && (
        <PickerSheet
          {...sheet}
          title={label}
          selected={[value]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  picker: {
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
