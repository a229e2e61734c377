import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../../../components';
import { colors, radius, space, touch, type } from '../../../../theme';
import { useScannerLines } from './useScannerLines';

/** Uncontrolled, so that a hand scanner can type here as fast as it likes. */
export default function ManualEntry({ onRead, startWith = '', autoFocus }) {
  const { submit, inputProps } = useScannerLines(onRead);
  const typed = useRef(startWith);

  return (
    <View style={styles.box}>
      <TextInput
        {...inputProps}
        aria-label="Type the number"
        placeholder="Type the number"
        placeholderTextColor={colors.label}
        defaultValue={startWith}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        enterKeyHint="go"
        onChangeText={text => {
          typed.current = text;
          inputProps.onChangeText(text);
        }}
        style={styles.input}
      />
      <IconButton
        icon={ArrowRight}
        label="Enter"
        large
        onPress={() => submit(typed.current)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: touch.oneHanded,
    paddingLeft: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
