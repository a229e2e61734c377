import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Card, confirm, Row, Rows, toast } from '../../../components';
import { useWrite } from '../../shared/saving/useWrite';
import PasswordDialog from './PasswordDialog';

export default function AccessCard({ person, edit, resetPassword }) {
  const { write } = useWrite();
  const [reset, setReset] = useState(null);

  async function makePassword() {
    const sure = await confirm({
      title: 'Make a new password?',
      message: `The old one stops working, and ${person.email} is signed out everywhere.`,
      confirmLabel: 'Make password',
    });
    if (sure) {
      resetPassword(person).then(setReset, error => toast.bad(error.message));
    }
  }

  async function deactivate() {
    const sure = await confirm({
      title: 'Deactivate this account?',
      message: `${person.email} can no longer sign in. The records stay.`,
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (sure) {
      await write([edit(person, { active: false })], 'Deactivated');
    }
  }

  const activate = () => write([edit(person, { active: true })], 'Activated');

  return (
    <Card title="Access">
      <Rows>
        <Row
          icon={KeyRound}
          title="Make a new password"
          onPress={makePassword}
        />
        {person.active ? (
          <Row
            icon={UserX}
            title="Deactivate"
            tone="bad"
            onPress={deactivate}
          />
        ) : (
          <Row icon={UserCheck} title="Activate" onPress={activate} />
        )}
      </Rows>
      {reset && (
        <PasswordDialog person={reset} onClose={() => setReset(null)} />
      )}
    </Card>
  );
}
