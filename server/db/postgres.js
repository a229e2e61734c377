import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

// A lost connection also fails the query that meets it, which is where it is
// reported. Unheard, the event would end the process.
const ignore = () => {};

export function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  // Counts and sums of cents come as strings otherwise.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
