import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { writeArchive } from '../backup/archive.js';
import { createBackup } from '../backup/create.js';
import { restoreBackup } from '../backup/restore.js';
import { isSample, markAsSample } from '../data-folder.js';
import { sqliteFileIn } from '../db/open.js';
import { filesOf } from '../resources/attachments/files.js';
import { createReceipt, receive } from './support/builders.js';
import {
  assertFails,
  runCommand,
  spawnCommand,
  until,
} from './support/command.js';
import { emptyStorage, POSTGRES_URL } from './support/database.js';
import { bill, pay } from './support/invoices.js';
import { attach, storedFiles } from './support/pictures.js';
import { registered } from './support/trackings.js';
import { ok, warehouseFor } from './support/warehouse.js';

const quiet = { report: () => {} };

// These commands are for SQLite, so once is enough.
const sqliteTest = (name, run) =>
  test(name, { skip: Boolean(POSTGRES_URL) }, run);

async function busyWarehouse(t) {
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

// Every row of every table, and every byte of every picture.
async function contentsOf(dataDir) {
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
  for (const name of await fs.readdir(dataDir, { recursive: true })) {
    if (/^files.*\.jpg$/.test(name)) {
      contents[name] = await fs.readFile(path.join(dataDir, name));
    }
  }
  return contents;
}

sqliteTest(
  'a restored warehouse equals the one that was backed up while open',
  async t => {
    const { warehouse, admin, page, dataDir, archive, copy } =
      await busyWarehouse(t);
    const saved = await runCommand(['backup', archive, '--data', dataDir]);
    assert.match(saved.stdout, /and 2 pictures/, saved.stderr);
    assert.match(saved.stderr, /Packing pictures: 100%/);
    assert.equal((await fs.stat(archive)).mode & 0o077, 0);

    const restored = await runCommand(['restore', archive, '--data', copy]);
    assert.equal(restored.code, 0, restored.stderr);
    assert.deepEqual(await contentsOf(copy), await contentsOf(dataDir));
    assert.equal((await storedFiles({ dataDir: copy })).length, 4);

    await warehouse.restart({ dataDir: copy });
    await ok(admin.get(`/attachments/${page.id}/file`));
    assert.equal((await createReceipt(admin)).number, 'WR1002');
  },
);

sqliteTest(
  'a backup is one moment, whatever is written and deleted meanwhile',
  async t => {
    const { warehouse, admin, receipt, dataDir, archive, copy } =
      await busyWarehouse(t);
    const pages = [];
    while (pages.length < 5) {
      pages.push(await ok(attach(admin, receipt)));
    }
    // The pages are replaced oldest first, so any one moment has five or six in a row.
    let running = true;
    const replacing = (async () => {
      while (running) {
        pages.push(await ok(attach(admin, receipt)));
        await ok(admin.delete(`/attachments/${pages.at(-6).id}`));
      }
    })();
    const saved = await runCommand(['backup', archive, '--data', dataDir]);
    running = false;
    await replacing;
    assert.equal(saved.code, 0, saved.stderr);
    assert.doesNotMatch(saved.stderr, /Warning/);

    const { pictures, lost } = await restoreBackup(archive, copy, quiet);
    assert.deepEqual(lost, []);
    assert.equal((await storedFiles({ dataDir: copy })).length, pictures * 2);
    await warehouse.restart({ dataDir: copy });
    const { attachments } = await ok(admin.get(`/receipts/${receipt.id}`));
    const ids = pages.map(({ id }) => id);
    const kept = attachments.slice(1).map(({ id }) => id);
    assert.ok([5, 6].includes(kept.length));
    assert.deepEqual(
      kept,
      ids.slice(ids.indexOf(kept[0])).slice(0, kept.length),
    );
  },
);

sqliteTest(
  'a picture that the disk has lost is named, and the rest is saved',
  async t => {
    const { warehouse, admin, page, dataDir, archive, copy } =
      await busyWarehouse(t);
    const { fileKey } = await ok(admin.get(`/attachments/${page.id}`));
    await fs.rm(filesOf(warehouse.app).pathOf(fileKey));
    const { stderr } = await runCommand(['backup', archive, '--data', dataDir]);
    assert.match(
      stderr,
      new RegExp(`1 of 2 pictures were missing.*${fileKey}`),
    );
    assert.deepEqual((await restoreBackup(archive, copy, quiet)).lost, [
      fileKey,
    ]);
  },
);

sqliteTest(
  'restore replaces a warehouse only when told to, and never one in use',
  async t => {
    const { admin, dataDir, archive, copy } = await busyWarehouse(t);
    await createBackup(dataDir, archive, quiet.report);
    await restoreBackup(archive, copy, quiet);
    await markAsSample(copy);
    const old = await contentsOf(copy);
    await createReceipt(admin);
    await createBackup(dataDir, archive, quiet.report);

    await Promise.all([
      assertFails(
        runCommand(['restore', archive, '--data', dataDir, '--force']),
        /is in use/,
      ),
      assert.rejects(restoreBackup(archive, copy, quiet), /add --force/),
    ]);
    const { replacedIn } = await restoreBackup(archive, copy, {
      ...quiet,
      force: true,
    });
    assert.deepEqual(await contentsOf(copy), await contentsOf(dataDir));
    assert.deepEqual(await contentsOf(replacedIn), old);
    assert.equal(isSample(copy), false);

    await createBackup(replacedIn, archive, quiet.report);
    await fs.writeFile(sqliteFileIn(copy), 'no longer a database'.repeat(99));
    await restoreBackup(archive, copy, { ...quiet, force: true });
    assert.deepEqual(await contentsOf(copy), old);
    assert.equal(isSample(copy), true);
  },
);

sqliteTest('a damaged, foreign or newer archive changes nothing', async t => {
  const { warehouse, dataDir, spare, archive, copy } = await busyWarehouse(t);
  await createBackup(dataDir, archive, quiet.report);
  await restoreBackup(archive, copy, quiet);
  const before = await contentsOf(copy);
  const whole = await fs.readFile(archive);
  const bad = path.join(spare, 'bad');
  const holding = bytes => () => fs.writeFile(bad, bytes);
  const flipped = at =>
    holding(whole.map((byte, place) => (place === at ? ~byte : byte)));
  const packing = (name, manifest) => () =>
    writeArchive(bad, manifest, add => add(name, 4, [Buffer.from('text')]));
  async function fromNewerRelease() {
    const migration = { name: '999-later', timestamp: '2999-01-01' };
    await warehouse.db
      .insertInto('kyselyMigration')
      .values(migration)
      .execute();
    await createBackup(dataDir, bad, quiet.report);
  }

  for (const [make, reason] of [
    [holding(''), /not a Cargo Tracker backup/],
    [holding('a letter'), /not a Cargo Tracker backup/],
    [holding(gzipSync('a letter')), /not a Cargo Tracker backup/],
    [holding(whole.subarray(0, whole.length >> 1)), /damaged/],
    [holding(whole.subarray(0, -4)), /damaged/],
    [flipped(whole.length >> 1), /damaged/],
    [flipped(whole.length - 6), /damaged/],
    [packing('../stray.txt'), /no part of a warehouse/],
    [packing('warehouse.sqlite'), /damaged/],
    [packing('warehouse.sqlite', { format: 2 }), /newer Cargo Tracker/],
    [fromNewerRelease, /newer Cargo Tracker/],
  ]) {
    await make();
    await assert.rejects(
      restoreBackup(bad, copy, { ...quiet, force: true }),
      reason,
    );
    assert.deepEqual(await fs.readdir(copy), ['files', 'warehouse.sqlite']);
  }
  assert.deepEqual(await contentsOf(copy), before);
});

sqliteTest(
  'an interrupted backup leaves the earlier one as it was',
  async t => {
    const { warehouse, admin, page, dataDir, spare, archive } =
      await busyWarehouse(t);
    await createBackup(dataDir, archive, quiet.report);
    const earlier = await fs.readFile(archive);
    const { fileKey } = await ok(admin.get(`/attachments/${page.id}`));
    const picture = filesOf(warehouse.app).pathOf(fileKey);
    // A pipe that nobody writes to holds the backup halfway.
    await fs.rm(picture);
    execFileSync('mkfifo', [picture]);

    const child = spawnCommand(['backup', archive, '--data', dataDir]);
    await until(async () => (await fs.readdir(spare)).length > 1);
    child.kill('SIGKILL');
    await once(child, 'exit');
    assert.deepEqual(await fs.readFile(archive), earlier);

    await fs.rm(picture);
    await createBackup(dataDir, archive, quiet.report);
    assert.deepEqual(await fs.readdir(spare), ['backup.tar.gz']);
  },
);

sqliteTest(
  'what keeps a backup from being made is said in one line',
  async t => {
    const { dataDir, spare, archive } = await busyWarehouse(t);
    const backup = (file, data, env) =>
      runCommand(['backup', file, '--data', data], { env });
    await Promise.all([
      assertFails(backup(archive, spare), /no warehouse in/),
      assertFails(backup(sqliteFileIn(dataDir), dataDir), /is not a backup/),
      assertFails(
        backup(path.join(archive, 'file'), dataDir),
        /no such file or folder/,
      ),
      assertFails(
        backup(archive, dataDir, {
          DATABASE_URL: 'postgres://127.0.0.1/unused',
        }),
        /pg_dump/,
      ),
    ]);
  },
);
