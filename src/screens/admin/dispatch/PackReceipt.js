import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { packReceipts, useDispatches } from '../../../api/dispatches';
import { receiptName, useReceipt } from '../../../api/receipts';
import { Button, List, Page, SectionTitle } from '../../../components';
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

  async function pack(receipt, dispatch) {
    const done = `${receiptName(receipt)} packed`;
    if (await write(packReceipts(dispatch, [receipt]), done)) {
      navigation.replace('DispatchDetail', { id: dispatch.id });
    }
  }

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
          renderItem={dispatch => (
            <DispatchCard
              dispatch={dispatch}
              onPress={() => pack(receipt, dispatch)}
            />
          )}
        />
      )}
    </Page>
  );
}
