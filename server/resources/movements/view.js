import { selectVisible, staffOnly } from '../../http/scope.js';
import { attachmentsOf } from '../attachments/queries.js';

export const selectMovements = (db, user) =>
  selectVisible(db, user, 'movements')
    .leftJoin('users', 'users.id', 'movements.userId')
    .leftJoin('receipts', 'receipts.id', 'movements.receiptId')
    .leftJoin('trackings', 'trackings.id', 'movements.trackingId')
    .leftJoin('dispatches', 'dispatches.id', 'movements.dispatchId')
    .leftJoin('deliveryNotes', 'deliveryNotes.id', 'movements.deliveryNoteId')
    .leftJoin('emailRequests', 'emailRequests.movementId', 'movements.id')
    .selectAll('movements')
    .select([
      'users.displayName as userName',
      'receipts.number as receiptNumber',
      'trackings.serial',
      'dispatches.number as dispatchNumber',
      'deliveryNotes.number as deliveryNoteNumber',
      'emailRequests.id as emailId',
      'emailRequests.state as emailState',
      'emailRequests.error as emailError',
    ]);

const presentMovement = (user, row, attachments) => ({
  id: row.id,
  type: row.type,
  receiptId: row.receiptId,
  receiptNumber: row.receiptNumber,
  trackingId: row.trackingId,
  serial: row.serial,
  fromStatus: row.fromStatus,
  toStatus: row.toStatus,
  signer: row.signer,
  at: row.at,
  recordedAt: row.recordedAt,
  emailSent: row.emailState === 'Sent',
  attachments,
  ...staffOnly(user, {
    userId: row.userId,
    userName: row.userName,
    note: row.note,
    location: row.location,
    lat: row.lat,
    lon: row.lon,
    dispatchId: row.dispatchId,
    dispatchNumber: row.dispatchNumber,
    deliveryNoteId: row.deliveryNoteId,
    deliveryNoteNumber: row.deliveryNoteNumber,
    email: row.emailId && {
      id: row.emailId,
      state: row.emailState,
      error: row.emailError,
    },
  }),
});

// The movements whose signature and photos show on this one.
const sourcesOf = row => [row.signedMovementId, row.id].filter(Boolean);

export async function presentMovements(db, user, rows) {
  const attachments = await attachmentsOf(db, user, 'movement', [
    ...new Set(rows.flatMap(sourcesOf)),
  ]);
  return rows.map(row =>
    presentMovement(
      user,
      row,
      sourcesOf(row).flatMap(id => attachments.get(id) ?? []),
    ),
  );
}

// One record's movements, newest first by arrival, which no phone's wrong clock
// can shuffle. A dispatch's or a note's are its own, without its receipts'.
export async function historyOf(db, user, column, id) {
  const rows = await selectMovements(db, user)
    .where(`movements.${column}`, '=', id)
    .$if(column !== 'receiptId', all =>
      all.where('movements.receiptId', 'is', null),
    )
    .orderBy('movements.seq', 'desc')
    .execute();
  return presentMovements(db, user, rows);
}
