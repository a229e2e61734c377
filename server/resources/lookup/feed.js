import { sql } from 'kysely';
import { fromNow } from '../../clock.js';
import { isPostgres } from '../../db/dialect.js';
import { lastRestore } from '../../db/restores.js';
import { cursorFor, placeIn } from '../../http/cursors.js';
import { pageOf } from '../../http/paging.js';
import { feedRecords } from './feed-records.js';

/*
 * The feed goes in rounds. The first lists everything that a phone should hold; each later one, what changed
 * or grew too old since the round before began. A record may come twice, and always as it is now.
 */

const KEPT_MS = 30 * 24 * 60 * 60_000;
const PAGE_SIZE = 150;

// Every change that is not yet visible will have this revision or a later one.
async function horizonOf(db) {
  const query = isPostgres(db)
    ? sql`select pg_snapshot_xmin(pg_current_snapshot())::text::bigint as horizon`
    : sql`select coalesce(max(seq), 0) + 1 as horizon from changes`;
  return (await query.execute(db)).rows[0].horizon;
}

const rowsOf = (db, table) =>
  db
    .selectFrom(table)
    .select([
      'seq',
      'updatedAt',
      'seq as recordSeq',
      sql.lit(table).as('tableName'),
    ]);

const shippedSince = (db, time) =>
  rowsOf(db, 'receipts')
    .where('tab', '=', 'shipped')
    .where('updatedAt', '>=', time);

const FIRST_ROUND = [
  (db, { start }) => ({
    query: shippedSince(db, start.cutoff),
    by: ['updatedAt', 'seq'],
  }),
  db => ({
    query: rowsOf(db, 'receipts').where('tab', '=', 'pending'),
    by: ['seq'],
  }),
  db => ({
    query: rowsOf(db, 'trackings')
      .where('receiptId', 'is', null)
      .where('undoneAt', 'is', null),
    by: ['seq'],
  }),
];

const LATER_ROUND = [
  (db, { since }) => {
    const by = isPostgres(db) ? ['revision', 'seq'] : ['seq'];
    return {
      query: db
        .selectFrom('changes')
        .selectAll()
        .where(by[0], '>=', since.horizon),
      by,
    };
  },
  (db, { since, start }) => ({
    query: shippedSince(db, since.cutoff).where('updatedAt', '<', start.cutoff),
    by: ['updatedAt', 'seq'],
  }),
];

const stepsOf = ({ since }) => (since ? LATER_ROUND : FIRST_ROUND);

const isMark = mark =>
  mark == null ||
  (Number.isSafeInteger(mark.horizon) &&
    /^[\dTZ:.-]+$/.test(mark.cutoff) &&
    typeof mark.cutoff === 'string');

const isPlace = ({ since, start, step, page }) =>
  isMark(since) &&
  isMark(start) &&
  Number.isInteger(step) &&
  step in stepsOf({ since }) &&
  typeof (page ?? '') === 'string';

// A mark from the future means that the database was replaced by hand.
const isOfAnotherHistory = (mark, present) =>
  mark?.restore !== present.restore || mark?.horizon > present.horizon;

export async function readFeed(db, user, { cursor }) {
  const present = {
    horizon: await horizonOf(db),
    cutoff: fromNow(-KEPT_MS),
    restore: await lastRestore(db),
  };
  const asked = cursor && placeIn(cursor, isPlace);
  const reset =
    !asked || isOfAnotherHistory(asked.start ?? asked.since, present);
  const place = reset ? { step: 0 } : asked;
  place.start ??= present;

  const steps = stepsOf(place);
  const named = [];
  while (place.step < steps.length && named.length < PAGE_SIZE) {
    const { query, by } = steps[place.step](db, place);
    const { items, nextCursor } = await pageOf(
      query,
      { limit: PAGE_SIZE - named.length, cursor: place.page },
      { by, direction: 'asc', present: rows => rows },
    );
    named.push(...items);
    place.page = nextCursor;
    place.step += nextCursor ? 0 : 1;
  }

  const more = place.step < steps.length;
  return {
    reset,
    more,
    cursor: cursorFor(more ? place : { since: place.start, step: 0 }),
    ...(await feedRecords(db, named, place.start.cutoff)),
  };
}
