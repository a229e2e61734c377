import { createNote } from '../../../api/deliveryNotes';
import { newId } from '../../../device/ids';
import NoteForm from './NoteForm';

async function save({ receipts }, write) {
  const id = newId();
  await write([createNote(id, receipts)], 'Delivery note created');
  return id;
}

export default function NewDeliveryNote({ navigation }) {
  return (
    <NoteForm
      title="New delivery note"
      submitLabel="Create note"
      receipts={[]}
      draft="new-delivery-note"
      save={save}
      onSaved={id => navigation.replace('DeliveryNoteDetail', { id })}
    />
  );
}
