import { useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { UNKNOWN_AGENT } from '../../../../rules/schemas/agents';
import { photoWrites } from '../../../api/attachments';
import {
  advanceNote,
  noteName,
  useDeliveryNote,
} from '../../../api/deliveryNotes';
import { receiptName } from '../../../api/receipts';
import { Choice, Field, FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import {
  HAND_OVER_DEFAULTS,
  handOverFields,
  handOverWrites,
} from '../handover/handOver';
import HandOverFields from '../handover/HandOverFields';
import NoteCard from './NoteCard';

const schema = object({ status: string(), ...handOverFields });

/** The photos show the paper, so they go with the note's documents. */
function signingWrites(note, { status, photos, ...values }) {
  const name = noteName(note);
  // A note that someone else has signed meanwhile must come back as a conflict.
  const draft = { ...note, status: 'Draft', signerName: null };
  const [signing] = handOverWrites({ ...values, photos: [] }, name, signed =>
    advanceNote(draft, status, signed),
  );
  const parent = { parentType: 'deliveryNote', parentId: note.id };
  return [
    signing,
    ...photoWrites(photos, { ...parent, name, partOf: signing.id }),
  ];
}

export default function SignDeliveryNote({ route, navigation }) {
  const { id } = route.params;
  const query = useDeliveryNote(id);
  const saving = useSavingForm({
    schema,
    defaults: { status: 'Signed', ...HAND_OVER_DEFAULTS },
    draft: `sign-note-${id}`,
    save: (values, write) =>
      write(
        signingWrites(query.data, values),
        `Note ${values.status.toLowerCase()}`,
      ),
    onSaved: () => navigation.goBack(),
  });
  const status = useWatch({ control: saving.form.control, name: 'status' });

  return (
    <FormPage
      title="Sign delivery note"
      query={query}
      submitLabel={`Mark ${status.toLowerCase()}`}
      submitDisabled={!query.data}
      {...saving}
    >
      {note => (
        <>
          <NoteCard
            note={note}
            facts={[
              {
                label: 'Signing for',
                value: note.receipts.map(receiptName).join(', '),
                wide: true,
              },
            ]}
          />
          <HandOverFields
            photosLabel="Photos of the signed note"
            withEmail={note.agentId !== UNKNOWN_AGENT.id}
          >
            <Field
              name="status"
              label="Status"
              hint="Delivered also marks every receipt on the note delivered."
              as={Choice}
              options={['Signed', 'Delivered']}
            />
          </HandOverFields>
        </>
      )}
    </FormPage>
  );
}
