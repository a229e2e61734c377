import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../../db/open.js';
import { createReceipt, receive } from './builders.js';
import { emptyStorage, POSTGRES_URL } from './database.js';
import { bill, pay } from './invoices.js';
import { attach } from './pictures.js';
import { registered } from './trackings.js';
import { ok, warehouseFor } from './warehouse.js';

export const quiet = { report: () => {} };

// These commands are for SQLite, so once is enough.
export const sqliteTest = (name, run) =>
  test(name, { skip: Boolean(POSTGRES_URL) }, run);

export async function busyWarehouse(t) {
  const warehouse = await warehouseFor(t, { inMemory: false });
  const { admin, addAgent, runJobs, settings } = warehouse;
  const agent = await addAgent();
  const { id } = await registered(admin, '1Z999AA10123456784');
  const receipt = await createReceipt(admin, {
    agentId: agent.id,
    trackingIds: [id],
  });
  await receive(admin, receipt, { emailAgent: true });
  const page = await ok(attach(agent, receipt));
  await ok(pay(admin, await bill(admin, agent, 150), 50));
  await runJobs();

  const { dataDir: spare, remove } = await emptyStorage();
  t.after(remove);
  const [archive, copy] = ['backup.tar.gz', 'copy'].map(name =>
    path.join(spare, name),
  );
  return {
    warehouse,
    admin,
    receipt,
    page,
    dataDir: settings.dataDir,
    spare,
    archive,
    copy,
  };
}

// Every row of every table, and every byte of every picture, but for the
// note that a restore leaves.
export async function contentsOf(dataDir) {
  const database = new Database(sqliteFileIn(dataDir));
  const tables = database
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  const contents = Object.fromEntries(
    tables.map(table => [
      table,
      database.prepare(`select * from "${table}"`).all(),
    ]),
  );
  database.close();
  contents.counters = contents.counters.filter(
    row => row.name !== 'restoredAt',
  );
  for (const name of await fs.readdir(dataDir, { recursive: true })) {
    if (/^files.*\.jpg$/.test(name)) {
      contents[name] = await fs.readFile(path.join(dataDir, name));
    }
  }
  return contents;
}
