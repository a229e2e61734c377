import { Field } from '../../../components';

export default function ReasonField() {
  return (
    <Field
      name="note"
      label="Note"
      hint="Say why. Agents never see this note."
      multiline
    />
  );
}
