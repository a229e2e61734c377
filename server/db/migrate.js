import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { OperatorError } from '../operator-error.js';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter(file =>
    /^\d+-.*\.js$/.test(file),
  );
  const migrations = files.map(async file => [
    file.replace(/\.js$/, ''),
    await import(new URL(file, FOLDER)),
  ]);
  return Object.fromEntries(await Promise.all(migrations));
}

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError(
      'This database was written by a newer Cargo Tracker. Upgrade the server to open it.',
    );
  }
  if (error) {
    throw error;
  }
}
