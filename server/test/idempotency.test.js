import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plantReceipt, RECEIPT, transition } from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const KEY = { 'idempotency-key': 'sample-key' };

test('a write sent many times at once happens once, with one answer', async t => {
  const { admin } = await warehouseFor(t);
  const reordered = Object.fromEntries(Object.entries(RECEIPT).reverse());
  const answers = await Promise.all(
    [RECEIPT, reordered, RECEIPT, RECEIPT].map(body =>
      admin.post('/receipts', body, KEY),
    ),
  );
  for (const { status, body } of answers) {
    assert.deepEqual([status, body], [201, answers[0].body]);
  }
  assert.equal((await ok(admin.get('/receipts'))).items.length, 1);
});

test('a replay gets the first answer, before any conflict check and after a restart', async t => {
  const { admin, db, restart } = await warehouseFor(t, { inMemory: false });
  const receipt = await plantReceipt(db, { status: 'InstructionGiven' });
  const step = { status: 'Missing', fromStatus: 'InstructionGiven' };
  const first = await ok(transition(admin, receipt, step, KEY));
  await ok(transition(admin, receipt, { status: 'Located', location: 'B-12' }));
  await restart();
  assert.deepEqual(await ok(transition(admin, receipt, step, KEY)), first);
});

test('a key belongs to one user and one request, and a refusal does not use it up', async t => {
  const { admin, addAdmin } = await warehouseFor(t);
  const unknownAgent = { ...RECEIPT, agentId: admin.user.id };
  await refused(
    admin.post('/receipts', unknownAgent, KEY),
    422,
    'agent_not_on_file',
  );
  const mine = await ok(admin.post('/receipts', RECEIPT, KEY));
  await refused(
    admin.post('/receipts', { ...RECEIPT, pieces: 3 }, KEY),
    422,
    'key_reused',
  );

  const theirs = await ok((await addAdmin()).post('/receipts', RECEIPT, KEY));
  assert.notEqual(theirs.id, mine.id);
});
