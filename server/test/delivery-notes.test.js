import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { plantReceipt, sign, transition } from './support/builders.js';
import { plantLocated, readReceipt } from './support/shipping.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const idsOf = receipts => ({ receiptIds: receipts.map(({ id }) => id) });
const typesOf = ({ movements }) => movements.map(({ type }) => type);

async function draftedNote(t) {
  const warehouse = await warehouseFor(t);
  const { admin, db } = warehouse;
  const agent = await warehouse.addAgent();
  const shipped = (agentId = agent.id) =>
    plantLocated(db, { agentId, status: 'Shipped' });
  const receipts = [await shipped(), await shipped()];
  const draft = some => admin.post('/delivery-notes', idsOf(some));
  const note = await ok(draft(receipts));
  const step = (verb, body = {}, { id } = note) =>
    admin.post(`/delivery-notes/${id}/${verb}`, body);
  return { ...warehouse, agent, shipped, receipts, draft, note, step };
}

test('a note is signed, then delivers all its receipts with one email', async t => {
  const { admin, agent, receipts, note, step, inbox, runJobs } =
    await draftedNote(t);
  assert.deepEqual([note.number, note.status], ['DN1001', 'Draft']);
  const signed = await ok(step('sign', await sign(admin)));
  assert.deepEqual(
    [signed.status, signed.signerName],
    ['Signed', 'Sample Signer'],
  );
  assert.equal(signed.receipts[0].status, 'Shipped');

  const delivered = await ok(step('deliver', { emailAgent: true }));
  assert.deepEqual(typesOf(delivered), ['Delivered', 'NoteSigned']);
  for (const receipt of receipts) {
    const { status, movements } = await readReceipt(agent, receipt);
    assert.deepEqual([status, movements.length], ['Delivered', 1]);
    assert.equal(movements[0].signer, 'Sample Signer');
    await ok(agent.get(`/attachments/${movements[0].attachments[0].id}/file`));
  }

  await runJobs();
  assert.equal(inbox.messages.length, 1);
  assert.equal(inbox.messages[0].subject, 'Delivery note DN1001 delivered');
  assert.match(inbox.messages[0].text, /WR1001[^]*WR1002/);
  const listed = status => ok(admin.get('/delivery-notes', { status }));
  assert.deepEqual((await listed('Draft,Signed')).items, []);
  assert.deepEqual(
    (await listed('Delivered')).items[0].receiptIds,
    note.receiptIds,
  );
});

test('a draft is signed and delivered in one step, never without a signature', async t => {
  const { admin, step, db } = await draftedNote(t);
  const signature = await sign(admin);
  for (const verb of ['sign', 'deliver']) {
    await refused(step(verb, { signer: 'Sample' }), 422, 'signature_needed');
    await refused(
      step(verb, { ...signature, signer: ' ' }),
      422,
      'signer_needed',
    );
  }
  const delivered = await ok(
    step('deliver', { ...signature, emailAgent: true }),
  );
  assert.deepEqual(typesOf(delivered), ['Delivered', 'NoteSigned']);
  assert.equal(
    (await db.selectFrom('emailRequests').select('id').execute()).length,
    1,
  );
  await refused(step('deliver'), 422, 'step_not_allowed');
});

test("a note covers one agent's shipped receipts", async t => {
  const { addAgent, agent, db, draft, receipts, shipped } =
    await draftedNote(t);
  const foreign = await shipped((await addAgent()).id);
  const unshipped = await plantReceipt(db, { agentId: agent.id });
  await refused(draft([]), 422, 'invalid');
  await refused(draft([...receipts, foreign]), 422, 'several_agents');
  await refused(draft([...receipts, unshipped]), 422, 'not_shipped');
  await refused(draft([{ id: randomUUID() }]), 422, 'unknown_receipt');
  const twice = await ok(draft([foreign, foreign]));
  assert.deepEqual(twice.receiptIds, [foreign.id]);
});

test('a draft can be edited, but not behind its signer or after signing', async t => {
  const { admin, note, receipts, step } = await draftedNote(t);
  const edit = some => admin.patch(`/delivery-notes/${note.id}`, idsOf(some));
  assert.deepEqual((await ok(edit([receipts[1]]))).receiptIds, [
    receipts[1].id,
  ]);
  const unaware = { ...(await sign(admin)), fromReceiptIds: note.receiptIds };
  await refused(step('sign', unaware), 409);
  await ok(step('sign', await sign(admin)));
  const { current } = await refused(edit(receipts), 409);
  assert.equal(current.status, 'Signed');
});

test('a receipt that came back stops the whole delivery', async t => {
  const { admin, note, receipts, step } = await draftedNote(t);
  await ok(step('sign', await sign(admin)));
  await ok(
    transition(admin, receipts[1], { status: 'Located', note: 'Returned' }),
  );
  const { message, current } = await refused(step('deliver'), 409);
  assert.match(message, /^WR1002 is located/);
  assert.deepEqual([current.id, current.status], [note.id, 'Signed']);
  assert.equal((await readReceipt(admin, receipts[0])).status, 'Shipped');
});

test('a receipt handed over by itself stops a draft, but not a signed note', async t => {
  const { admin, draft, receipts, step } = await draftedNote(t);
  const rival = await ok(draft(receipts));
  await ok(step('sign', await sign(admin)));
  const byItself = { status: 'Delivered', ...(await sign(admin)) };
  await ok(transition(admin, receipts[0], byItself));

  await refused(step('deliver', await sign(admin), rival), 409);
  await ok(step('deliver'));
  for (const receipt of receipts) {
    assert.deepEqual(typesOf(await readReceipt(admin, receipt)), ['Delivered']);
  }
});

test('of two drafts that race for a receipt, one is signed and delivered once', async t => {
  const { admin, draft, note, receipts, step } = await draftedNote(t);
  const notes = [note, await ok(draft(receipts))];
  const signatures = [await sign(admin), await sign(admin)];
  const signings = await Promise.all(
    notes.map((each, index) => step('sign', signatures[index], each)),
  );
  assert.deepEqual(signings.map(({ status }) => status).sort(), [200, 422]);

  const signed = signings.find(({ status }) => status === 200).body;
  const deliver = () => step('deliver', { fromStatus: 'Signed' }, signed);
  const deliveries = await Promise.all([deliver(), deliver(), deliver()]);
  assert.deepEqual(
    deliveries.map(({ status }) => status).sort(),
    [200, 409, 409],
  );
  assert.equal((await readReceipt(admin, receipts[0])).movements.length, 1);
});

test('a draft whose receipts were all reassigned cannot be signed', async t => {
  const { admin, addAgent, receipts, step } = await draftedNote(t);
  const reassignment = { agentId: (await addAgent()).id, note: 'Wrong owner' };
  for (const { id } of receipts) {
    await ok(admin.post(`/receipts/${id}/reassign`, reassignment));
  }
  await refused(step('sign', await sign(admin)), 422, 'note_empty');
});
