import { useNavigation } from '@react-navigation/native';
import { dayOf } from '../../../../rules/dates';
import { openAmount } from '../../../../rules/invoices';
import { paymentSchemaFor } from '../../../../rules/schemas/invoices';
import { recordPayment } from '../../../api/invoices';
import { Card, DateField, Field, FormPage } from '../../../components';
import InvoiceCard from '../../shared/invoices/InvoiceCard';
import { useSavingForm } from '../../shared/saving/useSavingForm';

export default function PaymentForm({ title, invoice }) {
  const navigation = useNavigation();
  const saving = useSavingForm({
    schema: paymentSchemaFor(invoice),
    defaults: {
      amount: openAmount(invoice).toFixed(2),
      date: dayOf(new Date()),
      method: '',
    },
    draft: `payment-${invoice.id}`,
    save: (details, write) =>
      write([recordPayment(invoice, details)], 'Payment recorded'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={title} submitLabel="Save payment" {...saving}>
      <InvoiceCard invoice={invoice} />
      <Card>
        <Field
          name="amount"
          label="Amount ($)"
          keypad="decimal"
          selectTextOnFocus
        />
        <Field
          name="method"
          label="Method"
          hint="Such as cash, card, transfer or check 1042"
        />
        <Field name="date" label="Date" as={DateField} />
      </Card>
    </FormPage>
  );
}
