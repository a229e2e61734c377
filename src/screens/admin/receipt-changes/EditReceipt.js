import WhenDetailsLoaded from '../receiving/WhenDetailsLoaded';
import EditReceiptForm from './EditReceiptForm';

export default function EditReceipt({ route }) {
  return (
    <WhenDetailsLoaded title="Edit receipt" receiptId={route.params.receiptId}>
      {receipt => <EditReceiptForm receipt={receipt} />}
    </WhenDetailsLoaded>
  );
}
