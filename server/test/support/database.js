import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.DATABASE_URL;

export async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// An empty data folder, and under `npm run test:postgres` an empty database.
export async function emptyStorage({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cargo-tracker-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!postgres) {
    return { dataDir, remove: removeFolder };
  }

  const name = `cargo_test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await onPostgres(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
