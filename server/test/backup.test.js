import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createBackup } from '../backup/create.js';
import { restoreBackup } from '../backup/restore.js';
import { sqliteFileIn } from '../db/open.js';
import { filesOf } from '../resources/attachments/files.js';
import {
  busyWarehouse,
  contentsOf,
  quiet,
  sqliteTest,
} from './support/backups.js';
import { createReceipt } from './support/builders.js';
import {
  assertFails,
  runCommand,
  spawnCommand,
  until,
} from './support/command.js';
import { attach, storedFiles } from './support/pictures.js';
import { ok } from './support/warehouse.js';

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
