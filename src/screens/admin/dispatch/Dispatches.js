import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback, useState } from 'react';
import { AT_WAREHOUSE, useDispatches } from '../../../api/dispatches';
import { Button, List, Page, Tabs } from '../../../components';
import DispatchCard from './DispatchCard';
import ProcessingLink from './ProcessingLink';

const TABS = [
  { value: AT_WAREHOUSE, label: 'To dispatch' },
  { value: 'Dispatched', label: 'Dispatched' },
];

export default function Dispatches({ navigation }) {
  const [status, setStatus] = useState(AT_WAREHOUSE);
  const dispatches = useDispatches(status);
  const add = () => navigation.navigate('NewDispatch');
  const atWarehouse = status === AT_WAREHOUSE;

  const renderItem = useCallback(
    dispatch => (
      <DispatchCard
        dispatch={dispatch}
        onPress={() =>
          navigation.navigate('DispatchDetail', { id: dispatch.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Page
      title="Dispatch"
      query={dispatches}
      scroll={false}
      footer={<Button large label="New dispatch" icon={Plus} onPress={add} />}
    >
      <Tabs
        label="Dispatches"
        options={TABS}
        value={status}
        onChange={setStatus}
      />
      <List
        query={dispatches}
        header={atWarehouse && <ProcessingLink />}
        empty={{
          icon: Truck,
          title: atWarehouse ? 'Nothing to dispatch' : 'Nothing dispatched yet',
          message: 'Start a dispatch, then add located receipts to it.',
        }}
        renderItem={renderItem}
      />
    </Page>
  );
}
