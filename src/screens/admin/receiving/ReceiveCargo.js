import ReceiveForm from './ReceiveForm';
import WhenDetailsLoaded from './WhenDetailsLoaded';

export default function ReceiveCargo({ route }) {
  const { receiptId, trackingIds } = route.params ?? {};
  return receiptId ? (
    <WhenDetailsLoaded title="Receive cargo" receiptId={receiptId}>
      {receipt => <ReceiveForm chosen={receipt} trackingIds={trackingIds} />}
    </WhenDetailsLoaded>
  ) : (
    <ReceiveForm trackingIds={trackingIds} />
  );
}
