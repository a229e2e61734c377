import { Card, Field } from '../../../../components';

export default function AgentFields() {
  return (
    <Card>
      <Field name="code" label="Code" keypad="code" hint="3 to 10 characters" />
      <Field name="name" label="Name" keypad="name" />
      <Field name="email" label="Email" keypad="email" />
      <Field name="phone" label="Phone" keypad="phone" optional />
    </Card>
  );
}
