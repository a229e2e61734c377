// More kills: KILLS=100 node --test server/test/kills.test.js
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { samplePage } from '../samples/pictures.js';
import { sampleSerial } from '../samples/serials.js';
import { createReceipt, receive, transition } from './support/builders.js';
import { startServe, until } from './support/command.js';
import { POSTGRES_URL } from './support/database.js';
import { bill, pay } from './support/invoices.js';
import { callerOver } from './support/over-http.js';
import { attach } from './support/pictures.js';
import { dispatchOf, INSTRUCTION, readReceipt } from './support/shipping.js';
import { registered } from './support/trackings.js';
import { ok, warehouseFor } from './support/warehouse.js';

// PostgreSQL outlives the server, so less of it is at stake.
const KILLS = Number(process.env.KILLS ?? (POSTGRES_URL ? 6 : 20));
const PHONES = 4;

// Waits for every one, so that a failure leaves nothing running behind it.
const allOf = work => Promise.allSettled(work).then(() => Promise.all(work));

// Sends each write as a phone does: again under the same key until it is answered.
function phoneOf(line, accessToken) {
  const persist = method => async (url, body) => {
    const key = { 'idempotency-key': randomUUID() };
    for (;;) {
      const { server } = line;
      const send = callerOver([server], accessToken)[method];
      const answer = await send(url, body, key).catch(() => null);
      if (answer) {
        line.answered += 1;
        return answer;
      }
      line.cut += 1;
      await until(() => line.server !== server);
    }
  };
  return {
    post: persist('post'),
    upload: persist('upload'),
    delete: persist('delete'),
  };
}

// Every step here was acknowledged by the time this returns.
async function handleOneBox({ admin, agent, agentId, file }, count) {
  const tracking = await registered(admin, sampleSerial('UPS', count));
  const receipt = await createReceipt(admin, {
    agentId,
    trackingIds: [tracking.id],
  });
  const mistake = await ok(attach(agent, receipt, { file }));
  await receive(admin, receipt, { emailAgent: true });
  await ok(
    agent.post('/instructions', { ...INSTRUCTION, receiptId: receipt.id }),
  );
  const page = await ok(attach(agent, receipt, { file }));
  await ok(transition(admin, receipt, { status: 'Located', location: 'B-12' }));
  await ok(agent.delete(`/attachments/${mistake.id}`));
  await dispatchOf(admin, [receipt], 'close', 'dispatch');
  const invoice = await bill(admin, { id: agentId }, 100);
  await ok(pay(admin, invoice, 40));
  return { tracking, receipt, page, invoice };
}

async function assertWhole(admin, { tracking, receipt, page, invoice }, file) {
  const { status, movements, trackings, attachments } = await readReceipt(
    admin,
    receipt,
  );
  assert.deepEqual(
    [status, ...movements.map(({ toStatus }) => toStatus)],
    ['Shipped', 'Shipped', 'Packed', 'Located', 'InstructionGiven', 'Received'],
  );
  assert.deepEqual(
    [...trackings, ...attachments].map(({ id }) => id),
    [tracking.id, page.id],
  );
  assert.ok(
    file.equals((await admin.get(`/attachments/${page.id}/file`)).bytes),
  );
  const { paid, payments } = await ok(admin.get(`/invoices/${invoice.id}`));
  assert.deepEqual([paid, payments.length], [40, 1]);
}

async function workThroughKills(t, kills, seed) {
  const warehouse = await warehouseFor(t, { inMemory: false, rateLimit: 0 });
  const { admin, settings, inbox } = warehouse;
  const agent = await warehouse.addAgent();
  // With no other connection open, each start has to recover the database.
  await warehouse.app.close();
  const serve = () =>
    startServe(t, settings, { SMTP_URL: inbox.url, RATE_LIMIT: '0' });

  const line = { server: await serve(), answered: 0, cut: 0 };
  const shift = {
    admin: phoneOf(line, admin.accessToken),
    agent: phoneOf(line, agent.accessToken),
    agentId: agent.id,
    file: await samplePage({ title: 'Sample', lines: ['Sample line'] }),
  };
  const boxes = [];
  let started = 0;
  let killing = true;

  async function keepWorking() {
    while (killing) {
      boxes.push(await handleOneBox(shift, started++));
    }
  }

  async function keepKilling() {
    const moments = fc.tuple(fc.integer({ min: 3, max: 25 }), fc.nat(20));
    for (const [writes, ms] of fc.sample(moments, {
      seed,
      numRuns: kills,
      unbiased: true,
    })) {
      const due = line.answered + writes;
      await until(() => line.answered >= due || !killing);
      if (!killing) {
        return;
      }
      await sleep(ms);
      await line.server.stop('SIGKILL');
      line.server = await serve();
    }
  }

  // Whichever ends first, by a failure too, ends the others.
  const loops = [keepKilling, ...Array(PHONES).fill(keepWorking)].map(loop =>
    loop().finally(() => (killing = false)),
  );
  await allOf(loops);
  await line.server.stop('SIGKILL');
  t.diagnostic(`${line.answered} writes acknowledged, ${line.cut} cut off`);
  assert.ok(line.cut >= kills);

  await warehouse.restart();
  const { db } = warehouse;
  for (const box of boxes) {
    await assertWhole(admin, box, shift.file);
  }
  const perBox = {
    trackings: 1,
    receipts: 1,
    dispatches: 1,
    invoices: 1,
    instructions: 1,
    attachments: 2,
    emailRequests: 2,
    movements: 7,
  };
  for (const [table, each] of Object.entries(perBox)) {
    const rows = await db.selectFrom(table).select('id').execute();
    assert.equal(rows.length, each * boxes.length, table);
  }
  for (const { id } of await db
    .selectFrom('attachments')
    .select('id')
    .execute()) {
    await ok(admin.get(`/attachments/${id}/file`));
    await ok(admin.get(`/attachments/${id}/thumbnail`));
  }
  if (!POSTGRES_URL) {
    const { rows } = await sql`pragma integrity_check`.execute(db);
    assert.deepEqual(rows, [{ integrityCheck: 'ok' }]);
  }
}

// In two warehouses side by side, since starting a server takes most of the time.
test(`${KILLS} kills under load lose nothing and double nothing`, async t => {
  await allOf(
    [1, 2].map(seed => workThroughKills(t, Math.ceil(KILLS / 2), seed)),
  );
});
