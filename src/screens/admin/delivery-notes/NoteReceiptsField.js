import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, Card, Notice, Rows } from '../../../components';
import { joined } from '../../../utils/format';
import LoadRow from '../loads/LoadRow';
import { toggled } from '../loads/toggled';
import ReceiptPicker from '../receipt-lists/ReceiptPicker';

const SHIPPED = ['Shipped'];
const NONE_SHIPPED = {
  title: 'No shipped receipts',
  message: 'A receipt can go on a note once it has been dispatched.',
};

/** Its value is the receipts themselves. The first one settles the agent. */
export default function NoteReceiptsField({ value, onChange, error }) {
  const [picking, setPicking] = useState(false);
  const agent = value[0]?.agent;
  const toggle = receipt => onChange(toggled(value, receipt));

  return (
    <Card
      title="Receipts"
      detail={
        agent
          ? joined(agent.code, agent.name)
          : "A note covers one agent's shipped receipts."
      }
    >
      {value.length > 0 && (
        <Rows>
          {value.map(receipt => (
            <LoadRow
              key={receipt.id}
              receipt={receipt}
              onRemove={() => toggle(receipt)}
            />
          ))}
        </Rows>
      )}
      {!!error && <Notice tone="bad" message={error} />}
      <Button
        kind="outline"
        icon={Plus}
        label="Choose receipts"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ReceiptPicker
          several
          title="Shipped receipts"
          statuses={SHIPPED}
          agentId={value[0]?.agentId}
          selected={value.map(({ id }) => id)}
          empty={NONE_SHIPPED}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
