import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slot = name => sql.val(new Slot(name));

// For `.values()` or `.set()`: each column, from the value of the same name.
export const slotsFor = columns =>
  Object.fromEntries(columns.map(column => [column, slot(column)]));

// For queries on hot paths, where building the SQL costs more than running it.
// `build(db, slot)` runs once; the result is `(db, values) => rows`.
export function precompiled(build) {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect)) {
      byDialect.set(dialect, build(db, slot).compile(db));
    }
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter,
    );
    return db.getExecutor().adapter.runPrecompiled(db, query, parameters);
  };
}
