import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sampleSerial } from '../samples/serials.js';
import {
  createReceipt,
  plantReceipt,
  receive,
  transition,
} from './support/builders.js';
import { startServe, until } from './support/command.js';
import { emptyStorage, POSTGRES_URL } from './support/database.js';
import { bill, pay } from './support/invoices.js';
import { callerOver } from './support/over-http.js';
import { attach, storedFiles } from './support/pictures.js';
import {
  dispatchOf,
  pack,
  plantLocated,
  readReceipt,
  step,
} from './support/shipping.js';
import { register } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const times = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, turn) => send(turn)));

// How many answers had each status, such as { 201: 1, 409: 7 }.
function tally(answers) {
  const counts = {};
  answers.forEach(({ status }) => (counts[status] = (counts[status] ?? 0) + 1));
  return counts;
}

test(
  'two servers that start together on an empty PostgreSQL both come up',
  { skip: !POSTGRES_URL },
  async t => {
    const storage = await emptyStorage();
    t.after(storage.remove);
    const servers = await times(2, () => startServe(t, storage));
    const nobody = callerOver(servers);
    assert.deepEqual(tally(await times(2, () => nobody.get('/health'))), {
      200: 2,
    });
    await Promise.all(servers.map(server => server.stop()));
  },
);

test('two server processes on one database and one files folder', async t => {
  const warehouse = await warehouseFor(t, { inMemory: false });
  const { db, inbox, settings } = warehouse;
  const servers = await times(2, () =>
    startServe(t, settings, { SMTP_URL: inbox.url }),
  );
  const admin = callerOver(servers, warehouse.admin.accessToken);
  const agent = await warehouse.addAgent();
  const agentId = agent.id;

  await t.test('never overpay an invoice', async () => {
    const invoice = await bill(admin, agent, 100);
    assert.deepEqual(tally(await times(20, () => pay(admin, invoice, 30))), {
      201: 3,
      422: 17,
    });
    assert.equal((await ok(admin.get(`/invoices/${invoice.id}`))).paid, 90);
  });

  await t.test('take a replayed write once', async () => {
    const { id } = await bill(admin, agent, 100);
    const payment = { amount: 10, date: '2027-01-06', method: 'Cash' };
    const key = { 'idempotency-key': randomUUID() };
    const answers = await times(8, () =>
      ok(admin.post(`/invoices/${id}/payments`, payment, key)),
    );
    assert.equal(new Set(answers.map(answer => answer.id)).size, 1);
    assert.equal((await ok(admin.get(`/invoices/${id}`))).paid, 10);
  });

  await t.test('let one of several transitions through', async () => {
    const fromStatus = 'InstructionGiven';
    const receipt = await plantReceipt(db, { agentId, status: fromStatus });
    const answers = await times(8, turn =>
      transition(admin, receipt, {
        fromStatus,
        status: 'Located',
        location: `B-${turn}`,
      }),
    );
    assert.deepEqual(tally(answers), { 200: 1, 409: 7 });
    assert.equal((await readReceipt(admin, receipt)).movements.length, 1);
  });

  await t.test('pack a receipt once, and ship it once', async () => {
    const receipt = await plantLocated(db, { agentId });
    const dispatches = await times(6, () => dispatchOf(admin, []));
    const packed = await times(6, turn =>
      pack(admin, dispatches[turn], receipt),
    );
    const winners = packed.filter(({ status }) => status < 300);
    assert.equal(winners.length, 1);
    await ok(step(admin, winners[0].body, 'close'));
    const sent = await times(6, () =>
      step(admin, winners[0].body, 'dispatch', { fromStatus: 'Closed' }),
    );
    assert.deepEqual(tally(sent), { 200: 1, 409: 5 });
    const { movements } = await readReceipt(admin, receipt);
    assert.deepEqual(
      movements.map(({ type }) => type),
      ['Dispatched', 'Packed'],
    );
  });

  await t.test('keep ten attachments, which either can serve', async () => {
    const receipt = await createReceipt(admin, { agentId });
    const answers = await times(16, () => attach(admin, receipt));
    assert.deepEqual(tally(answers), { 201: 10, 422: 6 });
    assert.equal((await storedFiles(settings)).length, 20);
    const [{ id }] = (await readReceipt(admin, receipt)).attachments;
    const files = await times(2, () => admin.get(`/attachments/${id}/file`));
    assert.deepEqual(tally(files), { 200: 2 });
  });

  await t.test('register a box once', async () => {
    const answers = await times(12, () =>
      register(admin, sampleSerial('UPS', 1)),
    );
    assert.deepEqual(tally(answers), { 200: 11, 201: 1 });
    assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
  });

  await t.test('both turn away a deactivated agent at once', async () => {
    const { id, accessToken } = await warehouse.addAgent();
    const leaver = callerOver(servers, accessToken);
    await times(2, () => ok(leaver.get('/receipts')));
    await ok(admin.patch(`/agents/${id}`, { active: false }));
    await times(2, () => refused(leaver.get('/receipts'), 401));
  });

  await t.test('number receipts apart, and send each email once', async () => {
    const receipts = await times(16, async () =>
      receive(admin, await createReceipt(admin, { agentId }), {
        emailAgent: true,
      }),
    );
    const queued = () => ok(admin.get('/email-requests', { state: 'Queued' }));
    await until(async () => (await queued()).items.length === 0);
    await Promise.all(servers.map(server => server.stop()));
    assert.deepEqual(
      inbox.messages.map(({ subject }) => subject.split(' ')[0]).sort(),
      [...new Set(receipts.map(({ number }) => number))].sort(),
    );
  });
});
