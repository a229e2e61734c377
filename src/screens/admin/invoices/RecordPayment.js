import { useInvoice } from '../../../api/invoices';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import PaymentForm from './PaymentForm';

const TITLE = 'Record payment';

export default function RecordPayment({ route }) {
  return (
    <WhenLoaded title={TITLE} query={useInvoice(route.params.id)}>
      {invoice => <PaymentForm title={TITLE} invoice={invoice} />}
    </WhenLoaded>
  );
}
