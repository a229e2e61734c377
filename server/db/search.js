import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';
import { among } from './lists.js';
import { paced } from './pace.js';
import { candidatesIn, hasTrigram, trigramQuery } from './trigrams.js';

// Up to this many, an agent's own rows are read sooner than the whole warehouse's matches.
export const MOST_READ_IN_TURN = 8000;
const STRETCH = 4000;
// With this many matches, reading newest first soon fills a page.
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

async function stretchesOf(db, table) {
  const { newest } = await db
    .selectFrom(table)
    .select(eb => eb.fn.max('seq').as('newest'))
    .executeTakeFirst();
  const length = Math.ceil(newest / STRETCH);
  return Array.from({ length }, (_, index) => newest - index * STRETCH);
}

// No index knows one or two characters. Looking for a rare pair means reading
// every row, so that is done a stretch at a time, between other requests.
async function byReading(db, table, query) {
  const seq = `${table}.seq`;
  const found = [];
  for await (const top of paced(await stretchesOf(db, table))) {
    const matches = await query
      .select(seq)
      .where(seq, '<=', top)
      .where(seq, '>', top - STRETCH)
      .limit(PLENTY)
      .execute();
    found.push(...matches.map(match => match.seq));
    if (found.length >= PLENTY) {
      return query;
    }
  }
  return query.where(among(db, seq, found, 'bigint'));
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
  const beyondShort = rows
    .select(seq)
    .orderBy(seq, 'desc')
    .limit(1)
    .offset(MOST_READ_IN_TURN - 1);
  const query = rows.where(meetsAny(db, table, ways));
  const isShortList = ofOneAgent && !(await beyondShort.executeTakeFirst());

  if (ways.length === 0 || isShortList) {
    return { query, by: seq };
  }
  if (ways.some(way => indexable(way).length === 0)) {
    return { query: await byReading(db, table, query), by: seq };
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
