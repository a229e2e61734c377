import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { editSchemaFor } from '../../../../rules/schemas/invoices';
import { editInvoice } from '../../../api/invoices';
import { FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import { invoiceAsTyped } from './invoiceAsTyped';
import InvoiceFields from './InvoiceFields';
import LiveTotal from './LiveTotal';

export default function EditInvoiceForm({ title, invoice }) {
  const navigation = useNavigation();
  const [opened] = useState(() => invoiceAsTyped(invoice));

  // Only these are sent, so that a colleague's edit of the others stands.
  function changesIn(values) {
    const typed = invoiceAsTyped(values);
    return Object.fromEntries(
      Object.entries(values).filter(
        ([name]) =>
          JSON.stringify(typed[name]) !== JSON.stringify(opened[name]),
      ),
    );
  }

  const saving = useSavingForm({
    schema: editSchemaFor(invoice),
    defaults: opened,
    draft: `edit-invoice-${invoice.id}`,
    save: (values, write) =>
      write([editInvoice(invoice, changesIn(values))], 'Invoice saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={title} summary={<LiveTotal />} {...saving}>
      <InvoiceFields agentName={invoice.agent.name} />
    </FormPage>
  );
}
