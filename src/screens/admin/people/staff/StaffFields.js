import { Card, Field } from '../../../../components';

export default function StaffFields() {
  return (
    <Card>
      <Field name="displayName" label="Name" keypad="name" />
      <Field name="email" label="Email" keypad="email" />
    </Card>
  );
}
