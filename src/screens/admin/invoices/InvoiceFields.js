import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { MAX_INVOICE_LINES } from '../../../../rules/invoices';
import { Button, Card, DateField, Field } from '../../../components';
import AgentField from '../people/agents/AgentField';
import { BLANK_LINE } from './invoiceAsTyped';
import LineFields from './LineFields';

export default function InvoiceFields({ agentName }) {
  const { fields: lines, append, remove } = useFieldArray({ name: 'lines' });
  return (
    <>
      <Card>
        <AgentField valueLabel={agentName} />
        <Field name="date" label="Date" as={DateField} />
      </Card>
      {lines.map(({ id }, position) => (
        <LineFields
          key={id}
          position={position}
          onRemove={lines.length > 1 && (() => remove(position))}
        />
      ))}
      <Button
        kind="outline"
        icon={Plus}
        label="Add line"
        disabled={lines.length >= MAX_INVOICE_LINES}
        onPress={() => append(BLANK_LINE)}
      />
    </>
  );
}
