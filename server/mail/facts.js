import { withAgent } from '../resources/agents/summary.js';

const rowOf = (db, table, id) =>
  id &&
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

const trackingsOn = (db, receiptId) =>
  db
    .selectFrom('trackings')
    .select(['carrier', 'serial', 'status'])
    .where('receiptId', '=', receiptId)
    .where('undoneAt', 'is', null)
    .orderBy('seq')
    .execute();

const instructionWithAgent = (db, id) =>
  db
    .selectFrom('instructions')
    .$call(withAgent('instructions'))
    .where('instructions.id', '=', id)
    .executeTakeFirst();

const receiptsOnNote = (db, noteId) =>
  db
    .selectFrom('deliveryNoteReceipts')
    .innerJoin('receipts', 'receipts.id', 'deliveryNoteReceipts.receiptId')
    .selectAll('receipts')
    .where('deliveryNoteId', '=', noteId)
    .orderBy('receipts.seq')
    .execute();

// Everything that a letter about this movement may quote.
export async function factsOf(db, movementId) {
  const movement = await rowOf(db, 'movements', movementId);
  const { receiptId, instructionId, deliveryNoteId } = movement;
  return {
    movement,
    receipt: await rowOf(db, 'receipts', receiptId),
    trackings: receiptId && (await trackingsOn(db, receiptId)),
    instruction:
      instructionId && (await instructionWithAgent(db, instructionId)),
    note: await rowOf(db, 'deliveryNotes', deliveryNoteId),
    noteReceipts: deliveryNoteId && (await receiptsOnNote(db, deliveryNoteId)),
  };
}
