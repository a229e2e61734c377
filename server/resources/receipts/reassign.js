import { statusAfterReassigning } from '../../../rules/statuses.js';
import { onDeliveryNote, sameAgent } from '../../http/refusals/receipts.js';
import { chosenAgent } from '../agents/operations.js';
import { changeStatus } from './change-status.js';
import { getReceipt } from './detail.js';
import { findReceipt } from './view.js';

// A delivery note covers one agent's receipts.
async function leaveDeliveryNotes(trx, receiptId) {
  const notes = await trx
    .selectFrom('deliveryNoteReceipts')
    .innerJoin('deliveryNotes', 'deliveryNotes.id', 'deliveryNoteId')
    .select(['id', 'number', 'status'])
    .where('receiptId', '=', receiptId)
    .where('status', '!=', 'Delivered')
    .execute();
  for (const note of notes) {
    if (note.status === 'Signed') {
      throw onDeliveryNote(note.number);
    }
    await trx
      .deleteFrom('deliveryNoteReceipts')
      .where(eb => eb.and({ deliveryNoteId: note.id, receiptId }))
      .execute();
  }
}

export async function reassignReceipt(trx, user, { id, agentId, note }) {
  const receipt = await findReceipt(trx, user, id);
  const agent = await chosenAgent(trx, agentId);
  if (agentId === receipt.agentId) {
    throw sameAgent();
  }
  await changeStatus(trx, user, receipt, {
    status: statusAfterReassigning(receipt),
    correction: true,
    agentId,
    note: `Reassigned from ${receipt.agentCode} to ${agent.code}: ${note}`,
  });
  await leaveDeliveryNotes(trx, id);
  return getReceipt(trx, user, receipt);
}
