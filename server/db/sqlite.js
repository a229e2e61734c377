import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { inWorker } from '../workers.js';
import { paced } from './pace.js';
import { Connection } from './sqlite-connection.js';

// SQLite commits to a log, and copies it into the file during a later commit, while
// every request waits. A worker does that sooner, so little or nothing is left to copy.
const CHECKPOINT_AT_PAGES = { worker: 500, own: 10_000 };
const CHECKPOINT = new URL('./checkpoint.js', import.meta.url);

class Driver extends SqliteDriver {
  #database;
  #checkpoint = null;

  constructor(database) {
    super({ database });
    this.#database = database;
  }

  // A deferred transaction that starts writing fails at once if another process
  // wrote first. An immediate one waits its turn.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(connection) {
    await super.commitTransaction(connection);
    // The log is as safe as the file, so a copy that fails loses nothing.
    this.#checkpoint ??= this.#checkpointIfDue()
      .catch(() => {})
      .finally(() => (this.#checkpoint = null));
  }

  async #checkpointIfDue() {
    const [{ log, checkpointed }] = this.#database.rowsOf(
      'pragma wal_checkpoint(noop)',
      [],
    );
    if (log - checkpointed >= CHECKPOINT_AT_PAGES.worker) {
      await inWorker(CHECKPOINT, 'checkpoint', this.#database.name);
    }
  }

  async destroy() {
    await this.#checkpoint;
    await super.destroy();
  }
}

class Adapter extends SqliteAdapter {
  #writer;

  constructor(writer) {
    super();
    this.#writer = writer;
  }

  // Lets a migration that is interrupted roll back whole.
  get supportsTransactionalDdl() {
    return true;
  }

  // Skips Kysely's queue for the connection when there is nothing to wait for.
  // While another's transaction is open, a select reads what is committed.
  runPrecompiled(db, compiled, parameters) {
    const writer = this.#writer;
    if (db.isTransaction === writer.inTransaction) {
      return paced(writer.rowsOf(compiled.sql, parameters));
    }
    const isSelect = compiled.query.kind === 'SelectQueryNode';
    if (isSelect && !db.isTransaction && !writer.memory) {
      return writer.reader.rowsOf(compiled.sql, parameters);
    }
    return db
      .executeQuery({ ...compiled, parameters })
      .then(({ rows }) => rows);
  }
}

export function sqliteDialect(file) {
  const database = new Connection(file);
  database.pragma('journal_mode = WAL');
  // Not stored in the file: a reopened WAL database falls back to NORMAL.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_AT_PAGES.own}`);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new Adapter(database),
  });
}
