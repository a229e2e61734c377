import { useReceipt } from '../../api/receipts';
import WhenLoaded from '../shared/saving/WhenLoaded';
import InstructionForm from './InstructionForm';

const TITLE = 'Shipping instructions';

export default function Instruction({ route }) {
  return (
    <WhenLoaded title={TITLE} query={useReceipt(route.params.receiptId)}>
      {receipt => <InstructionForm title={TITLE} receipt={receipt} />}
    </WhenLoaded>
  );
}
