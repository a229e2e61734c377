import { sql } from 'kysely';
import {
  isNextStep,
  needsSignature,
  RECEIPT_TABS,
} from '../../../rules/statuses.js';
import { happenedAt, now } from '../../clock.js';
import { precompiled, slotsFor } from '../../db/precompiled.js';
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

// prettier-ignore
const COLUMNS = [
  'status', 'agentId', 'location', 'dispatchId', 'receivedAt', 'shippedAt', 'updatedAt',
];

const updateIfUnchanged = precompiled((db, slot) =>
  db
    .updateTable('receipts')
    .set(slotsFor(COLUMNS))
    .where('id', '=', slot('id'))
    .where('status', '=', slot('fromStatus'))
    .where('agentId', '=', slot('fromAgentId'))
    .where('dispatchId', 'is not distinct from', slot('fromDispatchId'))
    .returning('id'),
);

// As a parameter, `from` would have SQLite plan the statement anew at each run.
const turning = (from, state) =>
  precompiled((db, slot) =>
    db
      .updateTable('instructions')
      .set({ state })
      .where('receiptId', '=', slot('id'))
      .where('state', '=', sql.lit(from)),
  );
const applyInstruction = turning('Open', 'Applied');
const cancelInstruction = turning('Open', 'Cancelled');
const reopenInstruction = turning('Applied', 'Open');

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
  const [changed] = await updateIfUnchanged(trx, {
    ...columns,
    status,
    agentId: agentId ?? receipt.agentId,
    updatedAt: now(),
    id: receipt.id,
    fromStatus: receipt.status,
    fromAgentId: receipt.agentId,
    fromDispatchId: receipt.dispatchId,
  });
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
  if (hasLeft(receipt.status) && !hasLeft(status)) {
    await reopenInstruction(trx, receipt);
    // What an earlier owner asked for does not come back to life.
    await trx
      .updateTable('instructions')
      .set({ state: 'Cancelled' })
      .where('receiptId', '=', receipt.id)
      .where('agentId', '!=', receipt.agentId)
      .execute();
  }
  if (agentId || status === 'Registered' || status === 'Received') {
    await cancelInstruction(trx, receipt);
  } else if (hasLeft(status)) {
    await applyInstruction(trx, receipt);
  }
}
