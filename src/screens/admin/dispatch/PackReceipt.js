import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback } from 'react';
import { packReceipts, useDispatches } from '../../../api/dispatches';
import { receiptName, useReceipt } from '../../../api/receipts';
import { Button, List, Page, SectionTitle } from '../../../components';
import { useLatest } from '../../../utils/useLatest';
import ReceiptCard from '../../shared/receipts/ReceiptCard';
import { useWrite } from '../../shared/saving/useWrite';
import DispatchCard from './DispatchCard';

const NONE_OPEN = {
  icon: Truck,
  title: 'No dispatch is open',
  message: 'Start one, then choose it here.',
};

/** Packing from the receipt's side: one receipt, and a choice of dispatch. */
export default function PackReceipt({ route, navigation }) {
  const query = useReceipt(route.params.receiptId);
  const dispatches = useDispatches('Open');
  const { write } = useWrite();
  const add = () => navigation.navigate('NewDispatch', { toChoose: true });

  const packInto = useLatest(async dispatch => {
    const done = `${receiptName(query.data)} packed`;
    if (await write(packReceipts(dispatch, [query.data]), done)) {
      navigation.replace('DispatchDetail', { id: dispatch.id });
    }
  });
  const renderItem = useCallback(
    dispatch => (
      <DispatchCard dispatch={dispatch} onPress={() => packInto(dispatch)} />
    ),
    [packInto],
  );

  return (
    <Page
      title="Add to a dispatch"
      query={query}
      scroll={false}
      footer={
        <Button kind="outline" label="New dispatch" icon={Plus} onPress={add} />
      }
    >
      {receipt => (
        <List
          query={dispatches}
          header={
            <>
              <ReceiptCard receipt={receipt} />
              {dispatches.data?.items.length > 0 && (
                <SectionTitle title="Choose an open dispatch" />
              )}
            </>
          }
          empty={NONE_OPEN}
          renderItem={renderItem}
        />
      )}
    </Page>
  );
}
