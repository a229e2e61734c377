import { searchTextOf } from '../../../rules/lookup/lookUp.js';
import { readSerial } from '../../../rules/serials/readSerial.js';
import { precompiled, slotsFor } from '../../db/precompiled.js';
import { lockRows } from '../../db/locks.js';
import { lettersOf } from '../../db/trigrams.js';

// The two indexes of numbers: a row for each in `trackingSerials`, and all of a receipt's in its `searchText`.

export const reversed = text => [...text].reverse().join('');

// The columns that `search` reads.
export const searchable = searchText => ({
  searchText,
  letters: lettersOf(searchText),
});

export function serialRow(trackingId, reading) {
  const searchText = searchTextOf(reading);
  const { serial, key } = reading;
  return {
    trackingId,
    serial,
    key,
    ...searchable(searchText),
    reversedText: reversed(searchText),
  };
}

export const searchableReceipt = serials =>
  searchable(serials.map(serial => searchTextOf(readSerial(serial))).join(' '));

// prettier-ignore
const COLUMNS = [
  'trackingId', 'serial', 'key', 'searchText', 'letters', 'reversedText', 'scanId',
];

const insertSerial = precompiled(db =>
  db.insertInto('trackingSerials').values(slotsFor(COLUMNS)),
);

export async function addSerials(trx, trackingId, readings, scanId) {
  for (const reading of readings) {
    await insertSerial(trx, { ...serialRow(trackingId, reading), scanId });
  }
}

export async function reindexReceipt(trx, receiptId) {
  if (!receiptId) {
    return;
  }
  await lockRows(trx, 'receipts', [receiptId]);
  const rows = await trx
    .selectFrom('trackings')
    .innerJoin('trackingSerials', 'trackingSerials.trackingId', 'trackings.id')
    .select('trackingSerials.serial')
    .where('trackings.receiptId', '=', receiptId)
    .execute();
  await trx
    .updateTable('receipts')
    .set(searchableReceipt(rows.map(row => row.serial)))
    .where('id', '=', receiptId)
    .execute();
}
