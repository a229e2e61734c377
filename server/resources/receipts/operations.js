import { missingSide } from '../../../rules/schemas/receipts.js';
import { volumeCuFt } from '../../../rules/volume.js';
import { happenedAt, now } from '../../clock.js';
import { insertRecord, nextNumber } from '../../db/records.js';
import { notFound } from '../../http/refusals/general.js';
import { sideMissing } from '../../http/refusals/receipts.js';
import { chosenAgent } from '../agents/operations.js';
import { linkTrackings, unlinkTrackings } from '../trackings/links.js';
import { trackingsOfReceipt } from '../trackings/queries.js';
import { getReceipt } from './detail.js';

export async function createReceipt(trx, user, { trackingIds, ...details }) {
  await chosenAgent(trx, details.agentId);
  const receipt = await insertRecord(trx, 'receipts', {
    ...details,
    number: await nextNumber(trx, 'WR'),
    volumeCuFt: volumeCuFt(details),
    status: 'Registered',
    createdAt: happenedAt(user),
    updatedAt: now(),
  });
  await linkTrackings(trx, user, receipt.id, trackingIds);
  return getReceipt(trx, user, receipt);
}

export async function editReceipt(trx, user, input) {
  const { id, trackingIds, addTrackingIds, removeTrackingIds, ...changes } =
    input;
  const update = values =>
    trx.updateTable('receipts').set(values).where('id', '=', id);

  // The sides are judged as they stand after the edit, on the locked row.
  const edited = await update({ ...changes, updatedAt: now() })
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('receipt'));
  if (missingSide(edited)) {
    throw sideMissing(missingSide(edited));
  }
  await update({ volumeCuFt: volumeCuFt(edited) }).execute();

  if (trackingIds) {
    await replaceTrackings(trx, user, id, trackingIds);
  }
  await unlinkTrackings(trx, user, id, removeTrackingIds);
  await linkTrackings(trx, user, id, addTrackingIds);
  return getReceipt(trx, user, edited);
}

async function replaceTrackings(trx, user, receiptId, wanted) {
  const linked = await trackingsOfReceipt(trx, user, receiptId);
  const dropped = linked.map(({ id }) => id).filter(id => !wanted.includes(id));
  await unlinkTrackings(trx, user, receiptId, dropped);
  await linkTrackings(trx, user, receiptId, wanted);
}
