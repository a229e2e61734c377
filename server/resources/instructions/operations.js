import { toCents } from '../../../rules/money.js';
import { acceptsInstruction } from '../../../rules/statuses.js';
import { happenedAt } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { pageOf, whereGiven } from '../../http/paging.js';
import { instructionNotAllowed } from '../../http/refusals/shipping.js';
import { findVisible, selectVisible } from '../../http/scope.js';
import { changeStatus } from '../receipts/change-status.js';
import { findReceipt } from '../receipts/view.js';
import { lockRows } from '../../db/locks.js';
import { presentInstruction } from './view.js';

export function listInstructions(db, user, { receiptId, state, ...page }) {
  const query = selectVisible(db, user, 'instructions')
    .selectAll()
    .$call(whereGiven({ receiptId, state }));
  return pageOf(query, page, {
    by: ['seq'],
    present: rows => rows.map(presentInstruction),
  });
}

export const getInstruction = async (db, user, { id }) =>
  presentInstruction(
    await findVisible(db, user, 'instructions', id, 'instruction'),
  );

export async function giveInstruction(trx, user, input) {
  const { insuranceValue, ...details } = input;
  await lockRows(trx, 'receipts', [details.receiptId]);
  const receipt = await findReceipt(trx, user, details.receiptId);
  if (!acceptsInstruction(receipt.status)) {
    throw instructionNotAllowed(receipt);
  }

  await trx
    .updateTable('instructions')
    .set({ state: 'Cancelled' })
    .where(eb => eb.and({ receiptId: receipt.id, state: 'Open' }))
    .execute();
  const instruction = await insertRecord(trx, 'instructions', {
    ...details,
    agentId: receipt.agentId,
    insuranceCents: insuranceValue == null ? null : toCents(insuranceValue),
    state: 'Open',
    createdAt: happenedAt(user),
  });
  await changeStatus(trx, user, receipt, {
    status: 'InstructionGiven',
    correction: receipt.status === 'InstructionGiven',
    instructionId: instruction.id,
    email: 'instruction',
  });
  return presentInstruction(instruction);
}
