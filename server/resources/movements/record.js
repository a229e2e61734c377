import { happenedAt, now } from '../../clock.js';
import { precompiled, slotsFor } from '../../db/precompiled.js';
import { idTaken } from '../../http/refusals/general.js';
import { newId } from '../../ids.js';
import { queueEmail } from '../email-requests/queue.js';

// prettier-ignore
const COLUMNS = [
  'id', 'type', 'fromStatus', 'toStatus', 'userId', 'at', 'recordedAt',
  'receiptId', 'trackingId', 'dispatchId', 'deliveryNoteId', 'instructionId',
  'signedMovementId', 'note', 'signer', 'location', 'lat', 'lon',
];

const insertMovement = precompiled(db =>
  db
    .insertInto('movements')
    .values(slotsFor(COLUMNS))
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

export const isRecorded = async (db, id) =>
  Boolean(
    await db
      .selectFrom('movements')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );

// Adds one line to the log, and answers its id. With `email`
// ({ template, agentId }), also queues that email. A receipt's status changes
// only through changeStatus, which calls this.
export async function recordMovement(trx, user, { email, ...movement }) {
  const id = movement.id ?? newId();
  const [inserted] = await insertMovement(trx, {
    ...movement,
    id,
    userId: user.id,
    at: happenedAt(user),
    recordedAt: now(),
  });
  if (!inserted) {
    throw idTaken();
  }
  if (email) {
    await queueEmail(trx, { ...email, movementId: id });
  }
  return id;
}
