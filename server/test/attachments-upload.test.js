import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_PICTURE_BYTES } from '../../rules/limits.js';
import { samplePage, sampleSignature } from '../samples/pictures.js';
import {
  createReceipt,
  receive,
  sign,
  transition,
} from './support/builders.js';
import {
  attach,
  jpegClaiming,
  padWith,
  plain,
  plainJpeg,
  storedFiles,
} from './support/pictures.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const idsOn = async (caller, receipt) =>
  (await ok(caller.get(`/receipts/${receipt.id}`))).attachments.map(
    ({ id }) => id,
  );

test('the file may come first, and under any name and type', async t => {
  const { admin } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const page = await samplePage();
  const form = new FormData();
  form.append('file', new Blob([page], { type: 'text/html' }), '../page.html');
  form.append('kind', ' Document ');
  form.append('parentId', receipt.id.toUpperCase());
  form.append('parentType', 'receipt');

  const { status, body } = await admin.post('/attachments', form);
  assert.equal(status, 201);
  const file = await admin.get(`/attachments/${body.id}/file`);
  assert.ok(file.bytes.equals(page));
  assert.equal(file.headers['content-type'], 'image/jpeg');
  assert.equal(file.headers['x-content-type-options'], 'nosniff');
  assert.equal(file.headers['cache-control'], 'no-store');
  const thumbnail = await admin.get(`/attachments/${body.id}/thumbnail`);
  assert.equal(thumbnail.headers['content-type'], 'image/jpeg');
  assert.ok(thumbnail.bytes.length < page.length / 5);
});

test('a bad file is refused by its cause and leaves nothing', async t => {
  const { admin, settings } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const page = await samplePage();
  for (const [file, status, cause] of [
    [Buffer.alloc(0), 422, /empty/],
    [page.subarray(0, page.length / 2), 422, /cut off/],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      422,
      /not a JPEG/,
    ],
    [await plain(64, 48).png().toBuffer(), 422, /not a JPEG/],
    [await plainJpeg(1601, 900), 422, /1601 × 900.*1600/],
    [await jpegClaiming(60_000), 422, /60000 × 60000/],
    [await jpegClaiming(1500), 422, /cut off or damaged/],
    [Buffer.concat([page, randomBytes(MAX_PICTURE_BYTES)]), 413, /5 MB/],
  ]) {
    const { message } = await refused(attach(admin, receipt, { file }), status);
    assert.match(message, cause);
  }
  await refused(attach(admin, { id: randomUUID() }), 404);
  await refused(attach(admin, receipt, { parentType: 'invoice' }), 404);
  await refused(attach(admin, receipt, { kind: 'video' }), 422);
  assert.deepEqual(await idsOn(admin, receipt), []);
  assert.deepEqual(await storedFiles(settings), []);
});

test('of sixteen racing uploads ten are kept, and deleting frees a slot', async t => {
  const { admin, settings } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const answers = await Promise.all(
    Array.from({ length: 16 }, () => attach(admin, receipt)),
  );
  const turnedAway = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    turnedAway.map(({ body }) => body.code),
    Array(6).fill('attachments_full'),
  );
  const ids = await idsOn(admin, receipt);
  assert.equal(ids.length, 10);
  assert.equal((await storedFiles(settings)).length, 20);

  await ok(admin.delete(`/attachments/${ids[3]}`));
  await ok(attach(admin, receipt));
  await refused(attach(admin, receipt), 422, 'attachments_full');
});

test('an upload that is sent again makes one attachment', async t => {
  const { admin, settings } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const id = randomUUID();
  const key = { 'idempotency-key': randomUUID() };
  const send = () => ok(attach(admin, receipt, { id }, key));

  const [first, ...twins] = await Promise.all([send(), send(), send()]);
  assert.deepEqual([...twins, await send()], [first, first, first]);
  await refused(attach(admin, receipt, { id }), 409);
  const file = await plainJpeg(80, 80);
  await refused(attach(admin, receipt, { id, file }, key), 422, 'key_reused');
  assert.deepEqual(await idsOn(admin, receipt), [id]);
  assert.equal((await storedFiles(settings)).length, 2);
});

test('pages stay in the order they were taken, whichever arrives first', async t => {
  const { admin } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const takenAt = second =>
    ok(
      attach(
        admin,
        receipt,
        {},
        { 'happened-at': `2020-05-01T10:00:0${second}Z` },
      ),
    );
  const second = await takenAt(2);
  const third = await takenAt(2);
  const first = await takenAt(1);
  assert.equal(first.createdAt, '2020-05-01T10:00:01.000Z');
  assert.deepEqual(await idsOn(admin, receipt), [
    first.id,
    second.id,
    third.id,
  ]);
});

test('a signature comes before its movement, and dock photos at any time', async t => {
  const { admin } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const signed = await sign(admin);
  const toMovement = fields =>
    attach(
      admin,
      { id: signed.movementId },
      { parentType: 'movement', kind: 'photo', ...fields },
    );

  await ok(toMovement());
  await ok(transition(admin, receipt, { status: 'Received', ...signed }));
  await ok(toMovement());
  const late = { kind: 'signature', file: await sampleSignature(2) };
  await refused(toMovement(late), 422, 'already_recorded');

  const detail = await ok(admin.get(`/receipts/${receipt.id}`));
  assert.deepEqual(detail.attachments, []);
  assert.deepEqual(
    detail.movements[0].attachments.map(({ kind, mime }) => `${kind} ${mime}`),
    ['signature image/jpeg', 'photo image/jpeg', 'photo image/jpeg'],
  );
});

test("a dot, a photo or someone else's signature does not sign", async t => {
  const { admin, addAdmin } = await warehouseFor(t);
  const receipt = await createReceipt(admin);
  const movement = { id: randomUUID() };
  const file = await padWith('<circle cx="90" cy="90" r="4"/>');
  const dot = { parentType: 'movement', kind: 'signature', file };
  await refused(attach(admin, movement, dot), 422, 'blank_signature');
  await refused(attach(admin, receipt, { kind: 'signature' }), 422, 'invalid');

  await ok(attach(admin, movement, { parentType: 'movement', kind: 'photo' }));
  const theirs = await sign(await addAdmin());
  for (const movementId of [movement.id, theirs.movementId]) {
    await refused(
      transition(admin, receipt, { status: 'Received', ...theirs, movementId }),
      422,
    );
  }
  assert.equal((await receive(admin, receipt)).status, 'Received');
});
