import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { until } from './support/command.js';
import { onPostgres, POSTGRES_URL } from './support/database.js';
import { refused, warehouseFor } from './support/warehouse.js';

test('a reopened SQLite database is still fully durable', async t => {
  const warehouse = await warehouseFor(t, { inMemory: false, postgres: false });
  await warehouse.restart();
  const { rows } = await sql`
    select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys
  `.execute(warehouse.db);
  assert.deepEqual(rows, [
    { journalMode: 'wal', synchronous: 2, foreignKeys: 1 },
  ]);
});

test('an older server refuses a newer database', async t => {
  const { db, settings } = await warehouseFor(t, { inMemory: false });
  await db
    .insertInto('kyselyMigration')
    .values({ name: '999-future', timestamp: '2999-01-01' })
    .execute();
  await assert.rejects(
    openDatabase(settings),
    /written by a newer Cargo Tracker/,
  );
});

test(
  'while PostgreSQL is away the server answers 503, then recovers',
  { skip: !POSTGRES_URL && 'needs PostgreSQL' },
  async t => {
    const { admin, nobody, settings } = await warehouseFor(t, {
      logLevel: 'silent',
    });
    const name = new URL(settings.databaseUrl).pathname.slice(1);
    await onPostgres(`alter database ${name} allow_connections false`);
    await onPostgres(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
    );
    await refused(admin.get('/receipts'), 503);
    await refused(
      nobody.post('/auth/refresh', { refreshToken: admin.refreshToken }),
      503,
    );
    await refused(nobody.get('/health'), 503);

    await onPostgres(`alter database ${name} allow_connections true`);
    await until(async () => (await admin.get('/receipts')).status === 200);
  },
);
