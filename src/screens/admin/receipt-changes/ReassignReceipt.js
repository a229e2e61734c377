import { reassignSchema } from '../../../../rules/schemas/receipts';
import { reassignReceipt } from '../../../api/receipts/details';
import { useReceipt } from '../../../api/receipts';
import { Card, FormPage, Notice } from '../../../components';
import ReceiptCard from '../../shared/receipts/ReceiptCard';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import ReasonField from '../handover/ReasonField';
import AgentField from '../people/agents/AgentField';

function consequences({ status, instruction }) {
  return [
    'The new agent sees nothing that the former one wrote or uploaded.',
    instruction?.state === 'Open' && 'The shipping instruction is cancelled.',
    status === 'Packed' && 'The receipt leaves its dispatch.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function ReassignReceipt({ navigation, route }) {
  const { receiptId } = route.params;
  const query = useReceipt(receiptId);
  const saving = useSavingForm({
    schema: reassignSchema.test(
      'another',
      ({ agentId }, { createError }) =>
        agentId !== query.data.agentId ||
        createError({ path: 'agentId', message: 'Choose another agent.' }),
    ),
    defaults: { agentId: '', note: '' },
    draft: `reassign/${receiptId}`,
    save: (values, write) =>
      write([reassignReceipt(query.data, values)], 'Receipt reassigned'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage
      title="Reassign receipt"
      query={query}
      submitLabel="Reassign"
      submitDisabled={!query.data}
      {...saving}
    >
      {receipt => (
        <>
          <ReceiptCard receipt={receipt} />
          <Card>
            <AgentField label="New agent" orUnknown />
            <ReasonField />
          </Card>
          <Notice message={consequences(receipt)} />
        </>
      )}
    </FormPage>
  );
}
