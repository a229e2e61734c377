import {
  alreadyRegistered,
  namesTwoBoxes,
  numbersOfScan,
  numbersToAdd,
} from '../../../rules/serials/sameBox.js';
import { happenedAt, now } from '../../clock.js';
import { precompiled, slotsFor } from '../../db/precompiled.js';
import { idTaken } from '../../http/refusals/general.js';
import { twoBoxes } from '../../http/refusals/trackings.js';
import { withStatus } from '../../http/write.js';
import { newId } from '../../ids.js';
import { recordMovement } from '../movements/record.js';
import { changeTracking, lockTracking, updateTracking } from './change.js';
import { lockKeys } from '../../db/locks.js';
import {
  findTracking,
  presentTracking,
  trackingRowsWithKey,
} from './queries.js';
import { addSerials, reindexReceipt } from './serials.js';

// prettier-ignore
const COLUMNS = [
  'id', 'serial', 'carrier', 'checkDigit', 'status', 'rawScan', 'symbology',
  'registeredBy', 'registeredAt', 'updatedAt',
];

const insertTracking = precompiled(db =>
  db
    .insertInto('trackings')
    .values(slotsFor(COLUMNS))
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

export async function registerTracking(trx, user, input) {
  const numbers = numbersOfScan(input);
  if (namesTwoBoxes(numbers)) {
    throw twoBoxes();
  }
  await lockKeys(
    trx,
    numbers.map(number => number.key),
  );
  const holders = [];
  for (const { key } of numbers) {
    const rows = await trackingRowsWithKey(trx, key);
    holders.push(rows.map(row => presentTracking(user, row)));
  }

  const scan = {
    ...input,
    movementId: input.movementId ?? newId(),
    numbers,
    holders,
  };
  const known = alreadyRegistered(numbers, holders, input.carrier);
  return known
    ? withStatus(200, await meetAgain(trx, user, known.id, scan))
    : withStatus(201, await createTracking(trx, user, scan));
}

async function createTracking(trx, user, scan) {
  const { movementId, status, numbers, holders } = scan;
  const [own] = numbers;
  const row = {
    id: scan.id ?? newId(),
    serial: own.serial,
    carrier: scan.carrier ?? own.carrier,
    checkDigit: own.checkDigit,
    status,
    rawScan: scan.serial,
    symbology: scan.symbology ?? null,
    registeredBy: user.id,
    registeredAt: happenedAt(user),
    updatedAt: now(),
    receiptId: null,
  };
  const [inserted] = await insertTracking(trx, row);
  if (!inserted) {
    throw idTaken();
  }
  const tracking = presentTracking(user, row);
  const others = numbersToAdd(tracking, numbers, holders);
  await addSerials(trx, row.id, [own, ...others], movementId);
  await recordMovement(trx, user, {
    id: movementId,
    type: 'TrackingRegistered',
    trackingId: row.id,
    toStatus: status,
  });
  return {
    ...tracking,
    alsoSerials: others.map(number => number.serial),
    scan: { outcome: 'new', movementId },
  };
}

async function meetAgain(
  trx,
  user,
  id,
  { movementId, status, numbers, holders },
) {
  const tracking = await lockTracking(trx, user, id);
  const arrives = tracking.status === 'Expected' && status !== 'Expected';
  const added = numbersToAdd(tracking, numbers, holders);
  if (!arrives && added.length === 0) {
    return { ...tracking, scan: { outcome: 'duplicate', movementId: null } };
  }

  await addSerials(trx, id, added, movementId);
  await reindexReceipt(trx, tracking.receiptId);
  if (arrives) {
    await changeTracking(
      trx,
      user,
      tracking,
      { status },
      { id: movementId, type: 'TrackingRegistered' },
    );
  } else {
    await updateTracking(trx, id);
  }
  return {
    ...(await findTracking(trx, user, id)),
    scan: { outcome: arrives ? 'arrived' : 'duplicate', movementId },
  };
}
