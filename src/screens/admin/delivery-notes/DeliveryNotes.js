import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { UNDELIVERED, useDeliveryNotes } from '../../../api/deliveryNotes';
import { Button, List, Page, Tabs } from '../../../components';
import NoteCard from './NoteCard';

const TABS = [
  { value: UNDELIVERED, label: 'To deliver' },
  { value: 'Delivered', label: 'Delivered' },
];

export default function DeliveryNotes({ navigation }) {
  const [status, setStatus] = useState(UNDELIVERED);
  const notes = useDeliveryNotes(status);
  const add = () => navigation.navigate('NewDeliveryNote');

  const renderItem = useCallback(
    note => (
      <NoteCard
        note={note}
        onPress={() =>
          navigation.navigate('DeliveryNoteDetail', { id: note.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Page
      title="Delivery notes"
      query={notes}
      scroll={false}
      footer={<Button label="New note" icon={Plus} onPress={add} />}
    >
      <Tabs
        label="Delivery notes"
        options={TABS}
        value={status}
        onChange={setStatus}
      />
      <List
        query={notes}
        empty={{
          icon: ClipboardPen,
          title:
            status === UNDELIVERED
              ? 'No notes to deliver'
              : 'No notes delivered yet',
          message:
            "A note hands over one agent's shipped receipts with one signature.",
        }}
        renderItem={renderItem}
      />
    </Page>
  );
}
