import { hash } from 'node:crypto';
import { PostgresAdapter, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

// A lost connection also fails the query that meets it, which is where it is
// reported. Unheard, the event would end the process.
const ignore = () => {};

// PostgreSQL plans a statement once for each connection if it has a name, and
// planning a lookup takes far longer than running it.
const statementNames = new Map();

class NamingClient extends pg.Client {
  query(text, values, ...rest) {
    const name = statementNames.get(text);
    return super.query(name ? { name, text } : text, values, ...rest);
  }
}

class Adapter extends PostgresAdapter {
  async runPrecompiled(db, compiled, parameters) {
    if (!statementNames.has(compiled.sql)) {
      statementNames.set(compiled.sql, hash('sha1', compiled.sql));
    }
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  }
}

export function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  // Counts and sums of cents come as strings otherwise.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    Client: NamingClient,
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return Object.assign(new PostgresDialect({ pool }), {
    createAdapter: () => new Adapter(),
  });
}
