import { noteName } from '../../../api/deliveryNotes';
import { Card, Facts, StatusDot } from '../../../components';
import { day, joined } from '../../../utils/format';

export default function NoteCard({ note, facts = [], onPress }) {
  return (
    <Card
      title={noteName(note)}
      detail={joined(note.agent.code, note.agent.name)}
      right={<StatusDot status={note.status} waiting={note.waiting} />}
      onPress={onPress}
    >
      <Facts
        columns={3}
        facts={[
          { label: 'Created', value: day(note.createdAt) },
          { label: 'Receipts', value: note.receiptIds.length },
          { label: 'Signed by', value: note.signerName ?? 'No one yet' },
          ...facts,
        ]}
      />
    </Card>
  );
}
