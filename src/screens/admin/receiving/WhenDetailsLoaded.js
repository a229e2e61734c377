import { useReceipt } from '../../../api/receipts';
import WhenLoaded from '../../shared/saving/WhenLoaded';

/** A form that started without the receipt's trackings would take them off. */
export default function WhenDetailsLoaded({ title, receiptId, children }) {
  const query = useReceipt(receiptId);
  const data = query.data?.trackings && query.data;
  return (
    <WhenLoaded title={title} query={{ ...query, data }}>
      {children}
    </WhenLoaded>
  );
}
