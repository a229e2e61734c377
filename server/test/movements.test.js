import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plantReceipt, transition } from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

async function markMissing({ admin, db }, at) {
  const receipt = await plantReceipt(db, { status: 'InstructionGiven' });
  return transition(
    admin,
    receipt,
    { status: 'Missing' },
    { 'happened-at': at },
  );
}

test("a movement takes the phone's time, but never one in the future", async t => {
  const warehouse = await warehouseFor(t);
  const movementAt = async at =>
    (await ok(markMissing(warehouse, at))).movements[0];

  const past = await movementAt('2024-03-05T09:30:00-05:00');
  assert.equal(past.at, '2024-03-05T14:30:00.000Z');
  assert.ok(past.recordedAt > '2025');
  const future = await movementAt('2999-01-01T00:00:00Z');
  assert.ok(future.at <= future.recordedAt);
  await refused(markMissing(warehouse, 'yesterday'), 400);
});

test('the log filters by receipt and date, and pages through equal times', async t => {
  const warehouse = await warehouseFor(t);
  const { admin } = warehouse;
  const receipts = [];
  for (const day of [
    '06T23:59',
    '05T00:00',
    '06T23:59',
    '07T00:00',
    '06T23:59',
  ]) {
    receipts.push(await ok(markMissing(warehouse, `2024-03-${day}:00Z`)));
  }
  async function log(filter) {
    const { items, nextCursor } = await ok(
      admin.get('/movements', { limit: 2, ...filter }),
    );
    const rest = nextCursor ? await log({ ...filter, cursor: nextCursor }) : [];
    return [...items.map(movement => movement.receiptNumber), ...rest];
  }

  assert.deepEqual(await log(), [
    'WR1004',
    'WR1005',
    'WR1003',
    'WR1001',
    'WR1002',
  ]);
  assert.deepEqual(await log({ from: '2024-03-06', to: '6 Mar 2024' }), [
    'WR1005',
    'WR1003',
    'WR1001',
  ]);
  assert.deepEqual(await log({ from: '2024-03-06T19:00:00-05:00' }), [
    'WR1004',
  ]);
  assert.deepEqual(await log({ receiptId: receipts[1].id }), ['WR1002']);
  assert.match(
    (await refused(admin.get('/movements', { to: '03/06/2024' }), 400)).message,
    /month as a word/,
  );
  await refused(admin.get('/movements', { from: '2024-13-45T00:00' }), 400);
});
