import { isCorrection, needsSignature } from '../../../../rules/statuses';
import { changeStatus, receiptName } from '../../../api/receipts';
import { HAND_OVER_DEFAULTS, handOverWrites } from './handOver';

export const STEP_DEFAULTS = { note: '', location: '', ...HAND_OVER_DEFAULTS };

/** The writes for a form that passed `stepSchema`. Hidden fields are left out. */
export function stepWrites(receipt, values) {
  const { status, note, location } = values;
  const change = {
    status,
    ...(isCorrection(receipt.status, status) && { note }),
    ...(status === 'Located' && { location }),
  };
  return needsSignature(status)
    ? handOverWrites(values, receiptName(receipt), signed =>
        changeStatus(receipt, { ...change, ...signed }),
      )
    : [changeStatus(receipt, change)];
}
