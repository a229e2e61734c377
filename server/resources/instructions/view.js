import { toDollars } from '../../../rules/money.js';
import { selectVisible } from '../../http/scope.js';

export const presentInstruction = row => ({
  id: row.id,
  receiptId: row.receiptId,
  agentId: row.agentId,
  mode: row.mode,
  consignee: row.consignee,
  city: row.city,
  country: row.country,
  insuranceValue:
    row.insuranceCents === null ? null : toDollars(row.insuranceCents),
  notes: row.notes,
  state: row.state,
  createdAt: row.createdAt,
});

// The instruction that a receipt is to be, or was, shipped by.
export async function currentInstruction(db, user, receiptId) {
  const row = await selectVisible(db, user, 'instructions')
    .selectAll()
    .where('receiptId', '=', receiptId)
    .where('state', '!=', 'Cancelled')
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return row ? presentInstruction(row) : null;
}
