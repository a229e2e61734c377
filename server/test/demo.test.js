import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { CARRIERS } from '../../rules/serials/formats.js';
import {
  isNextStep,
  RECEIPT_STATUSES,
  TRACKING_STATUSES,
} from '../../rules/statuses.js';
import { buildApp } from '../app.js';
import { holdsWarehouse } from '../data-folder.js';
import {
  SAMPLE_ADMIN,
  SAMPLE_AGENTS,
  SAMPLE_PASSWORD,
} from '../demo/accounts.js';
import { fillSampleWarehouse } from '../demo/fill.js';
import { readPictureBarcodes } from '../pictures/examine.js';
import { readSettings } from '../settings.js';
import { createReceipt, receive } from './support/builders.js';
import { callerOf } from './support/caller.js';
import {
  assertFails,
  runCommand,
  spawnCommand,
  startListening,
  until,
} from './support/command.js';
import { emptyStorage, POSTGRES_URL } from './support/database.js';
import { callerOver, signInOver } from './support/over-http.js';
import { ok, warehouseFor } from './support/warehouse.js';

const onSqlite = { skip: Boolean(POSTGRES_URL) };

const listOf = async (caller, url, query) =>
  (await ok(caller.get(url, { limit: 200, ...query }))).items;

const assertCovers = (records, field, values) =>
  assert.deepEqual(
    new Set(records.map(record => record[field])),
    new Set(values),
  );

