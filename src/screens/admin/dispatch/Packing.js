import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { packReceipts } from '../../../api/dispatches';
import { Button, ButtonRow } from '../../../components';
import { plural } from '../../../utils/format';
import { useWrite } from '../../shared/saving/useWrite';
import HandScans from '../../shared/scanning/keyboard/HandScans';
import ScanSheet from '../../shared/scanning/ScanSheet';
import ReceiptPicker from '../receipt-lists/ReceiptPicker';
import { packScanned } from './packScanned';
import { toggled } from '../loads/toggled';

const LOCATED = ['Located'];
const NONE_LOCATED = {
  title: 'No located receipts',
  message: 'Mark receipts located in Processing first.',
};

/** The ways to add receipts to an open dispatch. */
export default function Packing({ dispatch }) {
  const { write, busy } = useWrite();
  const [scanning, setScanning] = useState(false);
  const [picked, setPicked] = useState(null);
  const onScan = scan => packScanned(dispatch, scan);

  function packPicked() {
    setPicked(null);
    if (picked.length) {
      write(
        packReceipts(dispatch, picked),
        `${plural(picked.length, 'receipt')} added`,
      );
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          kind="outline"
          label="Scan"
          icon={ScanBarcode}
          large
          onPress={() => setScanning(true)}
        />
        <Button
          kind="outline"
          label="Choose"
          icon={ListChecks}
          large
          busy={busy}
          onPress={() => setPicked([])}
        />
      </ButtonRow>
      {scanning && (
        <ScanSheet
          title="Pack"
          hint="Point at the receipt label or the carrier label"
          doneLabel="Done"
          onScan={onScan}
          onClose={() => setScanning(false)}
        />
      )}
      {picked && (
        <ReceiptPicker
          several
          title="Add receipts"
          statuses={LOCATED}
          selected={picked.map(({ id }) => id)}
          empty={NONE_LOCATED}
          onPick={receipt => setPicked(known => toggled(known, receipt))}
          onDone={packPicked}
          onClose={() => setPicked(null)}
        />
      )}
      <HandScans onScan={onScan} />
    </>
  );
}
