import { sql } from 'kysely';
import { batched } from '../../db/batched.js';
import { notFound } from '../../http/refusals/general.js';
import { selectVisible, staffOnly } from '../../http/scope.js';
import { agentOf } from '../agents/summary.js';

// Serials hold no spaces.
const OTHER_SERIALS = sql`(
  select string_agg(other.serial, ' ') from tracking_serials as other
  where other.tracking_id = trackings.id and other.serial <> trackings.serial)`;

// prettier-ignore
const OWN_COLUMNS = [
  'seq', 'id', 'serial', 'carrier', 'checkDigit', 'status', 'receiptId',
  'registeredAt', 'registeredBy', 'rawScan', 'symbology',
];

// For `.$call()` on a query that has `trackings`: what `presentTracking` needs.
export const withTrackingFields = query =>
  query
    .leftJoin('receipts', 'receipts.id', 'trackings.receiptId')
    .leftJoin('agents', 'agents.id', 'receipts.agentId')
    .select(OWN_COLUMNS.map(column => `trackings.${column}`))
    .select([
      OTHER_SERIALS.as('otherSerials'),
      'receipts.number as receiptNumber',
      'receipts.status as receiptStatus',
      'receipts.location',
      'receipts.agentId',
      'agents.code as agentCode',
      'agents.name as agentName',
    ]);

export const presentTracking = (user, row) => ({
  id: row.id,
  serial: row.serial,
  alsoSerials: row.otherSerials?.split(' ') ?? [],
  carrier: row.carrier,
  checkDigit: row.checkDigit,
  status: row.status,
  receiptId: row.receiptId,
  registeredAt: row.registeredAt,
  ...staffOnly(user, {
    registeredBy: row.registeredBy,
    rawScan: row.rawScan,
    symbology: row.symbology,
  }),
  receipt: row.receiptId && {
    id: row.receiptId,
    number: row.receiptNumber,
    status: row.receiptStatus,
    ...staffOnly(user, { location: row.location }),
    agent: agentOf(row),
  },
});

export const selectTrackings = (db, user) =>
  selectVisible(db, user, 'trackings')
    .$call(withTrackingFields)
    .where('trackings.undoneAt', 'is', null);

export async function findTracking(db, user, id) {
  const row = await selectTrackings(db, user)
    .where('trackings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('tracking'));
  return presentTracking(user, row);
}

export async function trackingsOfReceipt(db, user, receiptId) {
  const rows = await selectTrackings(db, user)
    .where('trackings.receiptId', '=', receiptId)
    .orderBy('trackings.seq')
    .execute();
  return rows.map(row => presentTracking(user, row));
}

const selectWithKey = batched('key', (db, keys) =>
  db
    .selectFrom('trackingSerials as found')
    .innerJoin('trackings', 'trackings.id', 'found.trackingId')
    .$call(withTrackingFields)
    .select('found.key')
    .where('found.key', 'in', keys),
);

// Newest first, for staff: several when a waybill is shared or an admin chose another carrier.
// Sorted here because there is nearly always one, and SQLite's sorter costs as much as the lookup.
export const trackingRowsWithKey = async (db, key) =>
  (await selectWithKey(db, key)).sort((a, b) => b.seq - a.seq);
