import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { noteReceipts } from '../../../../rules/schemas/deliveryNotes';
import { Card, Field, FormPage } from '../../../components';
import { joined } from '../../../utils/format';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import NoteReceiptsField from './NoteReceiptsField';

const schema = object({ receipts: noteReceipts() });

export default function NoteForm({ title, submitLabel, receipts, ...saved }) {
  const saving = useSavingForm({ schema, defaults: { receipts }, ...saved });
  const [first] = useWatch({ control: saving.form.control, name: 'receipts' });

  return (
    <FormPage title={title} submitLabel={submitLabel} {...saving}>
      <Card
        title={
          first
            ? joined(first.agent.code, first.agent.name)
            : 'One agent a note'
        }
        detail={!first && 'The first receipt you choose sets the agent.'}
      >
        <Field name="receipts" label="Receipts" as={NoteReceiptsField} />
      </Card>
    </FormPage>
  );
}
