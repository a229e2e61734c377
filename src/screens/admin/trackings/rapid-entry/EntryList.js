import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Text } from '../../../../components';
import { space } from '../../../../theme';
import { joined } from '../../../../utils/format';
import { countOf } from './entries';
import EntryRow from './EntryRow';
import { useRows } from './useRows';

const COUNTED = {
  new: 'new',
  arrived: 'arrived',
  duplicate: 'already in',
  unsure: 'to confirm',
};

export default function EntryList({ entries, onPress }) {
  const rows = useRows(entries);
  const list = useMemo(
    () => (
      <List
        flush
        query={{ data: { items: rows } }}
        renderItem={row => <EntryRow {...row} onPress={onPress} />}
      />
    ),
    [rows, onPress],
  );
  const counts = Object.entries(COUNTED)
    .map(([outcome, word]) => [countOf(entries, outcome), word])
    .filter(([count]) => count);

  return rows.length ? (
    <>
      <View style={styles.counts}>
        <Text variant="heading">
          {entries.length - countOf(entries, 'undone')} scanned
        </Text>
        <Text variant="detail">
          {joined(...counts.map(count => count.join(' ')))}
        </Text>
      </View>
      {list}
    </>
  ) : (
    <Text tone="muted" centered style={styles.none}>
      Scan box after box. Each gets the status above, and is listed here.
    </Text>
  );
}

const styles = StyleSheet.create({
  none: { padding: space.xl },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    padding: space.md,
  },
});
