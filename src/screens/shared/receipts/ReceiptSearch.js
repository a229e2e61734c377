import { useState } from 'react';
import { MAX_SCAN_LENGTH } from '../../../../rules/serials/readSerial';
import { SearchField } from '../../../components';
import HandScans from '../scanning/keyboard/HandScans';
import ScanSheet from '../scanning/ScanSheet';

/** A search field that scans. `onScan` answers as it does for ScanSheet. */
export default function ReceiptSearch({ onScan, ...field }) {
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <SearchField
        label="Receipt or tracking number"
        maxLength={MAX_SCAN_LENGTH}
        onScan={() => setScanning(true)}
        {...field}
      />
      <HandScans onScan={onScan} />
      {scanning && (
        <ScanSheet onScan={onScan} onClose={() => setScanning(false)} />
      )}
    </>
  );
}
