import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, space, touch, type } from '../../theme';
import box from './box';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYPADS = {
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  url: { inputMode: 'url', ...VERBATIM },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  verbatim: VERBATIM,
};

export default function Input({
  label,
  value,
  onChange,
  onSubmit,
  onBlur,
  keypad,
  invalid,
  icon: Icon,
  left,
  right,
  boxStyle,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        box.outline,
        boxStyle,
        focused && box.active,
        invalid && box.invalid,
        props.readOnly && box.pressed,
      ]}
    >
      {left}
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={colors.label} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={String(value ?? '')}
        onChangeText={onChange}
        // The event's text is whole even when a scanner outruns a render.
        onSubmitEditing={event => onSubmit?.(event?.nativeEvent.text ?? value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={colors.label}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...KEYPADS[keypad]}
        {...props}
      />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: touch.normal,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: space.md, textAlignVertical: 'top' },
});
