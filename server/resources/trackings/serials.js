import { longestForm, searchTextOf } from '../../../rules/lookup/lookUp.js';
import { readSerial } from '../../../rules/serials/readSerial.js';
import { precompiled } from '../../db/precompiled.js';
import { lockRows } from '../../db/locks.js';

// The two indexes of numbers: a row for each in `trackingSerials`, and all of a receipt's in its `searchText`.

export const reversed = text => [...text].reverse().join('');

export function serialRow(trackingId, reading) {
  const searchText = searchTextOf(reading);
  const { serial, key } = reading;
  return {
    trackingId,
    serial,
    key,
    searchText,
    reversedText: reversed(searchText),
  };
}

export const receiptSearchText = serials =>
  serials.map(serial => longestForm(readSerial(serial))).join(' ');

const insertSerial = precompiled((db, slot) =>
  db.insertInto('trackingSerials').values({
    trackingId: slot('trackingId'),
    serial: slot('serial'),
    key: slot('key'),
    searchText: slot('searchText'),
    reversedText: slot('reversedText'),
    scanId: slot('scanId'),
  }),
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
    .set({ searchText: receiptSearchText(rows.map(row => row.serial)) })
    .where('id', '=', receiptId)
    .execute();
}
