import { now } from '../../clock.js';
import { recordMovement } from '../movements/record.js';
import { lockRows } from '../../db/locks.js';
import { findTracking } from './queries.js';

// The tracking as it stands, held against other writers.
export async function lockTracking(trx, user, id) {
  await lockRows(trx, 'trackings', [id]);
  return findTracking(trx, user, id);
}

// Also how phones learn that a tracking's numbers changed, hence no `values` at times.
export const updateTracking = (trx, id, values) =>
  trx
    .updateTable('trackings')
    .set({ ...values, updatedAt: now() })
    .where('id', '=', id)
    .execute();

// Changes a locked tracking and writes the movement that says so.
export async function changeTracking(trx, user, tracking, values, movement) {
  await updateTracking(trx, tracking.id, values);
  await recordMovement(trx, user, {
    type: 'StatusChanged',
    trackingId: tracking.id,
    fromStatus: tracking.status,
    toStatus: values.status ?? tracking.status,
    ...movement,
  });
}
