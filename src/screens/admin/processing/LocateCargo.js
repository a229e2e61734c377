import { useReceipt } from '../../../api/receipts';
import InstructionCard from '../../shared/receipts/InstructionCard';
import ReceiptTrackings from '../../shared/receipts/ReceiptTrackings';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import StepForm from '../handover/StepForm';

const TITLE = 'Locate cargo';

export default function LocateCargo({ route }) {
  const query = useReceipt(route.params.receiptId);
  return (
    <WhenLoaded title={TITLE} query={query}>
      {receipt => (
        <StepForm
          title={TITLE}
          draft="locate"
          query={query}
          status="Located"
          choices={['Located', 'Missing']}
        >
          <ReceiptTrackings trackings={receipt.trackings} />
          <InstructionCard instruction={receipt.instruction} />
        </StepForm>
      )}
    </WhenLoaded>
  );
}
