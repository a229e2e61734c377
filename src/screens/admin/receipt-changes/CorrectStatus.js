import { RECEIPT_STATUSES } from '../../../../rules/statuses';
import { useReceipt } from '../../../api/receipts';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import StepForm from '../handover/StepForm';

const TITLE = 'Correct status';

// Only a dispatch packs a receipt.
const BY_HAND = RECEIPT_STATUSES.filter(status => status !== 'Packed');

export default function CorrectStatus({ route }) {
  const query = useReceipt(route.params.receiptId);
  return (
    <WhenLoaded title={TITLE} query={query}>
      {() => (
        <StepForm
          title={TITLE}
          draft="correct"
          query={query}
          choices={BY_HAND}
        />
      )}
    </WhenLoaded>
  );
}
