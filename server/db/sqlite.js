import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';

const BUSY_TIMEOUT_MS = 5000;
const CACHED_STATEMENTS = 500;

class CachingDatabase extends Database {
  #statements = new Map();

  prepare(text) {
    let statement = this.#statements.get(text);
    if (!statement) {
      if (this.#statements.size >= CACHED_STATEMENTS) {
        this.#statements.clear();
      }
      statement = super.prepare(text);
      this.#statements.set(text, statement);
    }
    return statement;
  }
}

// A deferred transaction that starts writing fails at once if another process
// wrote first. An immediate one waits its turn.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// Lets a migration that is interrupted roll back whole.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const database = new CachingDatabase(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // Not stored in the file: a reopened WAL database falls back to NORMAL.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
