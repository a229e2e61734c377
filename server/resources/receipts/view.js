import { RECEIPT_COLUMNS } from '../../../rules/lookup/feedRows.js';
import { precompiled } from '../../db/precompiled.js';
import { notFound } from '../../http/refusals/general.js';
import { selectVisible, staffOnly } from '../../http/scope.js';
import { agentOf, withAgent } from '../agents/summary.js';

// Answers have the same columns as the phone's offline copy.
export const selectReceipts = (db, user) =>
  selectVisible(db, user, 'receipts').$call(
    withAgent('receipts', RECEIPT_COLUMNS),
  );

// `(db, values) => rows` among every agent's receipts, so for staff only.
export const precompiledReceipts = narrow =>
  precompiled((db, slot) =>
    narrow(selectReceipts(db, { role: 'admin' }), slot),
  );

export const findReceipt = (db, user, id) =>
  selectReceipts(db, user)
    .where('receipts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('receipt'));

export const presentReceipt = (user, row) => ({
  id: row.id,
  number: row.number,
  tempCode: row.tempCode,
  agentId: row.agentId,
  agent: agentOf(row),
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
