import { editNote, useDeliveryNote } from '../../../api/deliveryNotes';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import NoteForm from './NoteForm';

const TITLE = 'Edit delivery note';

export default function EditDeliveryNote({ route, navigation }) {
  return (
    <WhenLoaded title={TITLE} query={useDeliveryNote(route.params.id)}>
      {note => (
        <NoteForm
          title={TITLE}
          receipts={note.receipts}
          draft={`delivery-note-${note.id}`}
          save={({ receipts }, write) =>
            write([editNote(note, receipts)], 'Delivery note saved')
          }
          onSaved={() => navigation.goBack()}
        />
      )}
    </WhenLoaded>
  );
}
