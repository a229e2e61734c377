import { Button, Dialog, Facts, Text } from '../../../components';

export default function PasswordDialog({ person, onClose }) {
  return (
    <Dialog
      title="Pass this on"
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Facts facts={[{ label: 'Email', value: person.email, wide: true }]} />
      <Text variant="label">Password</Text>
      <Text variant="figure" selectable>
        {person.temporaryPassword}
      </Text>
      <Text variant="detail">
        It is shown only now. They can change it after signing in.
      </Text>
    </Dialog>
  );
}
