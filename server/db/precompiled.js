import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slot = name => sql.val(new Slot(name));

// For queries on hot paths, where building the SQL costs more than running it.
// `build(db, slot)` runs once; the result is `(db, values) => rows`.
export function precompiled(build) {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect)) {
      byDialect.set(dialect, build(db, slot).compile());
    }
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
