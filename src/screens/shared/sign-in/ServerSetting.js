import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { Button, ButtonRow, Dialog, TextField } from '../../../components';
import { setServerAddress, useSession } from '../../../store/session';
import { readServerAddress, withoutScheme } from '../../../utils/serverAddress';

export default function ServerSetting() {
  const address = useSession(state => state.serverAddress);
  const [typed, setTyped] = useState(null);
  const [error, setError] = useState();

  function close() {
    setTyped(null);
    setError(undefined);
  }

  async function save() {
    const chosen = readServerAddress(typed);
    if (chosen) {
      await setServerAddress(chosen);
      close();
    } else {
      setError('Enter an address, such as cargo.example.com.');
    }
  }

  return (
    <>
      <Button
        kind="text"
        tone={address ? 'muted' : 'link'}
        icon={Server}
        label={
          address ? `${withoutScheme(address)} · Change` : 'Set the server'
        }
        onPress={() => setTyped(address ?? '')}
      />
      {typed !== null && (
        <Dialog
          title="Server"
          onClose={close}
          footer={
            <ButtonRow>
              <Button kind="outline" label="Cancel" onPress={close} />
              <Button label="Save" onPress={save} />
            </ButtonRow>
          }
        >
          <TextField
            label="Server address"
            hint="Your warehouse tells you this."
            keypad="url"
            autoFocus
            value={typed}
            error={error}
            onChange={setTyped}
            onSubmit={save}
          />
        </Dialog>
      )}
    </>
  );
}
