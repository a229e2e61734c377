import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';
import { candidatesIn, hasTrigram, trigramQuery } from './trigrams.js';

// Up to this many, an agent's own rows are read sooner than the whole warehouse's matches.
export const MOST_READ_IN_TURN = 8000;
// No index knows one or two characters, so a long list is searched only this far back for them.
export const SHORT_TEXT_REACH = 2000;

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

// PostgreSQL takes its trigram indexes for LIKE, when they are the quicker way.
const likeAny = (db, table, ways) => eb =>
  eb.or(
    ways.map(way =>
      eb.and(
        indexable(way).map(([column, text]) =>
          eb(`${table}.${column}`, 'like', trigramQuery(db, text)),
        ),
      ),
    ),
  );

const indexable = way =>
  Object.entries(way).filter(([, text]) => hasTrigram(text));

function trigramsOfAny(db, ways) {
  const ofWay = way =>
    indexable(way)
      .map(([, text]) => trigramQuery(db, text))
      .join(' ');
  return [...new Set(ways.map(way => `(${ofWay(way)})`))].join(' OR ');
}

/*
 * Narrows `rows`, a query on `table`, to those that meet any of `ways`, if given. A way
 * names columns and the text that each must hold. `ofOneAgent` says that the
 * rows may be few. Answers the query, and the `seq` column to order it `by`.
 */
export async function search(db, table, rows, { ways, ofOneAgent }) {
  const seq = `${table}.seq`;
  if (!ways) {
    return { query: rows, by: seq };
  }
  const newest = place =>
    rows
      .select(seq)
      .orderBy(seq, 'desc')
      .limit(1)
      .offset(place - 1);
  const query = rows.where(meetsAny(db, table, ways));
  const isShortList =
    ofOneAgent && !(await newest(MOST_READ_IN_TURN).executeTakeFirst());

  if (ways.length === 0 || isShortList) {
    return { query, by: seq };
  }
  if (ways.some(way => indexable(way).length === 0)) {
    const reach = sql`coalesce(${newest(SHORT_TEXT_REACH)}, 0)`;
    return { query: query.where(seq, '>=', reach), by: seq };
  }
  if (isPostgres(db)) {
    return { query: query.where(likeAny(db, table, ways)), by: seq };
  }
  const candidates = candidatesIn(table, trigramsOfAny(db, ways));
  return {
    // The plus keeps SQLite from asking the index about each row in turn.
    query: query.innerJoin(candidates.as('candidate'), join =>
      join.onRef(seq, '=', sql`+candidate.seq`),
    ),
    by: 'candidate.seq',
  };
}
