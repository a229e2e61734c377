import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

// A JSON array as a table with the column `value`. One parameter carries any
// number of values, so the statement stays the same and can be precompiled.
export const listed = (db, json, type = 'text') =>
  isPostgres(db)
    ? sql`(select value::${sql.raw(type)} from json_array_elements_text(${json}::json))`
    : sql`(select value from json_each(${json}))`;

// For `.where()`: the column is one of `values`, which may be none or thousands.
export const among = (db, column, values, type) => eb =>
  eb(column, 'in', listed(db, JSON.stringify(values), type));
