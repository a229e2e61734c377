import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, Labelled, Rows } from '../../../components';
import LoadRow from '../dispatch/LoadRow';
import { toggled } from '../dispatch/toggled';
import ReceiptPicker from '../handover/ReceiptPicker';

const SHIPPED = ['Shipped'];
const NONE_SHIPPED = {
  title: 'No shipped receipts',
  message: 'A receipt can go on a note once it has been dispatched.',
};

/** Its value is the receipts themselves. The first one settles the agent. */
export default function NoteReceiptsField({ label, value, onChange, error }) {
  const [picking, setPicking] = useState(false);
  const toggle = receipt => onChange(toggled(value, receipt));

  return (
    <Labelled label={label} error={error}>
      <Rows>
        {value.map(receipt => (
          <LoadRow
            key={receipt.id}
            receipt={receipt}
            onRemove={() => toggle(receipt)}
          />
        ))}
      </Rows>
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
    </Labelled>
  );
}
