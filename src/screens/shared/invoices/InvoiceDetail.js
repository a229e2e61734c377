import Pencil from 'lucide-react-native/icons/pencil';
import { invoiceName, useInvoice } from '../../../api/invoices';
import { Button, ButtonRow, Page } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import VoidButton from '../../admin/invoices/VoidButton';
import AddPhotoButton from '../documents/AddPhotoButton';
import Documents from '../documents/Documents';
import InvoiceCard from './InvoiceCard';
import InvoiceLines from './InvoiceLines';
import Payments from './Payments';

export default function InvoiceDetail({ navigation, route }) {
  const { id } = route.params;
  const query = useInvoice(id);
  const isAdmin = useIsAdmin();
  const { status, lines } = query.data ?? {};
  const editable = isAdmin && status !== 'Void' && Boolean(lines);
  const payable = isAdmin && status === 'Open';
  const opening = screen => () => navigation.navigate(screen, { id });

  return (
    <Page
      title={query.data ? invoiceName(query.data) : 'Invoice'}
      query={query}
      action={
        editable && {
          icon: Pencil,
          label: 'Edit',
          onPress: opening('EditInvoice'),
        }
      }
      footer={invoice => (
        <ButtonRow>
          <AddPhotoButton
            parentType="invoice"
            parent={invoice}
            kind={payable ? 'outline' : 'primary'}
          />
          {payable && (
            <Button label="Record payment" onPress={opening('RecordPayment')} />
          )}
        </ButtonRow>
      )}
    >
      {invoice => (
        <>
          <InvoiceCard invoice={invoice} />
          {lines && <InvoiceLines lines={lines} />}
          <Payments invoice={invoice} />
          <Documents parentType="invoice" parent={invoice} />
          {isAdmin && <VoidButton invoice={invoice} />}
        </>
      )}
    </Page>
  );
}
