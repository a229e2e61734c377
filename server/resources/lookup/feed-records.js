import {
  RECEIPT_COLUMNS,
  receiptToRow,
  trackingToRow,
} from '../../../rules/lookup/feedRows.js';
import { among } from '../../db/lists.js';

const isKept = ({ tab, updatedAt }, cutoff) =>
  tab !== 'shipped' || updatedAt >= cutoff;

// One row for each number of a tracking; an undone tracking has one row, with none.
const numbersWhere = (db, condition) =>
  db
    .selectFrom('trackings')
    .leftJoin('trackingSerials as number', 'number.trackingId', 'trackings.id')
    .leftJoin('receipts', 'receipts.id', 'trackings.receiptId')
    .select([
      'trackings.id',
      'trackings.seq',
      'carrier',
      'trackings.status',
      'receiptId',
      'checkDigit',
      'registeredAt',
    ])
    .select([
      'number.serial',
      'number.key',
      'number.searchText',
      'receipts.tab',
      'receipts.updatedAt',
    ])
    .where(condition)
    .orderBy('number.seq')
    .execute();

function byTracking(numbers) {
  const trackings = new Map();
  for (const number of numbers) {
    trackings.set(number.id, [...(trackings.get(number.id) ?? []), number]);
  }
  return trackings;
}

// The records that `named` points at, as they are now. A receipt brings its trackings and its agent.
export async function feedRecords(db, named, cutoff) {
  const namedIn = table =>
    among(
      db,
      `${table}.seq`,
      named.filter(row => row.tableName === table).map(row => row.recordSeq),
      'bigint',
    );

  const receipts = await db
    .selectFrom('receipts')
    .select([...RECEIPT_COLUMNS, 'tab', 'updatedAt'])
    .where(namedIn('receipts'))
    .execute();
  const keptReceipts = receipts.filter(receipt => isKept(receipt, cutoff));
  const onReceipts = among(
    db,
    'trackings.receiptId',
    receipts.map(receipt => receipt.id),
  );
  const trackings = [
    ...new Map([
      ...byTracking(await numbersWhere(db, onReceipts)),
      ...byTracking(await numbersWhere(db, namedIn('trackings'))),
    ]).values(),
  ];
  const stays = ([tracking]) =>
    tracking.key !== null && isKept(tracking, cutoff);
  const ofReceipts = among(
    db,
    'agents.id',
    keptReceipts.map(receipt => receipt.agentId),
  );

  return {
    agents: await db
      .selectFrom('agents')
      .select(['id', 'code', 'name'])
      .where(eb => eb.or([namedIn('agents')(eb), ofReceipts(eb)]))
      .execute(),
    receipts: keptReceipts.map(receiptToRow),
    trackings: trackings
      .filter(stays)
      .map(numbers => trackingToRow(numbers[0], numbers)),
    removed: {
      receipts: receipts
        .filter(receipt => !isKept(receipt, cutoff))
        .map(receipt => receipt.id),
      trackings: trackings
        .filter(numbers => !stays(numbers))
        .map(([tracking]) => tracking.id),
    },
  };
}
