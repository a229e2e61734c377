import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

// The condition that a column holds `text`, as it stands and in the same case.
// On SQLite this is faster than LIKE.
export const holds = (db, column, text) =>
  isPostgres(db)
    ? sql`strpos(${sql.ref(column)}, ${text}) > 0`
    : sql`instr(${sql.ref(column)}, ${text}) > 0`;
