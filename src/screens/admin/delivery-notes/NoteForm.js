import { object } from 'yup';
import { noteReceipts } from '../../../../rules/schemas/deliveryNotes';
import { Field, FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import NoteReceiptsField from './NoteReceiptsField';

const schema = object({ receipts: noteReceipts() });

export default function NoteForm({ title, submitLabel, receipts, ...saved }) {
  const saving = useSavingForm({ schema, defaults: { receipts }, ...saved });

  return (
    <FormPage title={title} submitLabel={submitLabel} {...saving}>
      <Field name="receipts" as={NoteReceiptsField} />
    </FormPage>
  );
}
