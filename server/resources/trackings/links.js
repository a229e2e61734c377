import { MAX_TRACKINGS } from '../../../rules/limits.js';
import { trackingStatusWhen } from '../../../rules/serials/trackingStatus.js';
import {
  onAnotherReceipt,
  receiptFull,
  unknownTracking,
} from '../../http/refusals/trackings.js';
import { findVisible } from '../../http/scope.js';
import { changeTracking } from './change.js';
import { lockRows } from '../../db/locks.js';
import { selectTrackings } from './queries.js';
import { reindexReceipt } from './serials.js';

async function lockedRows(trx, user, ids) {
  await lockRows(trx, 'trackings', ids);
  return selectTrackings(trx, user).where('trackings.id', 'in', ids).execute();
}

// `field` is where a form shows the refusal.
export async function linkTrackings(
  trx,
  user,
  receiptId,
  ids,
  field = 'trackingIds',
) {
  if (!ids?.length) {
    return;
  }
  const { number } = await findVisible(
    trx,
    user,
    'receipts',
    receiptId,
    'receipt',
  );
  const rows = await lockedRows(trx, user, ids);
  const unknown = ids.find(id => !rows.some(row => row.id === id));
  if (unknown) {
    throw unknownTracking(field, unknown);
  }
  const joining = rows.filter(row => row.receiptId !== receiptId);
  for (const row of joining) {
    if (row.receiptId) {
      throw onAnotherReceipt(field, row);
    }
    const status = trackingStatusWhen(row.status, { linked: true });
    await changeTracking(
      trx,
      user,
      row,
      { receiptId, status },
      { note: `Linked to ${number}` },
    );
  }
  await reindexReceipt(trx, receiptId);
  // Counted last, since reindexing holds the receipt against racing links.
  const linked = await trx
    .selectFrom('trackings')
    .select('id')
    .where('receiptId', '=', receiptId)
    .execute();
  if (linked.length > MAX_TRACKINGS) {
    throw receiptFull(field);
  }
}

// Trackings that are not on that receipt are left alone.
export async function unlinkTrackings(trx, user, receiptId, ids) {
  if (!ids?.length) {
    return;
  }
  const rows = await lockedRows(trx, user, ids);
  const leaving = rows.filter(row => row.receiptId === receiptId);
  for (const row of leaving) {
    const status = trackingStatusWhen(row.status, { linked: false });
    await changeTracking(
      trx,
      user,
      row,
      { receiptId: null, status },
      { note: `Taken off ${row.receiptNumber}` },
    );
  }
  await reindexReceipt(trx, receiptId);
}
