import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { holds } from './holds.js';

// A shorter text has no trigram to look up.
const TRIGRAM = 3;
// Numbers start alike and differ at the end, and each trigram asked for costs a walk through its rows.
const MOST_TRIGRAMS = 3;

// What the index is asked for `text`: its last few trigrams, each quoted against FTS5's query language.
export function trigramQuery(db, text) {
  const tail = [...text].slice(-MOST_TRIGRAMS * TRIGRAM);
  if (isPostgres(db)) {
    return `%${tail.join('').replace(/[\\%_]/g, '\\$&')}%`;
  }
  const trigrams = [];
  for (let end = tail.length; end > 0; end -= TRIGRAM) {
    const start = Math.max(0, end - TRIGRAM);
    trigrams.push(tail.slice(start, start + TRIGRAM).join(''));
  }
  return trigrams
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

/*
 * The `seq` of the newest rows whose column holds `text`. The names are as in the database, and the
 * values may be slots of a precompiled query.
 */
export function newestContaining(db, table, column, { text, trigrams, limit }) {
  const source = sql.table(table);
  if (isPostgres(db)) {
    return sql`(select seq from ${source} where ${sql.ref(column)} like ${trigrams}
      and ${holds(db, column, text)} order by seq desc limit ${limit})`;
  }
  // Only the index's own rowid sorts without reading every match.
  const index = sql.table(`${table}_${column}_trigrams`);
  return sql`(select seq from ${index} cross join ${source} on seq = ${index}.rowid
    where ${index} match ${trigrams} and ${holds(db, `${table}.${column}`, text)}
    order by ${index}.rowid desc limit ${limit})`;
}

// With more matches than this, a page fills sooner by reading the newest rows.
export const FEW = 1500;

// Every `seq` of a subquery that is limited to FEW, or null if it reached the limit.
export async function ifFew(db, subquery) {
  const { rows } =
    await sql`select count(*) as count, string_agg(cast(seq as text), ',') as seqs
    from ${subquery} as found`.execute(db);
  const [{ count, seqs }] = rows;
  return count < FEW ? JSON.parse(`[${seqs ?? ''}]`) : null;
}

// The `seq` of every row whose column holds `text`, or null if the index is no help.
export async function fewContaining(db, table, column, text) {
  if ([...text].length < TRIGRAM) {
    return null;
  }
  const trigrams = trigramQuery(db, text);
  return ifFew(
    db,
    newestContaining(db, table, column, { text, trigrams, limit: FEW }),
  );
}
