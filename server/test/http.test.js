import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import Fastify from 'fastify';
import { resource } from '../http/resource.js';
import { RECEIPT } from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const JSON_TYPE = { 'content-type': 'application/json' };

test('every answer carries the mark, and may not be cached', async t => {
  const { admin, nobody } = await warehouseFor(t);
  const answers = [
    await nobody.get('/health'),
    await nobody.post('/auth/logout', { refreshToken: 'none' }),
    await nobody.get('/receipts'),
    await admin.get('/nowhere'),
    await admin.get('/receipts/%E0%A4%A'),
    await admin.get('/receipts/%00'),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 204, 401, 404, 400, 404],
  );
  for (const { headers } of answers) {
    assert.deepEqual(
      [headers['cargo-tracker'], headers['cache-control']],
      ['1', 'no-store'],
    );
  }
});

test('malformed and oversized input gets a refusal with a sentence', async t => {
  const { admin } = await warehouseFor(t);
  const withField = (name, text) =>
    JSON.stringify({ ...RECEIPT, [name]: '?' }).replace('"?"', text);
  for (const [status, body] of [
    [400, '{"pieces":'],
    [400, '[]'],
    [400, '"text"'],
    [422, 'null'],
    [422, ''],
    [400, withField('description', '"a\\u0000b"')],
    [400, withField('description', '['.repeat(50_000) + ']'.repeat(50_000))],
    [400, withField('weightLb', '1e999')],
    [422, withField('description', `"${'a'.repeat(30_000)}"`)],
    [422, withField('trackingIds', JSON.stringify(Array(50_000).fill('x')))],
    [413, withField('description', `"${'a'.repeat(300_000)}"`)],
  ]) {
    await refused(admin.post('/receipts', body, JSON_TYPE), status);
  }
  await refused(
    admin.post('/receipts', 'pieces=2', { 'content-type': 'text/plain' }),
    400,
  );
  for (const query of [
    'limit=0',
    'limit=201',
    'limit=x',
    'cursor=x',
    'cursor=WyJ4Il0',
    'q=a&q=b',
    'q=%00',
  ]) {
    await refused(admin.get(`/receipts?${query}`), 400);
  }
  await ok(admin.get('/receipts?constructor=1&__proto__=1&limit=&tab=&q='));
  await ok(
    admin.post(
      '/receipts',
      withField('constructor', '{"prototype":1}'),
      JSON_TYPE,
    ),
  );
});

test('a 413 reaches a client that is still sending', async t => {
  const { app, admin } = await warehouseFor(t);
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  const filler = Buffer.alloc(20 * 2 ** 20, 'a');
  const part =
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
  for (const [address, type, body] of [
    ['/receipts', 'application/json', filler],
    [
      '/attachments',
      'multipart/form-data; boundary=edge',
      `${part}${filler}\r\n--edge--\r\n`,
    ],
  ]) {
    const sending = request(`${origin}${address}`, {
      method: 'POST',
      agent: false,
      headers: {
        'content-type': type,
        authorization: `Bearer ${admin.accessToken}`,
      },
    });
    const [[response]] = await Promise.all([
      once(sending, 'response'),
      once(sending.end(body), 'finish'),
    ]);
    assert.equal(response.statusCode, 413);
    assert.match((await json(response)).message, /too large/);
  }
});

test('an overlong address is refused like any other bad request', async t => {
  const { app } = await warehouseFor(t);
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  const response = await fetch(`${origin}/receipts?q=${'1'.repeat(17_000)}`);
  assert.deepEqual(
    [response.status, response.headers.get('cargo-tracker')],
    [400, '1'],
  );
  assert.match((await response.json()).message, /too long/);
});

test('the rate limit counts each user apart', async t => {
  const { admin, addAdmin } = await warehouseFor(t, { rateLimit: 2 });
  await ok(admin.get('/staff'));
  await ok(admin.get('/receipts'));
  await refused(admin.get('/staff'), 429);
  await ok((await addAdmin()).get('/staff'));
});

test('a fault shows no internals', async t => {
  const { admin, db } = await warehouseFor(t, { logLevel: 'silent' });
  await db.schema.alterTable('receipts').renameTo('mislaid').execute();
  assert.deepEqual(await refused(admin.get('/receipts'), 500), {
    code: 'server_fault',
    message: 'Something went wrong on the server. Try again.',
  });
});

test('a route that does not declare its access stops the server from starting', async () => {
  const app = Fastify().register(
    resource('Sample', { 'GET /open': { run: () => ({}) } }),
  );
  await assert.rejects(app.ready(), /must declare its access/);
});

test('the API describes itself, and the preview is served once it is built', async t => {
  const { nobody, settings, restart } = await warehouseFor(t, {
    previewDir: 'not-built',
  });
  const { paths } = await ok(nobody.get('/docs/json'));
  const { schema } =
    paths['/receipts'].post.requestBody.content['application/json'];
  assert.equal(schema.properties.weightLb.maximum, 10_000);
  assert.match(await ok(nobody.get('/docs')), /Cargo Tracker API/);
  assert.equal((await nobody.get('/')).headers.location, '/docs');

  const previewDir = path.join(settings.dataDir, 'preview');
  await mkdir(previewDir);
  await writeFile(path.join(previewDir, 'index.html'), '<p>Sample preview');
  await restart({ previewDir });
  assert.equal((await nobody.get('/')).headers.location, '/app/');
  const { body, headers } = await nobody.get('/app/');
  assert.equal(body, '<p>Sample preview');
  assert.match(headers['content-security-policy'], /wasm-unsafe-eval/);
  assert.doesNotMatch(
    headers['content-security-policy'],
    /upgrade-insecure-requests/,
  );
});
