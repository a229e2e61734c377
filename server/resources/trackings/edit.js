import { readSerial } from '../../../rules/serials/readSerial.js';
import { trackingStatusWhen } from '../../../rules/serials/trackingStatus.js';
import {
  carrierTaken,
  linkedButExpected,
} from '../../http/refusals/trackings.js';
import { changeTracking, lockTracking } from './change.js';
import { linkTrackings, unlinkTrackings } from './links.js';
import { lockKeys } from '../../db/locks.js';
import { findTracking, trackingRowsWithKey } from './queries.js';

export async function editTracking(
  trx,
  user,
  { id, receiptId, status, carrier, note },
) {
  if (receiptId) {
    await linkTrackings(trx, user, receiptId, [id], 'receiptId');
  }
  let tracking = await lockTracking(trx, user, id);
  if (receiptId === null && tracking.receiptId) {
    await unlinkTrackings(trx, user, tracking.receiptId, [id]);
    tracking = await findTracking(trx, user, id);
  }
  if (carrier && carrier !== tracking.carrier) {
    await changeCarrier(trx, user, tracking, carrier);
  }
  if (status) {
    await changeStatus(trx, user, tracking, status, note);
  }
}

async function changeCarrier(trx, user, tracking, carrier) {
  const { key } = readSerial(tracking.serial);
  await lockKeys(trx, [key]);
  const namesakes = await trackingRowsWithKey(trx, key);
  if (namesakes.some(other => other.carrier === carrier)) {
    throw carrierTaken(carrier);
  }
  await changeTracking(
    trx,
    user,
    tracking,
    { carrier },
    { note: `Carrier changed from ${tracking.carrier} to ${carrier}` },
  );
}

async function changeStatus(trx, user, tracking, chosen, note) {
  const linked = Boolean(tracking.receiptId);
  if (linked && chosen === 'Expected') {
    throw linkedButExpected();
  }
  const status = trackingStatusWhen(chosen, { linked });
  if (status !== tracking.status) {
    await changeTracking(trx, user, tracking, { status }, { note });
  }
}
