import { useNavigation } from '@react-navigation/native';
import { editSchemaFor } from '../../../../rules/schemas/invoices';
import { editInvoice } from '../../../api/invoices';
import { FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import { invoiceAsTyped } from './invoiceAsTyped';
import InvoiceFields from './InvoiceFields';
import LiveTotal from './LiveTotal';

export default function EditInvoiceForm({ title, invoice }) {
  const navigation = useNavigation();
  const saving = useSavingForm({
    schema: editSchemaFor(invoice),
    defaults: invoiceAsTyped(invoice),
    draft: `edit-invoice-${invoice.id}`,
    save: (_, write, changes) =>
      write([editInvoice(invoice, changes)], 'Invoice saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={title} summary={<LiveTotal />} {...saving}>
      <InvoiceFields agentName={invoice.agent.name} />
    </FormPage>
  );
}
