import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from './Text';

export default function SectionTitle({ title, right }) {
  return (
    <View style={styles.line}>
      <Text variant="status" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
});
