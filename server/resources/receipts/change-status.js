import {
  isNextStep,
  needsSignature,
  RECEIPT_TABS,
} from '../../../rules/statuses.js';
import { happenedAt, now } from '../../clock.js';
import { shelfNeeded, statusChanged } from '../../http/refusals/receipts.js';
import { recordMovement } from '../movements/record.js';
import { requireSignature } from '../movements/signing.js';
import { getReceipt } from './detail.js';

// Where a step's movement is not named after the status it reaches.
const MOVEMENT_TYPES = {
  InstructionGiven: 'StatusChanged',
  Shipped: 'Dispatched',
};

const hasLeft = status => RECEIPT_TABS.shipped.includes(status);

export const conflictOver = async (trx, user, receipt) =>
  statusChanged(await getReceipt(trx, user, receipt));

// The only way a receipt's status changes. `receipt` is the row as the caller
// read it: if it has changed since, this answers 409. Writes the one Movement,
// queues the email, and answers the movement's id.
//
//   status            the new status; it must be the next step, unless
//   correction        is true, which logs it as StatusChanged
//   agentId           the new owner, for a reassignment
//   email             the name of a template, to send it
//   signedMovementId  an earlier movement whose signature covers this one
//
// The rest of `change` is stored on the movement.
export async function changeStatus(trx, user, receipt, change) {
  const { status, correction, email, movementId, agentId, ...facts } = change;
  if (!correction && !isNextStep(receipt.status, status)) {
    throw await conflictOver(trx, user, receipt);
  }

  const columns = columnsAfter(receipt, change, happenedAt(user));
  const changed = await trx
    .updateTable('receipts')
    .set({ ...columns, status, agentId, updatedAt: now() })
    .where(eb =>
      eb.and({
        id: receipt.id,
        status: receipt.status,
        agentId: receipt.agentId,
      }),
    )
    .where('dispatchId', receipt.dispatchId ? '=' : 'is', receipt.dispatchId)
    .returning('id')
    .executeTakeFirst();
  if (!changed) {
    throw await conflictOver(trx, user, receipt);
  }

  if (isHandOver(change)) {
    await requireSignature(trx, user, change);
  }
  if (status === 'Located' && !columns.location) {
    throw shelfNeeded();
  }
  await followWithInstruction(trx, receipt, change);

  return recordMovement(trx, user, {
    ...facts,
    id: movementId,
    type: correction ? 'StatusChanged' : (MOVEMENT_TYPES[status] ?? status),
    receiptId: receipt.id,
    fromStatus: receipt.status,
    toStatus: status,
    location: status === 'Located' ? columns.location : null,
    dispatchId: columns.dispatchId ?? receipt.dispatchId,
    email: email && { template: email, agentId: receipt.agentId },
  });
}

// A reassignment moves no goods, so nobody signs for it.
const isHandOver = ({ status, agentId, signedMovementId }) =>
  needsSignature(status) && !agentId && !signedMovementId;

function columnsAfter(receipt, change, at) {
  const { status, location } = change;
  const receivedAt = receipt.receivedAt ?? (status === 'Received' ? at : null);
  const wasPicked = status === 'Packed' || hasLeft(status);
  const lastShelf = wasPicked ? receipt.location : null;
  return {
    receivedAt: status === 'Registered' ? null : receivedAt,
    shippedAt: hasLeft(status) ? (receipt.shippedAt ?? at) : null,
    location: status === 'Located' ? (location ?? receipt.location) : lastShelf,
    dispatchId: dispatchAfter(receipt, change),
  };
}

// A receipt keeps the dispatch that it left in. Correcting a Packed receipt,
// or bringing a shipped one back, takes it out.
function dispatchAfter(receipt, { status, correction, dispatchId }) {
  if (status === 'Packed') {
    return dispatchId;
  }
  const leftInIt = hasLeft(receipt.status) || !correction;
  return hasLeft(status) && leftInIt ? receipt.dispatchId : null;
}

async function followWithInstruction(trx, receipt, { status, agentId }) {
  const instructions = trx
    .updateTable('instructions')
    .where('receiptId', '=', receipt.id);
  const turn = (from, state) =>
    instructions.set({ state }).where('state', '=', from).execute();

  if (hasLeft(receipt.status) && !hasLeft(status)) {
    await turn('Applied', 'Open');
    // What an earlier owner asked for does not come back to life.
    await instructions
      .set({ state: 'Cancelled' })
      .where('agentId', '!=', receipt.agentId)
      .execute();
  }
  if (agentId || status === 'Registered' || status === 'Received') {
    await turn('Open', 'Cancelled');
  } else if (hasLeft(status)) {
    await turn('Open', 'Applied');
  }
}
