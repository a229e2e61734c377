import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { CHOSEN_STATUSES } from '../../../../rules/schemas/trackings';
import { CARRIERS } from '../../../../rules/serials/formats';
import { receiptName } from '../../../api/receipts';
import {
  changeCarrier,
  changeTrackingStatus,
  linkTracking,
} from '../../../api/trackings';
import { Card, confirm, Row, Rows } from '../../../components';
import { useWrite } from '../../shared/saving/useWrite';
import ChoiceDialog from './ChoiceDialog';

/** On a receipt a box has arrived, and is either sound or not. */
const ON_A_RECEIPT = ['Linked', 'Damaged'];

export default function TrackingChanges({ tracking }) {
  const { receipt } = tracking;
  const { write } = useWrite();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const takeOff = receipt && `Take off ${receiptName(receipt)}`;

  async function unlink() {
    const message =
      'The box stays registered, and its agent no longer sees it.';
    if (
      await confirm({ title: `${takeOff}?`, message, confirmLabel: 'Take off' })
    ) {
      write([linkTracking(tracking, null)], 'Taken off the receipt');
    }
  }

  const setStatus = status =>
    write(
      [
        changeTrackingStatus(
          tracking,
          status === 'Linked' ? 'Arrived' : status,
        ),
      ],
      'Status changed',
    );

  return (
    <Card>
      <Rows>
        <Row
          icon={PackageCheck}
          title="Change status"
          onPress={() => setAsking('status')}
        />
        <Row
          icon={Truck}
          title="Change carrier"
          onPress={() => setAsking('carrier')}
        />
        {receipt && <Row icon={Unlink} title={takeOff} onPress={unlink} />}
      </Rows>
      {asking === 'status' && (
        <ChoiceDialog
          title="Change status"
          label="Status"
          options={receipt ? ON_A_RECEIPT : CHOSEN_STATUSES}
          current={tracking.status}
          onChoose={setStatus}
          onClose={close}
        />
      )}
      {asking === 'carrier' && (
        <ChoiceDialog
          title="Change carrier"
          label="Carrier"
          options={CARRIERS}
          current={tracking.carrier}
          onChoose={carrier =>
            write([changeCarrier(tracking, carrier)], 'Carrier changed')
          }
          onClose={close}
        />
      )}
    </Card>
  );
}
