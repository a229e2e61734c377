import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sampleBoxPhoto, samplePage } from '../samples/pictures.js';
import { sampleSerial } from '../samples/serials.js';
import { createReceipt, receive } from './support/builders.js';
import { attach } from './support/pictures.js';
import { ok, warehouseFor } from './support/warehouse.js';

const matchesOf = async (admin, value) =>
  (await ok(admin.get('/lookup', { value }))).matches.map(({ how, record }) => [
    how,
    record.id,
  ]);

test('a blurred page is flagged afterwards, and kept', async t => {
  const { admin, runJobs } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const page = await samplePage();
  for (const file of [page, await sharp(page).blur(3).toBuffer()]) {
    const { blurry, codes } = await ok(attach(admin, receipt, { file }));
    assert.deepEqual([blurry, codes], [null, null]);
  }
  await runJobs();
  const { attachments } = await ok(admin.get(`/receipts/${receipt.id}`));
  assert.deepEqual(
    attachments.map(({ blurry, codes }) => [blurry, codes]),
    [
      [false, []],
      [true, []],
    ],
  );
});

test('a barcode in a document suggests its receipt until the page is deleted', async t => {
  const { admin, runJobs } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const serial = sampleSerial('USPS', 1);
  const file = await samplePage({ barcode: `42033101${serial}` });
  const path = `/attachments/${(await ok(attach(admin, receipt, { file }))).id}`;
  await runJobs();

  assert.deepEqual((await ok(admin.get(path))).codes, [serial]);
  assert.deepEqual(await matchesOf(admin, serial), [['photo', receipt.id]]);
  assert.deepEqual(
    (await ok(admin.get(`/receipts/${receipt.id}`))).trackings,
    [],
  );
  await ok(admin.delete(path));
  assert.deepEqual(await matchesOf(admin, serial), []);
});

test('so does a barcode in a dock photo', async t => {
  const { admin, runJobs } = await warehouseFor(t);
  const receipt = await receive(admin, await createReceipt(admin));
  const barcode = sampleSerial('UPS', 1);
  const file = await sampleBoxPhoto({ barcode });
  await ok(
    attach(admin, receipt.movements[0], {
      parentType: 'movement',
      kind: 'photo',
      file,
    }),
  );
  await runJobs();
  assert.deepEqual(await matchesOf(admin, barcode), [['photo', receipt.id]]);
});

test('a page deleted before its turn leaves no work behind', async t => {
  const { admin, db, runJobs } = await warehouseFor(t);
  const page = await ok(attach(admin, await createReceipt(admin)));
  await ok(admin.delete(`/attachments/${page.id}`));
  await runJobs();
  assert.deepEqual(await db.selectFrom('jobs').select('id').execute(), []);
});
