import { useNavigation } from '@react-navigation/native';
import { acceptsInstruction } from '../../../../rules/statuses';
import { Button, ButtonRow } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import AddPhotoButton from '../documents/AddPhotoButton';

const LOCATE = { label: 'Locate', screen: 'LocateCargo' };

function adminStep({ status, dispatchId }) {
  return {
    Registered: { label: 'Receive', screen: 'ReceiveCargo' },
    InstructionGiven: LOCATE,
    Missing: LOCATE,
    Located: { label: 'Pack', screen: 'PackReceipt' },
    Packed: {
      label: 'Open dispatch',
      screen: 'DispatchDetail',
      params: { id: dispatchId },
    },
    Shipped: { label: 'Deliver', screen: 'DeliverCargo' },
  }[status];
}

const agentStep = ({ status }) =>
  acceptsInstruction(status) && {
    label: 'Instructions',
    screen: 'Instruction',
  };

export default function ReceiptFooter({ receipt }) {
  const navigation = useNavigation();
  const step = (useIsAdmin() ? adminStep : agentStep)(receipt);
  const takeStep = () =>
    navigation.push(step.screen, step.params ?? { receiptId: receipt.id });

  return (
    <ButtonRow>
      <AddPhotoButton
        parentType="receipt"
        parent={receipt}
        kind={step ? 'outline' : 'primary'}
      />
      {step && <Button label={step.label} onPress={takeStep} />}
    </ButtonRow>
  );
}
