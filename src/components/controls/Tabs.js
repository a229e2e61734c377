import { Pressable, StyleSheet, View } from 'react-native';
import { colors, space, touch } from '../../theme';
import Text from '../text/Text';

export default function Tabs({ label, options, value, onChange, large }) {
  const minWidth = `${Math.floor(100 / options.length)}%`;
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tab,
              { minWidth },
              large && styles.large,
              selected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="strong"
              tone={selected ? 'brand' : 'muted'}
              maxFontSizeMultiplier={1.5}
              centered
            >
              {option.label}
              {option.count != null && ` (${option.count})`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touch.normal,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: colors.clear,
  },
  large: { minHeight: touch.oneHanded },
  selected: { borderBottomColor: colors.navy },
  pressed: { backgroundColor: colors.tint },
});
