import { useLayoutEffect, useRef } from 'react';
import { groupSerial } from '../../../../rules/serials/grouping';
import { receiptName } from '../../../api/receipts';
import { planRegistration } from '../../../api/trackings';
import { enqueue } from '../../../store/queue/enqueue';
import {
  checkVerdict,
  doubtVerdict,
  failsCheck,
  receiptLabelVerdict,
} from '../../shared/scanning/verdicts';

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

  async function take(plan) {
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
    if (outcome !== 'duplicate') {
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
    const plan = () => planRegistration(scan, { status: 'Arrived' });
    const planned = plan();
    return scan.kind !== 'tracking' && planned.outcome === 'new'
      ? {
          ...doubtVerdict(scan),
          action: { label: 'Add anyway', onPress: () => take(plan()) },
        }
      : take(planned);
  }

  return { onScan, add };
}
