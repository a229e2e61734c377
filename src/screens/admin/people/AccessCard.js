import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Card, confirm, Row, Rows } from '../../../components';
import { useTask } from '../../shared/saving/useTask';
import { useWrite } from '../../shared/saving/useWrite';
import PasswordDialog from './PasswordDialog';

export default function AccessCard({ person, edit, resetPassword }) {
  const { write } = useWrite();
  const { run } = useTask();
  const [reset, setReset] = useState(null);

  async function makePassword() {
    const sure = await confirm({
      title: 'Make a new password?',
      message: `The old one stops working, and ${person.email} is signed out everywhere.`,
      confirmLabel: 'Make password',
    });
    if (sure) {
      await run(async () => setReset(await resetPassword(person)));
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
