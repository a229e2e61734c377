import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';
import { candidatesFor, hasTrigram, lettersOf, likeAny } from './trigrams.js';

// Up to this many rows are read sooner than the whole warehouse's matches.
export const MOST_READ_IN_TURN = 3000;
// With this many matches among the newest of them, reading on fills a page.
const PLENTY = 60;

const meetsAny = (db, table, ways) => eb =>
  eb.or(
    ways.map(way =>
      eb.and(
        Object.entries(way).map(([column, text]) =>
          holds(db, `${table}.${column}`, text),
        ),
      ),
    ),
  );

// What a trigram index can be asked about a way.
const indexedPartOf = way =>
  Object.entries(way)
    .map(([column, text]) =>
      column === 'searchText' && !hasTrigram(text)
        ? ['letters', lettersOf(text)]
        : [column, text],
    )
    .filter(([, text]) => hasTrigram(text));

// The `seq` of the row that is this far from the newest, if there are so many.
async function seqAt(place, rows, seq) {
  const row = await rows
    .select(seq)
    .orderBy(seq, 'desc')
    .limit(1)
    .offset(place - 1)
    .executeTakeFirst();
  return row?.seq;
}

const namesStartOfNumber = ({ number }) => /^\D/.test(number ?? '');

/*
 * PostgreSQL's index gives every match at once, so common ones are found sooner by reading
 * newest first. Its planner chooses well between the two, but it takes matches to be spread
 * evenly, and numbers that start alike are neighbours. Answers null if the index is better.
 */
async function leftToPlanner(db, table, { rows, matches, ways, indexed }) {
  if (!ways.some(namesStartOfNumber)) {
    return matches.where(likeAny(db, table, indexed));
  }
  const seq = `${table}.seq`;
  const since = (await seqAt(MOST_READ_IN_TURN, rows, seq)) ?? 0;
  const plenty = await seqAt(PLENTY, matches.where(seq, '>', since), seq);
  return plenty ? matches : null;
}

/*
 * Narrows `rows`, a query on `table`, to those that meet any of `ways`, if given. A way
 * names columns and the text that each must hold. `mayBeFew` says that a filter can have
 * left few rows, and `agentId` that they are one agent's receipts. Answers the query,
 * and the `seq` column to order it `by`.
 */
export async function search(db, table, rows, { ways, mayBeFew, agentId }) {
  const seq = `${table}.seq`;
  if (!ways) {
    return { query: rows, by: seq };
  }
  const matches = rows.where(meetsAny(db, table, ways));
  const indexed = ways.map(indexedPartOf);
  const hasIndex = ways.length > 0 && indexed.every(parts => parts.length > 0);
  if (!hasIndex || (mayBeFew && !(await seqAt(MOST_READ_IN_TURN, rows, seq)))) {
    return { query: matches, by: seq };
  }
  const planned =
    isPostgres(db) &&
    (await leftToPlanner(db, table, { rows, matches, ways, indexed }));
  if (planned) {
    return { query: planned, by: seq };
  }
  const candidates = candidatesFor(db, table, indexed, agentId);
  return {
    // The plus keeps SQLite from asking the index about each row in turn.
    query: matches.innerJoin(candidates.as('candidate'), join =>
      join.onRef(seq, '=', sql`+candidate.seq`),
    ),
    by: 'candidate.seq',
  };
}
