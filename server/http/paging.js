import { sql } from 'kysely';
import { cursorFor, placeIn } from './cursors.js';

// Any other column that a list is ordered by holds text.
const COUNTERS = ['seq', 'revision'];

const fieldOf = column => column.split('.').at(-1);

const fitsColumns = columns => values =>
  values.length === columns.length &&
  values.every((value, at) =>
    COUNTERS.includes(fieldOf(columns[at]))
      ? Number.isSafeInteger(value)
      : typeof value === 'string' && !value.includes('\0'),
  );

// One page by keyset, so that the last page costs what the first does.
// `by` must be selected by the query, and unique as a whole. `present` turns
// the page's rows into its items, all at once.
export async function pageOf(
  query,
  { limit, cursor },
  { by, direction = 'desc', present },
) {
  let ordered = by.reduce(
    (sorted, column) => sorted.orderBy(column, direction),
    query,
  );
  if (cursor) {
    ordered = ordered.where(
      sql`(${sql.join(by.map(column => sql.ref(column)))})`,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(placeIn(cursor, fitsColumns(by)))})`,
    );
  }
  const found = await ordered.limit(limit + 1).execute();
  const rows = found.slice(0, limit);
  const nextCursor =
    found.length > limit
      ? cursorFor(by.map(column => rows.at(-1)[fieldOf(column)]))
      : null;
  return { items: await present(rows), nextCursor };
}

// For `.$call()`: an equality test for each filter that was given.
export const whereGiven = filters => query =>
  Object.entries(filters).reduce(
    (narrowed, [column, value]) =>
      value == null ? narrowed : narrowed.where(column, '=', value),
    query,
  );

// For `.$call()`: a filter such as "Open,Closed", if it was given.
export const whereAnyOf = (column, filter) => query =>
  filter ? query.where(column, 'in', filter.split(',')) : query;
