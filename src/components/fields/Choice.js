import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, StyleSheet, View } from 'react-native';
import { inWords } from '../../../rules/statuses';
import { colors, space } from '../../theme';
import Text from '../text/Text';
import box from './box';
import Labelled from './Labelled';

const asOption = option =>
  typeof option === 'string'
    ? { value: option, label: inWords(option) }
    : option;

export default function Choice({ options, value, onChange, ...labelling }) {
  // Three share a line; any other number go in pairs.
  const minWidth = options.length === 3 ? '31%' : '48%';
  return (
    <Labelled {...labelling}>
      <View role="radiogroup" aria-label={labelling.label} style={styles.group}>
        {options.map(asOption).map(option => {
          const checked = option.value === value;
          const Icon = checked ? CircleCheck : Circle;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                box.outline,
                styles.option,
                { minWidth },
                (pressed || checked) && box.pressed,
                checked && box.active,
                !!labelling.error && box.invalid,
              ]}
            >
              <Icon size={18} color={checked ? colors.navy : colors.border} />
              <Text tone={checked ? 'brand' : 'plain'}>{option.label}</Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
  },
});
