import { notFound } from '../../http/refusals/general.js';
import { selectVisible, staffOnly } from '../../http/scope.js';

// Receipts with their agent's code and name, as presentReceipt needs them.
export const selectReceipts = (db, user) =>
  selectVisible(db, user, 'receipts')
    .innerJoin('agents', 'agents.id', 'receipts.agentId')
    .selectAll('receipts')
    .select(['agents.code as agentCode', 'agents.name as agentName']);

export const findReceipt = (db, user, id) =>
  selectReceipts(db, user)
    .where('receipts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('receipt'));

export const presentReceipt = (user, row) => ({
  id: row.id,
  number: row.number,
  tempCode: row.tempCode,
  agentId: row.agentId,
  agent: { id: row.agentId, code: row.agentCode, name: row.agentName },
  shipperName: row.shipperName,
  description: row.description,
  pieces: row.pieces,
  weightLb: row.weightLb,
  lengthIn: row.lengthIn,
  widthIn: row.widthIn,
  heightIn: row.heightIn,
  volumeCuFt: row.volumeCuFt,
  status: row.status,
  dispatchId: row.dispatchId,
  receivedAt: row.receivedAt,
  shippedAt: row.shippedAt,
  createdAt: row.createdAt,
  ...staffOnly(user, { location: row.location }),
});
