import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { advanceNote } from '../../../api/deliveryNotes';
import { Button, ButtonRow } from '../../../components';
import AddPhotoButton from '../../shared/documents/AddPhotoButton';
import { useWrite } from '../../shared/saving/useWrite';
import { knownPosition } from '../handover/position';
import DeliverNoteDialog from './DeliverNoteDialog';

export default function NoteSteps({ note }) {
  const navigation = useNavigation();
  const { write, busy } = useWrite();
  const [asking, setAsking] = useState(false);
  const sign = () => navigation.navigate('SignDeliveryNote', { id: note.id });

  function deliver(emailAgent) {
    setAsking(false);
    const handOver = { emailAgent, ...knownPosition() };
    write([advanceNote(note, 'Delivered', handOver)], 'Note delivered');
  }

  return (
    <>
      <ButtonRow>
        <AddPhotoButton parentType="deliveryNote" parent={note} />
        {note.status === 'Draft' && (
          <Button
            label="Sign note"
            disabled={!note.receiptIds.length}
            onPress={sign}
          />
        )}
        {note.status === 'Signed' && (
          <Button label="Deliver" busy={busy} onPress={() => setAsking(true)} />
        )}
      </ButtonRow>
      {asking && (
        <DeliverNoteDialog
          note={note}
          onDeliver={deliver}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
