import Truck from 'lucide-react-native/icons/truck';
import { useReceipt } from '../../../api/receipts';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import StepForm from './StepForm';
import WorkList from '../receipt-lists/WorkList';

const NOTHING_SHIPPED = {
  icon: Truck,
  title: 'Nothing to deliver',
  message:
    'Dispatched cargo waits here. For a pickup at the warehouse, open the receipt and choose Walk-in pickup.',
};

export default function DeliverCargo({ route }) {
  const { receiptId, walkIn } = route.params ?? {};
  const title = walkIn ? 'Walk-in pickup' : 'Deliver cargo';
  const query = useReceipt(receiptId);

  return receiptId ? (
    <WhenLoaded title={title} query={query}>
      {() => (
        <StepForm
          title={title}
          draft="deliver"
          query={query}
          status="Delivered"
        />
      )}
    </WhenLoaded>
  ) : (
    <WorkList
      title={title}
      heading="Shipped, not delivered yet"
      statuses={['Shipped']}
      screen="DeliverCargo"
      empty={NOTHING_SHIPPED}
    />
  );
}
