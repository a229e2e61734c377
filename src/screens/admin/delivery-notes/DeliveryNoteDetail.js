import Pencil from 'lucide-react-native/icons/pencil';
import { noteName, useDeliveryNote } from '../../../api/deliveryNotes';
import { Card, Page, Rows, Text } from '../../../components';
import Documents from '../../shared/documents/Documents';
import History from '../../shared/receipts/History';
import LoadRow from '../loads/LoadRow';
import { totalsOf } from '../loads/totals';
import NoteCard from './NoteCard';
import NoteSteps from './NoteSteps';

const hasAllReceipts = note => note.receipts.length === note.receiptIds.length;

export default function DeliveryNoteDetail({ route, navigation }) {
  const { id } = route.params;
  const query = useDeliveryNote(id);
  const canEdit = query.data?.status === 'Draft' && hasAllReceipts(query.data);
  const edit = () => navigation.navigate('EditDeliveryNote', { id });

  return (
    <Page
      title={query.data ? noteName(query.data) : 'Delivery note'}
      query={query}
      action={canEdit && { icon: Pencil, label: 'Edit', onPress: edit }}
      footer={note => <NoteSteps note={note} />}
    >
      {note => (
        <>
          <NoteCard
            note={note}
            facts={totalsOf(note.receipts, note.receiptIds.length)}
          />
          <Card title="Receipts">
            {note.receipts.length ? (
              <Rows>
                {note.receipts.map(receipt => (
                  <LoadRow
                    key={receipt.id}
                    receipt={receipt}
                    onOpen={() =>
                      navigation.push('ReceiptDetail', { id: receipt.id })
                    }
                  />
                ))}
              </Rows>
            ) : (
              <Text tone="muted">
                {hasAllReceipts(note)
                  ? 'Its receipts went to another agent. Edit the note to choose others.'
                  : 'The receipts are not on this phone yet.'}
              </Text>
            )}
          </Card>
          <Documents parentType="deliveryNote" parent={note} />
          <History movements={note.movements} />
        </>
      )}
    </Page>
  );
}
