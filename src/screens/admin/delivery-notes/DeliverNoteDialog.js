import { useEffect, useState } from 'react';
import { UNKNOWN_AGENT } from '../../../../rules/schemas/agents';
import {
  Button,
  ButtonRow,
  Dialog,
  Facts,
  Text,
  Toggle,
} from '../../../components';
import { lookForPosition } from '../handover/position';

export default function DeliverNoteDialog({ note, onDeliver, onClose }) {
  const [emailAgent, setEmailAgent] = useState(false);
  useEffect(() => {
    lookForPosition();
  }, []);

  return (
    <Dialog
      title={`Deliver ${note.number ?? 'this note'}?`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind="outline" label="Cancel" onPress={onClose} />
          <Button label="Deliver now" onPress={() => onDeliver(emailAgent)} />
        </ButtonRow>
      }
    >
      <Text>Every receipt on it becomes delivered.</Text>
      <Facts
        facts={[
          { label: 'Agent', value: note.agent.name, wide: true },
          { label: 'Receipts', value: note.receiptIds.length },
          { label: 'Signed by', value: note.signerName },
        ]}
      />
      {note.agentId !== UNKNOWN_AGENT.id && (
        <Toggle
          label="Email agent"
          value={emailAgent}
          onChange={setEmailAgent}
        />
      )}
    </Dialog>
  );
}