test('the demo', onSqlite, async t => {
  const { dataDir, remove } = await emptyStorage();
  const real = await warehouseFor(t);
  const env = { DATABASE_URL: 'not for the demo', SMTP_URL: real.inbox.url };
  const args = ['demo', '--data', dataDir];

  await t.test('leaves no half warehouse when it is killed', async () => {
    const child = spawnCommand([...args, '--receipts', '200,000']);
    await once(child.stderr, 'data');
    child.kill('SIGKILL');
    await once(child, 'exit');
    assert.equal((await readdir(dataDir)).length, 1);
    assert.equal(holdsWarehouse(dataDir), false);
  });

  const demo = await startListening(t, args, { env });
  t.after(remove);
  const admin = await signInOver(demo, SAMPLE_ADMIN.email, SAMPLE_PASSWORD);
  const page = url => ok(callerOver([demo]).get(url));

  await t.test(
    'has every status and carrier, and sign-ins that work',
    async () => {
      assert.doesNotMatch(`${await readdir(dataDir)}`, /\.cargo-tracker/);
      const trackings = await listOf(admin, '/trackings');
      assertCovers(trackings, 'carrier', CARRIERS);
      assertCovers(trackings, 'status', TRACKING_STATUSES);
      assertCovers(
        await listOf(admin, '/receipts'),
        'status',
        RECEIPT_STATUSES,
      );
      assertCovers(await listOf(admin, '/dispatches'), 'status', [
        'Open',
        'Closed',
        'Dispatched',
      ]);
      assertCovers(await listOf(admin, '/delivery-notes'), 'status', [
        'Draft',
        'Signed',
        'Delivered',
      ]);
      for (const { email } of SAMPLE_AGENTS) {
        assert.ok(demo.output().includes(email));
        const agent = await signInOver(demo, email, SAMPLE_PASSWORD);
        assert.ok((await ok(agent.get('/invoices'))).balance > 0);
      }
    },
  );

  await t.test(
    'shows barcodes that scan, and that are on file unless new',
    async () => {
      const sections = (await page('/demo/barcodes')).split('<h2>').slice(1);
      const found = [];
      for (const section of sections) {
        const [, picture] = /base64,([^"]+)/.exec(section);
        const [{ value }] = await readPictureBarcodes(
          Buffer.from(picture, 'base64'),
        );
        const { matches } = await ok(admin.get('/lookup', { value }));
        found.push(matches.find(({ how }) => how === 'exact')?.type);
      }
      assert.deepEqual(found, ['tracking', undefined, 'receipt']);
    },
  );

  await t.test('keeps its emails to its own inbox, as text', async () => {
    const [{ id: agentId }] = await listOf(admin, '/agents');
    const receipt = await createReceipt(admin, {
      agentId,
      description: '<b>Sample</b>',
    });
    await receive(admin, receipt, { emailAgent: true });
    await until(async () =>
      (await page('/demo/inbox')).includes(receipt.number),
    );
    assert.match(await page('/demo/inbox'), /&lt;b&gt;Sample/);
    assert.deepEqual(real.inbox.messages, []);
  });

  await t.test('keeps its data on a second run', async () => {
    const receipts = await listOf(admin, '/receipts');
    assert.equal(await demo.stop(), 0);
    const again = await startListening(t, [...args, '--receipts', '500']);
    const sameAdmin = await signInOver(
      again,
      SAMPLE_ADMIN.email,
      SAMPLE_PASSWORD,
    );
    assert.deepEqual(await listOf(sameAdmin, '/receipts'), receipts);
    assert.match(again.output(), /--receipts is ignored/);
    await again.stop();
  });

  await t.test('is not taken for a real warehouse by serve', async () => {
    const serve = ['serve', '--data', dataDir];
    await assertFails(
      runCommand(serve, { env: { TRUST_PROXY: '1' } }),
      /passwords are public/,
    );
    const local = await startListening(t, serve);
    await until(() => /Warning: .* passwords are public/.test(local.output()));
    await local.stop();
  });
});

test("the demo refuses a real warehouse's folder", onSqlite, async t => {
  const { admin, settings } = await warehouseFor(t, { inMemory: false });
  await assertFails(
    runCommand(['demo', '--data', settings.dataDir]),
    /holds a real warehouse/,
  );
  assert.deepEqual(await listOf(admin, '/receipts'), []);
});

test('the backlog of a large sample warehouse behaves as real cargo does', async t => {
  const { remove, ...storage } = await emptyStorage();
  const settings = readSettings({}, storage);
  await fillSampleWarehouse(settings, { receipts: 1000 });
  const app = await buildApp(settings);
  t.after(() => app.close().then(remove));
  const signIn = async email => {
    const credentials = { email, password: SAMPLE_PASSWORD };
    const session = await ok(
      callerOf(() => app).post('/auth/login', credentials),
    );
    return callerOf(() => app, session.accessToken);
  };
  const admin = await signIn(SAMPLE_ADMIN.email);
  const largeAgent = await signIn(SAMPLE_AGENTS[0].email);

  const { counts } = await ok(admin.get('/receipts', { tab: 'pending' }));
  assert.equal(counts.pending + counts.shipped, 1000);
  assert.ok(counts.shipped > 900);
  assert.equal((await listOf(admin, '/agents')).length, 10);
  const own = await listOf(largeAgent, '/receipts');
  assert.ok(own.length >= 100 && own.length < 110);
  assert.equal((await createReceipt(admin)).number, 'WR2001');

  const oldest = await ok(admin.get(`/receipts/${own.at(-1).id}`));
  assert.equal(oldest.movements.length, 6);
  assert.ok(
    oldest.movements.every(step => isNextStep(step.fromStatus, step.toStatus)),
  );
  for (const { id, serial } of oldest.trackings) {
    const { matches } = await ok(admin.get('/lookup', { value: serial }));
    assert.deepEqual([matches[0].how, matches[0].record.id], ['exact', id]);
    assertCovers(
      await listOf(largeAgent, '/receipts', { q: serial.slice(-9) }),
      'id',
      [oldest.id],
    );
  }
  const invoices = await listOf(largeAgent, '/invoices');
  const invoice = await ok(admin.get(`/invoices/${invoices.at(-1).id}`));
  assert.equal(invoice.payments[0].amount, invoice.total);

  const [open] = (
    await listOf(admin, '/dispatches', { status: 'Open' })
  ).reverse();
  await ok(admin.post(`/dispatches/${open.id}/close`, {}));
  await ok(admin.post(`/dispatches/${open.id}/dispatch`, {}));
  assertCovers(
    (await ok(admin.get(`/dispatches/${open.id}`))).receipts,
    'status',
    ['Shipped'],
  );
});
