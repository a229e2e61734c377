import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import Text from '../text/Text';

const NARROWEST = 100;

export default function Facts({ facts, columns = 2 }) {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.max(1, Math.floor(width / (NARROWEST * fontScale)));
  const share = `${Math.floor(100 / Math.min(columns, fitting))}%`;
  return (
    <View style={styles.grid}>
      {facts
        .filter(fact => fact && fact.value != null && fact.value !== '')
        .map(({ label, value, detail, tone, wide, large }) => (
          <View
            key={label}
            style={[styles.fact, { width: wide ? '100%' : share }]}
          >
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
