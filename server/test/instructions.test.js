import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptsInstruction, RECEIPT_STATUSES } from '../../rules/statuses.js';
import { plantReceipt } from './support/builders.js';
import { INSTRUCTION, readReceipt } from './support/shipping.js';
import { ADMIN_EMAIL, ok, refused, warehouseFor } from './support/warehouse.js';

async function receivedCargo(t) {
  const warehouse = await warehouseFor(t);
  const agent = await warehouse.addAgent();
  const receipt = await plantReceipt(warehouse.db, {
    agentId: agent.id,
    status: 'Received',
  });
  const instruct = (details, caller = agent) =>
    caller.post('/instructions', {
      ...INSTRUCTION,
      receiptId: receipt.id,
      ...details,
    });
  return { ...warehouse, agent, receipt, instruct };
}

test('an instruction puts the receipt in Processing and emails the staff', async t => {
  const { admin, agent, receipt, instruct, inbox, runJobs } =
    await receivedCargo(t);
  const { status, body } = await instruct({
    mode: 'AIR',
    country: ' co ',
    insuranceValue: '$1,250.50',
  });
  assert.equal(status, 201);
  assert.deepEqual(
    [body.mode, body.country, body.insuranceValue, body.state],
    ['air', 'CO', 1250.5, 'Open'],
  );

  const detail = await readReceipt(agent, receipt);
  assert.deepEqual(detail.instruction, body);
  assert.equal(detail.movements.length, 1);
  const processing = await ok(
    admin.get('/receipts', { status: 'InstructionGiven,Missing' }),
  );
  assert.equal(processing.items[0].id, receipt.id);

  await runJobs();
  assert.equal(inbox.messages.length, 1);
  assert.match(JSON.stringify(inbox.messages[0].to), new RegExp(ADMIN_EMAIL));
  assert.match(inbox.messages[0].text, /Bogotá, Colombia/);
});

test('a new instruction cancels the last, also when several race', async t => {
  const { agent, receipt, instruct } = await receivedCargo(t);
  await Promise.all(
    ['air', 'ocean', 'ground'].map(mode => ok(instruct({ mode }))),
  );

  const { items } = await ok(agent.get('/instructions'));
  assert.deepEqual(
    items.map(({ state }) => state),
    ['Open', 'Cancelled', 'Cancelled'],
  );
  const detail = await readReceipt(agent, receipt);
  assert.equal(detail.instruction.id, items[0].id);
  assert.equal(detail.movements.length, 3);
});

test('only a received or instructed receipt takes an instruction', async t => {
  const { db, agent, instruct } = await receivedCargo(t);
  for (const status of RECEIPT_STATUSES) {
    const receipt = await plantReceipt(db, { agentId: agent.id, status });
    const answer = await instruct({ receiptId: receipt.id });
    assert.equal(answer.status, acceptsInstruction(status) ? 201 : 422, status);
  }
});

test("only the receipt's agent gives or reads its instruction", async t => {
  const { admin, addAgent, instruct } = await receivedCargo(t);
  const other = await addAgent();
  const { id } = await ok(instruct());
  await refused(instruct({}, other), 404);
  await refused(instruct({}, admin), 403);
  await refused(other.get(`/instructions/${id}`), 404);
  assert.deepEqual((await ok(other.get('/instructions'))).items, []);
  assert.equal((await ok(admin.get(`/instructions/${id}`))).state, 'Open');
});

test('each bad field is named, and the last instruction stands', async t => {
  const { agent, receipt, instruct } = await receivedCargo(t);
  const standing = await ok(instruct());
  const bad = {
    mode: 'rail',
    consignee: ' ',
    city: '',
    country: 'ZZ',
    insuranceValue: '1,250',
  };
  const { fields } = await refused(instruct(bad), 422);
  assert.deepEqual(Object.keys(fields).sort(), Object.keys(bad).sort());
  await refused(instruct({ id: standing.id }), 409, 'id_taken');
  assert.deepEqual((await readReceipt(agent, receipt)).instruction, standing);
});
