import { now } from '../../clock.js';
import { changedMeanwhile } from '../../http/refusals/general.js';
import { changeTracking, lockTracking, updateTracking } from './change.js';
import { findTracking } from './queries.js';
import { reindexReceipt } from './serials.js';

const UNDONE = { note: 'Scan undone' };

// Reverses what one scan did and no more, which for a plain duplicate is nothing.
export async function undoScan(trx, user, { id, movementId }) {
  const tracking = await lockTracking(trx, user, id);
  const history = await trx
    .selectFrom('movements')
    .select(['id', 'type', 'fromStatus', 'toStatus'])
    .where('trackingId', '=', id)
    .orderBy('seq')
    .execute();
  const scan = history.find(
    movement =>
      movement.id === movementId && movement.type === 'TrackingRegistered',
  );
  // A corrected carrier moves nothing, and should not cost the admin their Undo.
  const lastMove = history.findLast(
    movement => movement.fromStatus !== movement.toStatus,
  );
  if (scan && (scan !== lastMove || tracking.receiptId)) {
    throw changedMeanwhile(
      `${tracking.serial} has changed since that scan, so it cannot be undone.`,
      tracking,
    );
  }

  const serials = trx
    .deleteFrom('trackingSerials')
    .where('trackingId', '=', id);
  if (scan && !scan.fromStatus) {
    await serials.execute();
    await changeTracking(
      trx,
      user,
      tracking,
      { undoneAt: now() },
      { ...UNDONE, toStatus: 'Undone' },
    );
    return { ...tracking, hidden: true };
  }

  await serials
    .where('scanId', '=', movementId)
    .where('serial', '<>', tracking.serial)
    .execute();
  await reindexReceipt(trx, tracking.receiptId);
  if (scan) {
    await changeTracking(
      trx,
      user,
      tracking,
      { status: scan.fromStatus },
      UNDONE,
    );
  } else {
    await updateTracking(trx, id);
  }
  return { ...(await findTracking(trx, user, id)), hidden: false };
}
