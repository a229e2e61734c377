import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';

// A shorter text has no trigram to look up.
const TRIGRAM = 3;
// Numbers start alike and differ at the end, and each trigram asked for costs a walk through its
// rows. So only those are asked for that start this far from the end.
const TRIGRAM_STARTS = [3, 4, 5, 9];

export const hasTrigram = text => [...text].length >= TRIGRAM;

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

// On SQLite: the `seq` of the rows that have these trigrams. Only this `seq` sorts without reading every match.
export function candidatesIn(table, trigrams) {
  const index = sql.table(`${table}Trigrams`);
  return sql`(select rowid as seq from ${index} where ${index} match ${trigrams})`;
}

// The `seq` of the newest rows whose column holds `text`. The values may be slots of a precompiled query.
export function newestContaining(db, table, column, { text, trigrams, limit }) {
  const source = sql.table(table);
  if (isPostgres(db)) {
    return sql`(select seq from ${source} where ${sql.ref(column)} like ${trigrams}
      and ${holds(db, column, text)} order by seq desc limit ${limit})`;
  }
  return sql`(select candidate.seq from ${candidatesIn(table, trigrams)} as candidate
    cross join ${source} using (seq) where ${holds(db, column, text)}
    order by candidate.seq desc limit ${limit})`;
}
