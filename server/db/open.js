import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { CamelCasePlugin, Kysely } from 'kysely';
import { OperatorError } from '../operator-error.js';
import { migrate } from './migrate.js';
import { pacingPlugin } from './pace.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFileIn = dataDir => path.join(dataDir, 'warehouse.sqlite');

// Opens PostgreSQL if there is a `databaseUrl`, otherwise SQLite, and brings
// its tables up to date.
export async function openDatabase({ databaseUrl, dataDir, inMemory }) {
  await claimDataFolder(dataDir);
  const file = inMemory ? ':memory:' : sqliteFileIn(dataDir);
  let db;
  try {
    db = new Kysely({
      dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(file),
      plugins: [
        new CamelCasePlugin({ maintainNestedObjectKeys: true }),
        ...(databaseUrl ? [] : [pacingPlugin]),
      ],
    });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) {
      throw error;
    }
    const place = databaseUrl ? 'the database in DATABASE_URL' : file;
    throw new OperatorError(
      `Cannot open ${place}: ${error.message || error.code}.`,
      { cause: error },
    );
  }
}

export async function claimDataFolder(dataDir) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${error.code}). Choose another with --data.`,
    );
  }
}
