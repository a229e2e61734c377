import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { MOST_COUNTED_MATCHES } from '../../../../rules/limits';
import { inWords, RECEIPT_TABS } from '../../../../rules/statuses';
import { useReceipts } from '../../../api/receipts';
import { List, Notice, Page, Tabs } from '../../../components';
import { searchTextOf } from '../scanning/readTyped';
import ReceiptCard from './ReceiptCard';
import ReceiptSearch from './ReceiptSearch';

const TABS = Object.keys(RECEIPT_TABS);

const WHEN_THEY_APPEAR = {
  pending: 'Cargo appears here when it reaches the warehouse.',
  shipped: 'Cargo moves here when it leaves the warehouse.',
};

function emptyState({ tab, q, elsewhere, unanswered }) {
  if (q) {
    return {
      icon: SearchX,
      title: `No match in ${inWords(tab)}`,
      message: unanswered
        ? 'Offline, tracking numbers are found only on receipts that you opened before.'
        : !elsewhere && 'Check the number, or type only its last digits.',
    };
  }
  return {
    icon: Package,
    title: elsewhere ? `No ${tab} receipts` : 'No receipts yet',
    message: WHEN_THEY_APPEAR[tab],
  };
}

export default function Receipts({ navigation }) {
  const [tab, setTab] = useState('pending');
  const [search, setSearch] = useState('');
  const q = search.trim();
  const receipts = useReceipts({ tab, q });
  const otherTab = TABS.find(name => name !== tab);
  const elsewhere = receipts.counts?.[otherTab];
  const countIn = name =>
    q && receipts.counts?.[name] >= MOST_COUNTED_MATCHES
      ? `${MOST_COUNTED_MATCHES}+`
      : receipts.counts?.[name];
  const unanswered = receipts.error?.unreachable;

  const searchFor = scan => setSearch(searchTextOf(scan));

  const renderItem = useCallback(
    receipt => (
      <ReceiptCard
        receipt={receipt}
        onPress={() => navigation.navigate('ReceiptDetail', { id: receipt.id })}
      />
    ),
    [navigation],
  );

  return (
    <Page title="Receipts" query={receipts} scroll={false}>
      <Tabs
        label="Receipts"
        options={TABS.map(value => ({
          value,
          label: inWords(value),
          count: countIn(value),
        }))}
        value={tab}
        onChange={setTab}
      />
      <List
        query={receipts}
        header={
          <>
            <ReceiptSearch
              value={search}
              onChange={setSearch}
              onScan={searchFor}
            />
            {!!q && elsewhere > 0 && (
              <Notice
                message={`${countIn(otherTab)} ${elsewhere === 1 ? 'match' : 'matches'} in ${inWords(otherTab)}`}
                action={{ label: 'Show', onPress: () => setTab(otherTab) }}
              />
            )}
          </>
        }
        empty={emptyState({ tab, q, elsewhere, unanswered })}
        renderItem={renderItem}
      />
    </Page>
  );
}
