import { among } from '../../db/lists.js';
import { pageOf, whereAnyOf } from '../../http/paging.js';
import { notFound } from '../../http/refusals/general.js';
import { agentOf, withAgent } from '../agents/summary.js';
import { attachmentsOf } from '../attachments/queries.js';
import { historyOf } from '../movements/view.js';
import { presentReceipt, selectReceipts } from '../receipts/view.js';
import { lockRows } from '../../db/locks.js';

const selectNotes = db =>
  db.selectFrom('deliveryNotes').$call(withAgent('deliveryNotes'));

async function presentNotes(db, rows) {
  const receiptIds = new Map(rows.map(({ id }) => [id, []]));
  const links = await db
    .selectFrom('deliveryNoteReceipts')
    .selectAll()
    .where(among(db, 'deliveryNoteId', [...receiptIds.keys()]))
    .orderBy('receiptId')
    .execute();
  for (const { deliveryNoteId, receiptId } of links) {
    receiptIds.get(deliveryNoteId).push(receiptId);
  }
  return rows.map(row => ({
    id: row.id,
    number: row.number,
    agentId: row.agentId,
    agent: agentOf(row),
    receiptIds: receiptIds.get(row.id),
    status: row.status,
    signerName: row.signerName,
    createdAt: row.createdAt,
  }));
}

export function listNotes(db, user, { status, ...page }) {
  const query = selectNotes(db).$call(whereAnyOf('status', status));
  return pageOf(query, page, {
    by: ['deliveryNotes.seq'],
    present: rows => presentNotes(db, rows),
  });
}

async function findNote(db, id) {
  const row = await selectNotes(db)
    .where('deliveryNotes.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('delivery note'));
  const [note] = await presentNotes(db, [row]);
  return note;
}

// Locks the note and its receipts. It is read after both, because a
// reassignment takes a receipt off a draft without locking the note.
export async function lockNote(trx, id) {
  await lockRows(trx, 'deliveryNotes', [id]);
  await lockRows(
    trx,
    'receipts',
    trx
      .selectFrom('deliveryNoteReceipts')
      .select('receiptId')
      .where('deliveryNoteId', '=', id),
  );
  return findNote(trx, id);
}

export const receiptsWithIds = (db, user, ids) =>
  selectReceipts(db, user)
    .where(among(db, 'receipts.id', ids))
    .orderBy('receipts.seq')
    .execute();

export async function getNote(db, user, { id }) {
  const note = await findNote(db, id);
  const receipts = await receiptsWithIds(db, user, note.receiptIds);
  const attachments = await attachmentsOf(db, user, 'deliveryNote', [id]);
  return {
    ...note,
    receipts: receipts.map(row => presentReceipt(user, row)),
    movements: await historyOf(db, user, 'deliveryNoteId', id),
    attachments: attachments.get(id),
  };
}
