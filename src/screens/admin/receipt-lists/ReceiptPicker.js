import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { shelfOf } from '../../../../rules/statuses';
import { identifyCargo } from '../../../api/lookup';
import { receiptName, useReceipts } from '../../../api/receipts';
import { Button, PickerSheet, StatusDot } from '../../../components';
import { joined, plural } from '../../../utils/format';
import ScanSheet from '../../shared/scanning/ScanSheet';
import { misfit } from './misfit';

const NONE = { icon: Package, title: 'No receipts to choose from' };

const asOption = receipt => ({
  value: receipt.id,
  label: receiptName(receipt),
  detail: joined(
    receipt.agent?.code,
    plural(receipt.pieces, 'piece'),
    shelfOf(receipt) && `Shelf ${receipt.location}`,
  ),
  right: <StatusDot status={receipt.status} waiting={receipt.waiting} />,
});

/** Mount it to open it. With `several` it scans on, and has a Done button. */
export default function ReceiptPicker({
  title = 'Receipt',
  statuses,
  agentId,
  selected = [],
  several,
  empty = NONE,
  onPick,
  onClose,
  onDone = onClose,
}) {
  const [search, setSearch] = useState('');
  const [scanning, setScanning] = useState(false);
  const receipts = useReceipts({ q: search.trim(), statuses, agentId });
  const stopScanning = () => setScanning(false);

  async function pickScanned(scan) {
    const cargo = await identifyCargo(scan);
    const { receipt } = cargo;
    if (several && selected.includes(receipt?.id)) {
      return {
        tone: 'waiting',
        title: 'Already chosen',
        message: receiptName(receipt),
      };
    }
    const verdict = misfit(scan, cargo, { statuses, agentId });
    if (verdict) {
      return verdict;
    }
    await onPick(receipt);
    return (
      several && {
        tone: 'good',
        title: 'Chosen',
        message: receiptName(receipt),
      }
    );
  }

  return (
    <PickerSheet
      title={title}
      query={receipts}
      toOption={asOption}
      selected={selected}
      empty={empty}
      footer={several && <Button label="Done" onPress={onDone} />}
      onSearch={setSearch}
      onScan={() => setScanning(true)}
      onPick={receipt => onPick(receipt)}
      onClose={scanning ? stopScanning : onClose}
      instead={
        scanning && (
          <ScanSheet
            doneLabel={several && 'Back to the list'}
            onScan={pickScanned}
            onClose={stopScanning}
          />
        )
      }
    />
  );
}
