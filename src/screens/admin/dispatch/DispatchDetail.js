import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  dispatchName,
  unpackReceipt,
  useDispatch,
} from '../../../api/dispatches';
import { receiptName } from '../../../api/receipts';
import {
  Card,
  confirm,
  List,
  Page,
  Rows,
  SectionTitle,
} from '../../../components';
import History from '../../shared/receipts/History';
import { useWrite } from '../../shared/saving/useWrite';
import DispatchCard from './DispatchCard';
import DispatchSteps from './DispatchSteps';
import LoadRow from '../loads/LoadRow';
import Packing from './Packing';
import { totalsOf } from '../loads/totals';

function emptyState({ receiptCount, status }) {
  if (receiptCount) {
    return {
      title: 'The receipts are not on this phone yet',
      message: 'They appear when the server answers.',
    };
  }
  return {
    title: 'No receipts in it yet',
    message:
      status === 'Open'
        ? 'Scan a receipt or carrier label, or choose from the located receipts.'
        : 'Reopen it to add some.',
  };
}

export default function DispatchDetail({ route, navigation }) {
  const { id } = route.params;
  const query = useDispatch(id);
  const { write } = useWrite();
  const isOpen = query.data?.status === 'Open';
  const canChange = isOpen || query.data?.status === 'Closed';
  const edit = () => navigation.navigate('EditDispatch', { id });

  async function takeOut(receipt) {
    const name = receiptName(receipt);
    const sure = await confirm({
      title: `Take ${name} out?`,
      message: 'It becomes located again. Put it back on its shelf.',
      facts: [{ label: 'Shelf', value: receipt.location, large: true }],
      confirmLabel: 'Take out',
    });
    if (sure) {
      await write([unpackReceipt(query.data, receipt)], `${name} taken out`);
    }
  }

  return (
    <Page
      title={query.data ? dispatchName(query.data) : 'Dispatch'}
      query={query}
      scroll={false}
      action={canChange && { icon: Pencil, label: 'Edit', onPress: edit }}
      footer={canChange && <DispatchSteps dispatch={query.data} />}
    >
      {dispatch => (
        <List
          query={{ ...query, data: { items: dispatch.receipts } }}
          header={
            <>
              <DispatchCard
                dispatch={dispatch}
                facts={totalsOf(dispatch.receipts, dispatch.receiptCount)}
              />
              {isOpen && <Packing dispatch={dispatch} />}
              <History title="Reopenings" movements={dispatch.movements} />
              {dispatch.receipts.length > 0 && (
                <SectionTitle title="Receipts" />
              )}
            </>
          }
          empty={{ icon: Package, ...emptyState(dispatch) }}
          renderItem={receipt => (
            <Card>
              <Rows>
                <LoadRow
                  receipt={receipt}
                  onOpen={() =>
                    navigation.push('ReceiptDetail', { id: receipt.id })
                  }
                  onRemove={isOpen && (() => takeOut(receipt))}
                />
              </Rows>
            </Card>
          )}
        />
      )}
    </Page>
  );
}
