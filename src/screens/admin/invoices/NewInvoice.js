import { newInvoiceSchema } from '../../../../rules/schemas/invoices';
import { agentSummary } from '../../../api/agents';
import { createInvoice } from '../../../api/invoices';
import { FormPage } from '../../../components';
import { newId } from '../../../device/ids';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import { invoiceAsTyped } from './invoiceAsTyped';
import InvoiceFields from './InvoiceFields';
import LiveTotal from './LiveTotal';

export default function NewInvoice({ navigation, route }) {
  const agentId = agentSummary(route.params?.agentId)?.id;
  const saving = useSavingForm({
    schema: newInvoiceSchema,
    defaults: invoiceAsTyped({ agentId }),
    // Apart for each agent, so that one's lines never come back under another.
    draft: `new-invoice-${agentId ?? 'any'}`,
    async save(details, write) {
      const id = newId();
      await write([createInvoice({ ...details, id })], 'Invoice created');
      return id;
    },
    onSaved: id => navigation.replace('InvoiceDetail', { id }),
  });

  return (
    <FormPage
      title="New invoice"
      submitLabel="Create invoice"
      summary={<LiveTotal />}
      {...saving}
    >
      <InvoiceFields />
    </FormPage>
  );
}
