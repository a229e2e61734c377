import Database from 'better-sqlite3';

/** For a worker. Copies SQLite's log into its file, and holds up no reader or writer. */
export function checkpoint(file) {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.pragma('wal_checkpoint(passive)');
  } finally {
    database.close();
  }
}
