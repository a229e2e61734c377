import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { UNKNOWN_AGENT } from '../../../../rules/schemas/agents';
import { isCorrection } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import {
  BelowTheFold,
  Card,
  Choice,
  Field,
  FormPage,
} from '../../../components';
import ReceiptCard from '../../shared/receipts/ReceiptCard';
import CorrectionNote from '../handover/CorrectionNote';
import HandOverFields from '../handover/HandOverFields';
import CargoFields from './CargoFields';
import SameDropOff from './SameDropOff';
import { useReceiving } from './useReceiving';

const STATUSES = [
  { value: 'Received', label: 'Received' },
  { value: 'Registered', label: 'Registered only' },
];

const MEANING = {
  Received: 'The goods are here, and someone signs for them.',
  Registered: 'Keeps the details, to receive the goods later.',
};

export default function ReceiveForm({ chosen, trackingIds }) {
  const navigation = useNavigation();
  const { receipt, saving } = useReceiving({
    chosen,
    trackingIds,
    onSaved: id =>
      chosen
        ? navigation.goBack()
        : navigation.replace('ReceiptDetail', { id }),
  });
  const [status, agentId] = useWatch({
    control: saving.form.control,
    name: ['status', 'agentId'],
  });
  const receives = status === 'Received';
  // Either this form has saved it in part, or a colleague has been at it.
  const hasMoved = receipt && (!chosen || receipt.status !== 'Registered');

  return (
    <FormPage
      title={receipt ? `Receive ${receiptName(receipt)}` : 'Receive cargo'}
      submitLabel={receives ? 'Receive' : 'Save'}
      {...saving}
    >
      {hasMoved && <ReceiptCard receipt={receipt} />}
      <CargoFields receipt={receipt} />
      <BelowTheFold>
        <Card>
          <Field
            name="status"
            label="Status"
            as={Choice}
            options={STATUSES}
            hint={MEANING[status]}
          />
        </Card>
        {receives && receipt && isCorrection(receipt.status, status) && (
          <CorrectionNote receipt={receipt} status={status} />
        )}
        {receives && (
          <HandOverFields
            signerLabel="Dropped off by"
            withEmail={agentId !== UNKNOWN_AGENT.id}
          >
            <SameDropOff />
          </HandOverFields>
        )}
      </BelowTheFold>
    </FormPage>
  );
}
