import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { space } from '../../../theme';
import { dollars } from '../../../utils/format';

/** A line of a ledger: the words wrap, and the amounts stay in one column. */
export default function AmountRow({ title, detail, amount, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
      <View style={styles.amount}>
        <Text variant="strong">{dollars(amount)}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  amount: { alignItems: 'flex-end', maxWidth: '60%', gap: 2 },
});
