import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { identifyCargo } from '../../../api/lookup';
import { useReceipts } from '../../../api/receipts';
import { List, Page, SectionTitle } from '../../../components';
import ReceiptCard from '../../shared/receipts/ReceiptCard';
import ReceiptSearch from '../../shared/receipts/ReceiptSearch';
import { misfit } from './misfit';

const NO_MATCH = {
  icon: SearchX,
  title: 'No match in this list',
  message: 'The Search tab looks through every receipt.',
};

/**
 * The receipts that wait for one job. A tap or a scan opens `screen` on one;
 * `onLooseBox` takes a scanned tracking that is on no receipt.
 */
export default function WorkList({
  title,
  heading,
  statuses,
  order,
  screen,
  empty,
  footer,
  onLooseBox,
}) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const q = search.trim();
  const receipts = useReceipts({ q, statuses, order });
  const open = useCallback(
    ({ id }) => navigation.push(screen, { receiptId: id }),
    [navigation, screen],
  );

  async function openScanned(scan) {
    const cargo = await identifyCargo(scan);
    const { receipt, tracking } = cargo;
    if (onLooseBox && tracking && !receipt) {
      return onLooseBox(tracking);
    }
    const verdict = misfit(scan, cargo, { statuses });
    if (!verdict) {
      return open(receipt);
    }
    const onPress = () => navigation.push('ReceiptDetail', { id: receipt.id });
    return { ...verdict, action: receipt && { label: 'Open', onPress } };
  }

  const renderItem = useCallback(
    receipt => <ReceiptCard receipt={receipt} onPress={() => open(receipt)} />,
    [open],
  );

  return (
    <Page title={title} query={receipts} scroll={false} footer={footer}>
      <List
        query={receipts}
        header={
          <>
            <ReceiptSearch
              value={search}
              onChange={setSearch}
              onScan={openScanned}
            />
            {receipts.data?.items.length > 0 && (
              <SectionTitle title={heading} />
            )}
          </>
        }
        empty={q ? NO_MATCH : empty}
        renderItem={renderItem}
      />
    </Page>
  );
}
