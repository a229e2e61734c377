import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

// A shorter text has no trigram to look up.
const TRIGRAM = 3;

// The condition that `column` holds the text, where % and _ are plain characters.
const likeAnywhere = (column, text) =>
  sql`${sql.ref(column)} like '%' || replace(replace(replace(${text}, '!', '!!'), '%', '!%'), '_', '!_') || '%' escape '!'`;

/*
 * The `seq` of the newest rows whose column holds `text`, by its trigram index. The names are as
 * in the database; `text` and `limit` may be slots of a precompiled query.
 */
export function newestContaining(db, table, column, text, limit) {
  if (isPostgres(db)) {
    return sql`(select seq from ${sql.table(table)} where ${likeAnywhere(column, text)}
      order by seq desc limit ${limit})`;
  }
  // Quoted, or FTS5 would read the text as a query. Only its own rowid sorts without reading every match.
  return sql`(select rowid as seq from ${sql.table(`${table}_trigrams`)}
    where ${sql.ref(column)} match '"' || replace(${text}, '"', '""') || '"'
    order by rowid desc limit ${limit})`;
}

// With more matches than this, a page fills sooner by reading the newest rows.
export const FEW = 500;

// The `seq` of every row whose column holds `text`, or null if the index is no help.
export async function fewContaining(db, table, column, text) {
  if ([...text].length < TRIGRAM) {
    return null;
  }
  const found = newestContaining(db, table, column, text, FEW);
  const { rows } = await sql`select seq from ${found} as found`.execute(db);
  return rows.length < FEW ? rows.map(row => row.seq) : null;
}
