import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { fromNow } from '../clock.js';
import { sampleSerial } from '../samples/serials.js';
import { createReceipt, plantReceipt } from './support/builders.js';
import { POSTGRES_URL } from './support/database.js';
import { phoneOf } from './support/phone-index.js';
import { registered } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const DAY = 24 * 60 * 60_000;

const setReceipt = (db, { id }, values) =>
  db.updateTable('receipts').set(values).where('id', '=', id).execute();

test('the phone holds cargo in the warehouse and of the last 30 days, and follows changes', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const boxes = [];
  for (const count of [0, 1, 2]) {
    boxes.push(await registered(admin, sampleSerial('UPS', count)));
  }
  const waiting = await plantReceipt(db, {
    agentId: agent.id,
    updatedAt: fromNow(-400 * DAY),
  });
  const recent = await createReceipt(admin, { trackingIds: [boxes[0].id] });
  const old = await createReceipt(admin, { trackingIds: [boxes[1].id] });
  await setReceipt(db, recent, {
    status: 'Shipped',
    updatedAt: fromNow(-30 * DAY + 600_000),
  });
  await setReceipt(db, old, {
    status: 'Delivered',
    updatedAt: fromNow(-31 * DAY),
  });

  const phone = phoneOf(admin);
  const held = () => [
    [waiting, recent, old].map(({ id }) => phone.index.receipt(id)?.status),
    boxes.map(({ id }) => phone.index.tracking(id)?.status),
  ];
  await phone.catchUp();
  assert.deepEqual(held(), [
    ['Registered', 'Shipped', undefined],
    ['Linked', undefined, 'Arrived'],
  ]);

  await setReceipt(db, old, { status: 'Located' });
  await ok(admin.post(`/trackings/${boxes[2].id}/undo`, boxes[2].scan));
  await ok(admin.patch(`/agents/${agent.id}`, { name: 'Sample Renamed' }));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 1_200_000 });
  const page = await phone.catchUp();
  assert.deepEqual(held(), [
    ['Registered', undefined, 'Located'],
    [undefined, 'Linked', undefined],
  ]);
  assert.ok(
    !page.reset && page.agents.some(({ name }) => name === 'Sample Renamed'),
  );

  // PostgreSQL repeats changes for as long as any older transaction is open in the cluster.
  if (!POSTGRES_URL) {
    const { receipts, trackings } = await phone.catchUp();
    assert.deepEqual([receipts, trackings], [[], []]);
  }
  await refused(agent.get('/lookup/changes'), 403);
  await refused(admin.get('/lookup/changes', { cursor: 'nonsense' }), 400);
});

test('more changes than fill a page all arrive', async t => {
  const { admin, db } = await warehouseFor(t);
  const phone = phoneOf(admin);
  await phone.catchUp();
  const receipts = [];
  while (receipts.length < 200) {
    receipts.push(await plantReceipt(db));
  }
  assert.ok((await phone.readPage()).more);
  await phone.catchUp();
  assert.ok(receipts.every(({ id }) => phone.index.receipt(id)));
});

test('pages are compressed, and a change between two of them is not lost', async t => {
  const { admin, db, app } = await warehouseFor(t);
  const receipts = [];
  await db.transaction().execute(async trx => {
    while (receipts.length < 200) {
      receipts.push(await plantReceipt(trx));
    }
  });
  const phone = phoneOf(admin);
  assert.ok((await phone.readPage()).more);
  await setReceipt(db, receipts[0], { location: 'B-12' });
  await phone.catchUp();
  await phone.catchUp();
  assert.ok(receipts.every(({ id }) => phone.index.receipt(id)));
  assert.equal(phone.index.receipt(receipts[0].id).location, 'B-12');

  const headers = {
    authorization: `Bearer ${admin.accessToken}`,
    'accept-encoding': 'gzip',
  };
  const { rawPayload } = await app.inject({ url: '/lookup/changes', headers });
  assert.ok(JSON.parse(gunzipSync(rawPayload)).reset);
});

test(
  'a change that commits after a later one still arrives',
  { skip: !POSTGRES_URL },
  async t => {
    const { admin, db } = await warehouseFor(t);
    const [slow, quick] = [await plantReceipt(db), await plantReceipt(db)];
    const phone = phoneOf(admin);
    await phone.catchUp();
    await db.transaction().execute(async trx => {
      await setReceipt(trx, slow, { location: 'A-1' });
      await setReceipt(db, quick, { location: 'A-2' });
      await phone.catchUp();
      assert.equal(phone.index.receipt(quick.id).location, 'A-2');
    });
    await phone.catchUp();
    assert.equal(phone.index.receipt(slow.id).location, 'A-1');
  },
);

test(
  'a phone that is ahead of a restored database starts again',
  { skip: Boolean(POSTGRES_URL) },
  async t => {
    const { admin, db } = await warehouseFor(t);
    await plantReceipt(db);
    const phone = phoneOf(admin);
    await phone.catchUp();
    await db.deleteFrom('changes').execute();
    assert.ok((await phone.readPage()).reset);
  },
);
