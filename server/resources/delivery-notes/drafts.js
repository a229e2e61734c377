import { happenedAt } from '../../clock.js';
import { insertRecord, nextNumber } from '../../db/records.js';
import { statusChanged } from '../../http/refusals/receipts.js';
import {
  cannotCover,
  receiptNotOnFile,
  severalAgents,
} from '../../http/refusals/shipping.js';
import { lockRows } from '../../db/locks.js';
import { refuseSignedElsewhere } from './signing.js';
import { getNote, lockNote, receiptsWithIds } from './view.js';

// The receipts that a form names, if they may share a note.
async function chosenReceipts(trx, user, receiptIds) {
  await lockRows(trx, 'receipts', receiptIds);
  const receipts = await receiptsWithIds(trx, user, receiptIds);
  if (receipts.length < new Set(receiptIds).size) {
    throw receiptNotOnFile();
  }
  const [first] = receipts;
  for (const receipt of receipts) {
    if (receipt.agentId !== first.agentId) {
      throw severalAgents(first, receipt);
    }
    if (receipt.status !== 'Shipped') {
      throw cannotCover(receipt);
    }
  }
  await refuseSignedElsewhere(trx, receiptIds);
  return receipts;
}

const cover = (trx, deliveryNoteId, receipts) =>
  trx
    .insertInto('deliveryNoteReceipts')
    .values(receipts.map(({ id }) => ({ deliveryNoteId, receiptId: id })))
    .execute();

export async function createNote(trx, user, { id, receiptIds }) {
  const receipts = await chosenReceipts(trx, user, receiptIds);
  const note = await insertRecord(trx, 'deliveryNotes', {
    id,
    number: await nextNumber(trx, 'DN'),
    agentId: receipts[0].agentId,
    status: 'Draft',
    createdAt: happenedAt(user),
  });
  await cover(trx, note.id, receipts);
  return getNote(trx, user, note);
}

export async function editNote(trx, user, { id, receiptIds }) {
  const note = await lockNote(trx, id);
  if (note.status !== 'Draft') {
    throw statusChanged(await getNote(trx, user, note));
  }
  const receipts = await chosenReceipts(trx, user, receiptIds);
  await trx
    .updateTable('deliveryNotes')
    .set({ agentId: receipts[0].agentId })
    .where('id', '=', id)
    .execute();
  await trx
    .deleteFrom('deliveryNoteReceipts')
    .where('deliveryNoteId', '=', id)
    .execute();
  await cover(trx, id, receipts);
  return getNote(trx, user, note);
}
