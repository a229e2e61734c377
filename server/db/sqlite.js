import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { Connection } from './sqlite-connection.js';

// A deferred transaction that starts writing fails at once if another process
// wrote first. An immediate one waits its turn.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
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
      return writer.rowsOf(compiled.sql, parameters);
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
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new Adapter(database),
  });
}
