import { useLayoutEffect, useRef } from 'react';
import { groupSerial } from '../../../../rules/serials/grouping';
import { receiptName } from '../../../api/receipts';
import { addSecondNumber, planRegistration } from '../../../api/trackings';
import { toast } from '../../../components';
import { enqueue } from '../../../store/queue/enqueue';
import {
  checkVerdict,
  doubtVerdict,
  failsCheck,
  receiptLabelVerdict,
} from '../../shared/scanning/verdicts';

const ARRIVING = { status: 'Arrived' };

/** Adds scanned boxes to a receipt's `ids`, registering those that are new. */
export function useBoxScans({ ids, onChange, receiptId }) {
  // Scans can come faster than the form renders.
  const chosen = useRef(ids);
  useLayoutEffect(() => {
    chosen.current = ids;
  });

  function add(id) {
    chosen.current = [...chosen.current, id];
    onChange(chosen.current);
  }

  async function take(scan) {
    const plan = planRegistration(scan, ARRIVING);
    const { tracking, outcome, write } = plan;
    const message = groupSerial(tracking.serial);
    if (chosen.current.includes(tracking.id)) {
      return { tone: 'waiting', title: 'Already added', message };
    }
    if (tracking.receipt && tracking.receiptId !== receiptId) {
      return {
        tone: 'bad',
        title: `Already on ${receiptName(tracking.receipt)}`,
        message,
      };
    }
    if (outcome !== 'duplicate' || scan.alsoSerials.length) {
      await enqueue([write]);
    }
    add(tracking.id);
    return failsCheck(plan)
      ? checkVerdict(tracking)
      : { tone: 'good', title: `Added · ${tracking.carrier}`, message };
  }

  function onScan(scan) {
    if (scan.receiptNumber) {
      return receiptLabelVerdict(scan);
    }

    return scan.kind !== 'tracking' &&
      planRegistration(scan, ARRIVING).outcome === 'new'
      ? {
          ...doubtVerdict(scan),
          action: { label: 'Add anyway', onPress: () => take(scan) },
        }
      : take(scan);
  }

  const onMoreNumbers = scan =>
    enqueue(addSecondNumber(scan)).catch(({ message }) => toast.bad(message));

  return { onScan, onMoreNumbers, add };
}
