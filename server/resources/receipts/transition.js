import { isCorrection, isNextStep } from '../../../rules/statuses.js';
import {
  correctionNeedsNote,
  packedByDispatchOnly,
} from '../../http/refusals/receipts.js';
import { changeStatus, conflictOver } from './change-status.js';
import { getReceipt } from './detail.js';
import { findReceipt } from './view.js';

const EMAIL_TEMPLATES = { Received: 'received', Delivered: 'delivered' };

// Without `fromStatus`, a step that makes no sense now and gives no reason is
// taken for one decided on an old status.
const isStale = (receipt, { fromStatus, status, note }) =>
  fromStatus
    ? fromStatus !== receipt.status
    : !note && !isNextStep(receipt.status, status);

export async function transitionReceipt(trx, user, input) {
  const { id, emailAgent, ...change } = input;
  const { status } = change;
  const receipt = await findReceipt(trx, user, id);
  if (isStale(receipt, change)) {
    throw await conflictOver(trx, user, receipt);
  }
  if (status === 'Packed') {
    throw packedByDispatchOnly();
  }

  const correction = isCorrection(receipt.status, status);
  if (correction && !change.note) {
    throw correctionNeedsNote(receipt.status, status);
  }

  const email = emailAgent ? EMAIL_TEMPLATES[status] : undefined;
  await changeStatus(trx, user, receipt, { ...change, correction, email });
  return getReceipt(trx, user, receipt);
}
