import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { receiptName } from '../../../../api/receipts';
import { List, Text } from '../../../../components';
import { usePhoneChanges } from '../../../../store/lookup/hooks';
import { space } from '../../../../theme';
import { joined } from '../../../../utils/format';
import { countOf, markOf, trackingOf } from './entries';
import EntryRow from './EntryRow';

const COUNTED = {
  new: 'new',
  arrived: 'arrived',
  duplicate: 'already in',
  unsure: 'to confirm',
};

function EntryList({ entries, onPress }) {
  usePhoneChanges();
  const counts = Object.entries(COUNTED)
    .map(([outcome, word]) => [countOf(entries, outcome), word])
    .filter(([count]) => count);

  function renderItem(entry) {
    const { serial, carrier, receipt } =
      trackingOf(entry) ?? entry.scan.reading;
    return (
      <EntryRow
        entry={entry}
        serial={serial}
        carrier={carrier}
        receipt={receipt && receiptName(receipt)}
        onPress={onPress}
        {...markOf(entry)}
      />
    );
  }

  if (!entries.length) {
    return (
      <Text tone="muted" centered style={styles.none}>
        Scan box after box. Each gets the status above, and is listed here.
      </Text>
    );
  }
  return (
    <>
      <View style={styles.counts}>
        <Text variant="heading">
          {entries.length - countOf(entries, 'undone')} scanned
        </Text>
        <Text variant="detail">
          {joined(...counts.map(count => count.join(' ')))}
        </Text>
      </View>
      <List
        flush
        query={{ data: { items: entries } }}
        renderItem={renderItem}
      />
    </>
  );
}

export default memo(EntryList);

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
