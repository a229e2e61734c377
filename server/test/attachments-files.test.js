import assert from 'node:assert/strict';
import disk from 'node:fs/promises';
import { test } from 'node:test';
import { filesOf } from '../resources/attachments/files.js';
import { createReceipt } from './support/builders.js';
import { attach, plainJpeg, storedFiles } from './support/pictures.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const TOMORROW = Date.now() + 24 * 60 * 60 * 1000;

async function withPage(t) {
  const warehouse = await warehouseFor(t);
  const receipt = await createReceipt(warehouse.admin);
  const page = await ok(attach(warehouse.admin, receipt));
  const before = await storedFiles(warehouse.settings);
  return { ...warehouse, receipt, page, before };
}

test('a disk that fills at any step loses no earlier page and keeps no scrap', async t => {
  const { admin, settings, receipt, page, before } = await withPage(t);
  const { writeFile } = disk;
  const writes = t.mock.method(disk, 'writeFile').mock;
  const key = { 'idempotency-key': 'one-page' };

  for (const step of [0, 1, 2]) {
    writes.mockImplementationOnce(async (path, bytes) => {
      await writeFile(path, bytes.slice(0, 100));
      throw Object.assign(new Error('no space left'), { code: 'ENOSPC' });
    }, writes.callCount() + step);
    const { message } = await refused(attach(admin, receipt, {}, key), 507);
    assert.match(message, /disk is full/);
    assert.deepEqual(await storedFiles(settings), before);
  }
  await ok(admin.get(`/attachments/${page.id}/file`));
  await ok(attach(admin, receipt, {}, key));
  const { attachments } = await ok(admin.get(`/receipts/${receipt.id}`));
  assert.equal(attachments.length, 2);
});

test('what a kill leaves is swept, but not while it may be an upload in progress', async t => {
  const { app, settings, before } = await withPage(t);
  const file = await plainJpeg();
  await filesOf(app).write({ file, thumbnail: file });
  const midUpload = await storedFiles(settings);

  await filesOf(app).sweep();
  assert.deepEqual(await storedFiles(settings), midUpload);
  await Promise.all([
    filesOf(app).sweep(TOMORROW),
    filesOf(app).sweep(TOMORROW),
  ]);
  assert.deepEqual(await storedFiles(settings), before);
});

test('a kill before a deletion commits keeps the picture', async t => {
  const { app, settings, page, before } = await withPage(t);
  await filesOf(app).unsettle(page.fileKey);
  await filesOf(app).sweep(TOMORROW);
  assert.deepEqual(await storedFiles(settings), before);
});

test('a server on the wrong database erases no pictures', async t => {
  const { settings, before } = await withPage(t);
  const { db } = await warehouseFor(t);
  await filesOf({ db, settings }).sweep(TOMORROW);
  assert.deepEqual(await storedFiles(settings), before);
});

test('a picture deleted while it is being fetched answers 404', async t => {
  const { admin, page } = await withPage(t);
  const { readFile } = disk;
  t.mock.method(disk, 'readFile').mock.mockImplementationOnce(async path => {
    await ok(admin.delete(`/attachments/${page.id}`));
    return readFile(path);
  });
  await refused(admin.get(`/attachments/${page.id}/file`), 404);
});
