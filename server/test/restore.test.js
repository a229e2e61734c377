import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { writeArchive } from '../backup/archive.js';
import { createBackup } from '../backup/create.js';
import { restoreBackup } from '../backup/restore.js';
import { isSample, markAsSample } from '../data-folder.js';
import { sqliteFileIn } from '../db/open.js';
import {
  busyWarehouse,
  contentsOf,
  quiet,
  sqliteTest,
} from './support/backups.js';
import { createReceipt } from './support/builders.js';
import { assertFails, runCommand } from './support/command.js';
import { phoneOf } from './support/phone-index.js';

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
  'a phone forgets what a restore undid, however late it asks',
  async t => {
    const { warehouse, admin, dataDir, archive, copy } = await busyWarehouse(t);
    await createBackup(dataDir, archive, quiet.report);
    const undone = await createReceipt(admin);
    const phone = phoneOf(admin);
    await phone.catchUp();
    assert.ok(phone.index.receipt(undone.id));

    await restoreBackup(archive, copy, quiet);
    await warehouse.restart({ dataDir: copy });
    await Promise.all([1, 2, 3].map(() => createReceipt(admin)));
    await phone.catchUp();
    assert.equal(phone.index.receipt(undone.id), undefined);
    assert.equal((await phone.readPage()).reset, false);
  },
);
