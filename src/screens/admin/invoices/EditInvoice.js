import { useInvoice } from '../../../api/invoices';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import EditInvoiceForm from './EditInvoiceForm';

const TITLE = 'Edit invoice';

export default function EditInvoice({ route }) {
  return (
    <WhenLoaded title={TITLE} query={useInvoice(route.params.id)}>
      {invoice => <EditInvoiceForm title={TITLE} invoice={invoice} />}
    </WhenLoaded>
  );
}
