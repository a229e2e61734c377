import { useReceipt } from '../../../api/receipts';
import WhenLoaded from '../../shared/saving/WhenLoaded';

/** A list's row is not enough to start the form from: it lacks the trackings. */
export default function WhenDetailsLoaded({ title, receiptId, children }) {
  const query = useReceipt(receiptId);
  const data = query.data?.trackings && query.data;
  return (
    <WhenLoaded title={title} query={{ ...query, data }}>
      {children}
    </WhenLoaded>
  );
}
