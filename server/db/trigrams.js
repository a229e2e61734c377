import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';

// A shorter text has no trigram to look up.
const TRIGRAM = 3;
// Numbers start alike and differ at the end, and each trigram asked for costs a walk through its
// rows. So only those are asked for that start this far from the end.
const TRIGRAM_STARTS = [3, 4, 5, 9];

export const hasTrigram = text => [...text].length >= TRIGRAM;

const AWAY_FROM_LETTERS = /(?<![^\d ])[\d ](?![^\d ])/g;

/*
 * The letters of a text and their neighbours, spread out so that one or two of
 * them make a trigram: "1Z99" gives "x1xZx9x". Digits alone need no index, as
 * any two are in every few numbers. PostgreSQL would skip a separator that is no letter.
 */
export const lettersOf = text =>
  ['', ...text.replace(AWAY_FROM_LETTERS, ''), ''].join('x');

// What the index is asked for `text`, quoted against LIKE or against FTS5's query language.
export function trigramQuery(db, text) {
  const tail = [...text].slice(-TRIGRAM_STARTS.at(-1));
  if (isPostgres(db)) {
    return `%${tail.join('').replace(/[\\%_]/g, '\\$&')}%`;
  }
  return TRIGRAM_STARTS.filter(start => start <= tail.length)
    .map(start => tail.slice(-start).slice(0, TRIGRAM).join(''))
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

// On SQLite. Only this `seq` sorts without reading every match.
function matching(table, trigrams) {
  const index = sql.table(`${table}Trigrams`);
  return sql`(select rowid as seq from ${index} where ${index} match ${trigrams})`;
}

// Below, each of the `ways` lists `[column, text]`, and every text has a trigram.

// On PostgreSQL: the condition that its indexes answer.
export function likeAny(db, table, ways) {
  const like = ([column, text]) =>
    sql`${sql.ref(`${table}.${column}`)} like ${trigramQuery(db, text)}`;
  const ofWay = way => sql.join(way.map(like), sql` and `);
  return sql`(${sql.join(ways.map(ofWay), sql` or `)})`;
}

// A table of the `seq` of the rows that may meet any of the ways.
export function candidatesFor(db, table, ways, agentId) {
  if (isPostgres(db)) {
    // The sum keeps the planner from reading the table backwards in hope of a full page.
    return sql`(select seq + 0 as seq from ${sql.table(table)}
      where ${likeAny(db, table, ways)} order by 1 desc)`;
  }
  const ofWay = way =>
    `(${way.map(([, text]) => trigramQuery(db, text)).join(' ')})`;
  const anyWay = [...new Set(ways.map(ofWay))].join(' OR ');
  // The index of receipts also holds the end of their agent's id.
  const owner = agentId && trigramQuery(db, agentId.slice(-TRIGRAM));
  return matching(table, owner ? `(${anyWay}) AND ${owner}` : anyWay);
}

// The `seq` of the newest rows whose column holds `text`. The values may be slots of a precompiled query.
export function newestContaining(db, table, column, { text, trigrams, limit }) {
  const source = sql.table(table);
  if (isPostgres(db)) {
    return sql`(select seq from ${source} where ${sql.ref(column)} like ${trigrams}
      and ${holds(db, column, text)} order by seq desc limit ${limit})`;
  }
  return sql`(select candidate.seq from ${matching(table, trigrams)} as candidate
    cross join ${source} using (seq) where ${holds(db, column, text)}
    order by candidate.seq desc limit ${limit})`;
}
