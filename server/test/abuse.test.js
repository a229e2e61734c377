import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { MAX_TRACKINGS } from '../../rules/limits.js';
import { sqliteFileIn } from '../db/open.js';
import { MAX_WAITING_TASKS } from '../http/limits.js';
import { sampleSerial } from '../samples/serials.js';
import { inWorker } from '../workers.js';
import { createReceipt, RECEIPT } from './support/builders.js';
import { startServe, until } from './support/command.js';
import { plainJpeg, storedFiles } from './support/pictures.js';
import { registered } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

test('answers and pages carry their security headers', async t => {
  const { admin, nobody } = await warehouseFor(t);
  for (const { headers } of [
    await admin.get('/receipts'),
    await nobody.get('/receipts'),
    await nobody.get('/nowhere'),
    await nobody.get('/auth/reset'),
    await nobody.get('/docs'),
  ]) {
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(
      headers['content-security-policy'],
      /default-src.*frame-ancestors/,
    );
    assert.equal(headers['access-control-allow-origin'], undefined);
  }
});

test('an upload that is cut or garbled anywhere is refused, and leaves no file', async t => {
  const { admin, settings } = await warehouseFor(t);
  const { id } = await createReceipt(admin);
  const part = (name, value, more = '') =>
    `--edge\r\ncontent-disposition: form-data; name="${name}"${more}\r\n\r\n${value}\r\n`;
  const fields =
    part('parentType', 'receipt') +
    part('parentId', id) +
    part('kind', 'photo');
  const file = part(
    'file',
    (await plainJpeg()).toString('latin1'),
    '; filename="a"',
  );
  const send = (form, boundary = '; boundary=edge') =>
    admin.post('/attachments', Buffer.from(form, 'latin1'), {
      'content-type': `multipart/form-data${boundary}`,
    });

  const whole = `${fields}${file}--edge--\r\n`;
  const answers = [
    await send(whole, ''),
    await send(whole, '; boundary=other'),
  ];
  for (const extra of [
    file,
    part('a', 'b').repeat(30),
    part('__proto__', 'a'),
    part('kind', '{', '\r\ncontent-type: application/json'),
    part('kind', '{}', '\r\ncontent-type: application/json'),
  ]) {
    answers.push(await send(`${fields}${extra}${file}--edge--\r\n`));
  }
  for (let length = 0; length < (fields + file).length; length += 7) {
    answers.push(await send(whole.slice(0, length)));
  }
  assert.deepEqual(
    answers.filter(({ status }) => status !== 400 && status !== 422),
    [],
  );
  assert.deepEqual(await storedFiles(settings), []);
  await ok(send(whole));
});

test('half a character is refused at its field, since it could not be stored', async t => {
  const { admin } = await warehouseFor(t);
  const cutEmoji = { ...RECEIPT, description: 'Sample \ud83d' };
  assert.ok(
    (await refused(admin.post('/receipts', cutEmoji), 400)).fields.description,
  );
  const whole = await createReceipt(admin, { description: 'Sample 😀' });
  assert.equal(whole.description, 'Sample 😀');
});

test("a receipt's trackings are limited, however they are added", async t => {
  const { admin } = await warehouseFor(t);
  const ids = [];
  for (let count = 0; count <= MAX_TRACKINGS; count += 1) {
    ids.push((await registered(admin, sampleSerial('UPS', count))).id);
  }
  const [last, ...trackingIds] = ids;
  const { id } = await createReceipt(admin, { trackingIds });
  await refused(
    admin.patch(`/receipts/${id}`, { addTrackingIds: [last] }),
    422,
    'receipt_full',
  );
  await refused(
    admin.patch(`/trackings/${last}`, { receiptId: id }),
    422,
    'receipt_full',
  );
});

test('past its backlog, the thread for PDFs and barcodes refuses at once', async () => {
  const money = new URL('../../rules/money.js', import.meta.url);
  const outcomes = await Promise.allSettled(
    Array.from({ length: 2 * MAX_WAITING_TASKS }, () =>
      inWorker(money, 'toCents', 1),
    ),
  );
  assert.equal(outcomes[0].value, 100);
  assert.equal(outcomes.at(-1).reason.status, 429);
  assert.equal(await inWorker(money, 'toCents', 2), 200);
});

test('while SQLite is held by another program, writes answer 503, then recover', async t => {
  const { admin, db, settings } = await warehouseFor(t, {
    inMemory: false,
    postgres: false,
    logLevel: 'silent',
  });
  await sql`pragma busy_timeout = 0`.execute(db);
  const holder = new Database(sqliteFileIn(settings.dataDir));
  holder.exec('begin immediate');
  await refused(admin.post('/receipts', RECEIPT), 503, 'database_away');
  await ok(admin.get('/receipts'));
  holder.close();
  await createReceipt(admin);
});

test('on SIGTERM the server finishes the write in hand, and exits', async t => {
  const { admin, settings } = await warehouseFor(t, { inMemory: false });
  const server = await startServe(t, settings);
  const sending = request(`${server.url}/receipts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');
  const exitCode = server.stop();
  await until(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );

  const [response] = await once(
    sending.end(JSON.stringify(RECEIPT)),
    'response',
  );
  await ok(admin.get(`/receipts/${(await json(response)).id}`));
  assert.equal(await exitCode, 0);
});
