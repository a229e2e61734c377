import { sql } from 'kysely';

// A substring test in which % and _ are plain characters. PostgreSQL minds
// case here and SQLite does not, so give the text in the column's own case.
export const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
