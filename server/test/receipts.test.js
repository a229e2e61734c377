import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sampleSerial } from '../samples/serials.js';
import {
  createReceipt,
  plantReceipt,
  RECEIPT,
  receive,
  transition,
} from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const SIDES = { lengthIn: 12, widthIn: 10, heightIn: 8 };

const register = (admin, count) =>
  ok(
    admin.post('/trackings', {
      serial: sampleSerial('UPS', count),
      status: 'Arrived',
    }),
  );

const numbers = list => list.items.map(receipt => receipt.number);

test('receipts are numbered from WR1001, with typed numbers read and volume computed', async t => {
  const { admin } = await warehouseFor(t);
  const id = randomUUID();
  const receipt = await createReceipt(admin, {
    id,
    tempCode: 'new-7k2q',
    weightLb: '12,5',
    ...SIDES,
  });
  const { number, tempCode, status, weightLb, volumeCuFt, agent } = receipt;
  assert.deepEqual(
    [receipt.id, number, tempCode, status, weightLb, volumeCuFt, agent.code],
    [id, 'WR1001', 'NEW-7K2Q', 'Registered', 12.5, 0.56, 'UNKNOWN'],
  );

  await refused(admin.post('/receipts', { ...RECEIPT, id }), 409, 'id_taken');
  const racing = await Promise.all([1, 2, 3].map(() => createReceipt(admin)));
  assert.deepEqual(numbers({ items: racing }).sort(), [
    'WR1002',
    'WR1003',
    'WR1004',
  ]);
});

test('each broken rule is named at its field, and nothing is saved', async t => {
  const { admin } = await warehouseFor(t);
  for (const [field, change] of [
    ['weightLb', { weightLb: 0 }],
    ['weightLb', { weightLb: 10_000.5 }],
    ['weightLb', { weightLb: '1,250' }],
    ['pieces', { pieces: 1000 }],
    ['pieces', { pieces: 1.5 }],
    ['widthIn', { lengthIn: 12 }],
    ['shipperName', { shipperName: '  ' }],
    ['agentId', { agentId: randomUUID() }],
    ['trackingIds', { trackingIds: [randomUUID()] }],
  ]) {
    const { fields } = await refused(
      admin.post('/receipts', { ...RECEIPT, ...change }),
      422,
    );
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.deepEqual((await ok(admin.get('/receipts'))).items, []);
});

test('an edit changes only what it names, and keeps the volume true', async t => {
  const { admin } = await warehouseFor(t);
  const [first, second] = [await register(admin, 1), await register(admin, 2)];
  const { id } = await createReceipt(admin, {
    ...SIDES,
    trackingIds: [first.id],
  });
  const edit = changes => admin.patch(`/receipts/${id}`, changes);

  const taller = await ok(edit({ heightIn: 16, status: 'Delivered' }));
  assert.deepEqual(
    [taller.volumeCuFt, taller.status, taller.trackings.length],
    [1.11, 'Registered', 1],
  );
  assert.ok((await refused(edit({ widthIn: null }), 422)).fields.widthIn);
  assert.equal((await ok(edit({}))).widthIn, 10);
  assert.equal(
    (await ok(edit({ lengthIn: '', widthIn: '', heightIn: '' }))).volumeCuFt,
    null,
  );

  const { trackings } = await ok(edit({ trackingIds: [second.id] }));
  assert.deepEqual(
    trackings.map(tracking => [tracking.id, tracking.status]),
    [[second.id, 'Linked']],
  );
  assert.equal((await ok(admin.get(`/trackings/${first.id}`))).receiptId, null);
  await refused(admin.patch(`/receipts/${randomUUID()}`, { pieces: 1 }), 404);
});

test('lists filter by tab, status and agent, in either order, page by page', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  for (const status of [
    'Missing',
    'Shipped',
    'InstructionGiven',
    'Delivered',
    'Received',
  ]) {
    await plantReceipt(db, { status, agentId: agent.id });
  }
  await plantReceipt(db, { status: 'Missing' });

  const first = await ok(agent.get('/receipts', { tab: 'pending', limit: 2 }));
  const rest = await ok(
    agent.get('/receipts', { tab: 'pending', cursor: first.nextCursor }),
  );
  assert.deepEqual(
    [numbers(first), numbers(rest)],
    [['WR1005', 'WR1003'], ['WR1001']],
  );
  assert.deepEqual(first.counts, { pending: 3, shipped: 2 });

  const processing = { status: 'InstructionGiven,missing', order: 'oldest' };
  assert.deepEqual(numbers(await ok(admin.get('/receipts', processing))), [
    'WR1001',
    'WR1003',
    'WR1006',
  ]);
  const ofAgent = await ok(
    admin.get('/receipts', { agentId: agent.id, status: 'Missing' }),
  );
  assert.deepEqual(numbers(ofAgent), ['WR1001']);
  await refused(admin.get('/receipts', { status: 'Lost' }), 400);
});

test('a search counts its matches in the other tab', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const tracking = await register(admin, 1);
  await plantReceipt(db, { agentId: agent.id });
  const { id } = await plantReceipt(db, {
    agentId: agent.id,
    status: 'Shipped',
  });
  await ok(admin.patch(`/receipts/${id}`, { trackingIds: [tracking.id] }));

  const found = await ok(
    agent.get('/receipts', {
      tab: 'pending',
      q: tracking.serial.toLowerCase(),
    }),
  );
  assert.deepEqual(
    [found.items, found.counts],
    [[], { pending: 0, shipped: 1 }],
  );
});

test('an agent sees their own receipt, without what is for staff', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const [owner, other] = [await addAgent(), await addAgent()];
  const tracking = await register(admin, 1);
  const receipt = await createReceipt(admin, {
    agentId: owner.id,
    trackingIds: [tracking.id],
  });
  await receive(admin, receipt, {
    lat: 25.7741,
    lon: -80.1937,
    emailAgent: true,
  });
  const forStaff = await ok(
    transition(admin, receipt, {
      status: 'Located',
      location: 'SHELF-12',
      note: 'Staff remark',
    }),
  );

  const seen = await ok(owner.get(`/receipts/${receipt.id}`));
  const listed = await ok(owner.get('/receipts'));
  assert.deepEqual(
    seen.movements.map(({ toStatus }) => toStatus),
    ['Located', 'Received'],
  );
  assert.equal(seen.movements[1].attachments[0].kind, 'signature');
  for (const secret of [
    'SHELF-12',
    'Staff remark',
    '25.7741',
    'Sample Admin',
    admin.user.id,
  ]) {
    assert.ok(JSON.stringify(forStaff).includes(secret), secret);
    assert.ok(!JSON.stringify([seen, listed]).includes(secret), secret);
  }

  assert.deepEqual(
    await refused(other.get(`/receipts/${receipt.id}`), 404),
    await refused(other.get(`/receipts/${randomUUID()}`), 404),
  );
  assert.deepEqual(
    (await ok(other.get('/receipts', { agentId: owner.id }))).items,
    [],
  );
});
