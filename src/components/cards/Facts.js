import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import Text from '../text/Text';

const NARROWEST = 100;

// The first of three is the widest, so that a date fits on a small phone.
const WIDTHS = { 1: ['100%'], 2: ['50%', '50%'], 3: ['39%', '27%', '33%'] };

export default function Facts({ facts, columns = 2 }) {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.max(1, Math.floor(width / (NARROWEST * fontScale)));
  const widths = WIDTHS[Math.min(columns, fitting)];
  const shown = facts.filter(
    fact => fact && fact.value != null && fact.value !== '',
  );

  function widthAt(index) {
    const lastWide = shown.slice(0, index).findLastIndex(fact => fact.wide);
    const column = (index - lastWide - 1) % widths.length;
    return shown[index].wide ? '100%' : widths[column];
  }

  return (
    <View style={styles.grid}>
      {shown.map(({ label, value, detail, tone, large }, index) => (
        <View key={label} style={[styles.fact, { width: widthAt(index) }]}>
          <Text variant="label">{label}</Text>
          <Text variant={large ? 'figure' : 'strong'} tone={tone}>
            {value}
          </Text>
          {!!detail && <Text variant="label">{detail}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    marginRight: -space.sm,
  },
  fact: { gap: 2, paddingRight: space.sm },
});
