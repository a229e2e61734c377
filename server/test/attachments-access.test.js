import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { now } from '../clock.js';
import { insertRecord } from '../db/records.js';
import { createReceipt, receive } from './support/builders.js';
import { attach, plantInvoice, storedFiles } from './support/pictures.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

async function withReceipt(t) {
  const warehouse = await warehouseFor(t);
  const agent = await warehouse.addAgent();
  const receipt = await createReceipt(warehouse.admin, { agentId: agent.id });
  return { ...warehouse, agent, receipt };
}

const statusesOf = (caller, { id }) =>
  Promise.all(
    ['', '/file', '/thumbnail'].map(
      async part => (await caller.get(`/attachments/${id}${part}`)).status,
    ),
  );

const SEEN = [200, 200, 200];
const HIDDEN = [404, 404, 404];

test("an agent's pictures open for them and for admins, and for no one else", async t => {
  const { admin, agent, addAgent, nobody, receipt, db } = await withReceipt(t);
  const stranger = await addAgent();
  const parents = { receipt, invoice: await plantInvoice(db, agent) };
  for (const [parentType, parent] of Object.entries(parents)) {
    const page = await ok(attach(agent, parent, { parentType }));
    assert.deepEqual(await statusesOf(agent, page), SEEN);
    assert.deepEqual(await statusesOf(admin, page), SEEN);
    assert.deepEqual(await statusesOf(stranger, page), HIDDEN);
    assert.deepEqual(await statusesOf(nobody, page), [401, 401, 401]);
    assert.deepEqual(
      await refused(stranger.delete(`/attachments/${page.id}`), 404),
      await refused(stranger.delete(`/attachments/${randomUUID()}`), 404),
    );
    await refused(attach(stranger, parent, { parentType }), 404);
    await refused(
      stranger.get(`/${parentType}s/${parent.id}/documents.pdf`),
      404,
    );
  }
});

test('an agent sees hand-over pictures, and cannot add any', async t => {
  const { admin, agent, addAgent, receipt, db } = await withReceipt(t);
  const stranger = await addAgent();
  const [movement] = (await receive(admin, receipt)).movements;
  const note = await insertRecord(db, 'deliveryNotes', {
    number: 'DN1',
    agentId: agent.id,
    status: 'Draft',
    createdAt: now(),
  });
  for (const [parentType, parent] of [
    ['movement', movement],
    ['deliveryNote', note],
  ]) {
    const photo = await ok(attach(admin, parent, { parentType }));
    assert.deepEqual(await statusesOf(agent, photo), SEEN);
    assert.deepEqual(await statusesOf(stranger, photo), HIDDEN);
    await refused(attach(agent, parent, { parentType }), 403);
  }
  assert.deepEqual(await statusesOf(agent, movement.attachments[0]), SEEN);
});

test('an agent learns no staff identity', async t => {
  const { admin, agent, receipt } = await withReceipt(t);
  await ok(attach(admin, receipt));
  await ok(attach(agent, receipt));
  const pagesFor = async caller =>
    (await ok(caller.get(`/receipts/${receipt.id}`))).attachments;
  const captions = pages => pages.map(page => [page.addedBy, page.canDelete]);

  const pages = await pagesFor(agent);
  assert.deepEqual(captions(pages), [
    ['Warehouse', false],
    ['You', true],
  ]);
  assert.ok(!JSON.stringify(pages).includes(admin.user.id));
  assert.deepEqual(captions(await pagesFor(admin)), [
    ['You', true],
    [agent.user.displayName, true],
  ]);
});

test("a reassigned receipt does not bring its former agent's uploads", async t => {
  const { admin, agent, addAgent, receipt } = await withReceipt(t);
  const owner = await addAgent();
  const theirs = await ok(attach(agent, receipt));
  const path = `/receipts/${receipt.id}`;
  await ok(
    admin.post(`${path}/reassign`, { agentId: owner.id, note: 'Wrong agent' }),
  );

  assert.deepEqual(await statusesOf(owner, theirs), HIDDEN);
  assert.deepEqual(await statusesOf(agent, theirs), HIDDEN);
  assert.deepEqual(await statusesOf(admin, theirs), SEEN);
  assert.deepEqual((await ok(owner.get(path))).attachments, []);
  await refused(owner.get(`${path}/documents.pdf`), 422, 'no_documents');
});

test('the uploader or an admin deletes, and it is recorded', async t => {
  const { admin, agent, receipt, settings } = await withReceipt(t);
  const remove = (caller, { id }, headers) =>
    caller.delete(`/attachments/${id}`, undefined, headers);
  const ours = await ok(attach(admin, receipt));
  const first = await ok(attach(agent, receipt));
  const second = await ok(attach(agent, receipt));

  await refused(remove(agent, ours), 403);
  const key = { 'idempotency-key': randomUUID() };
  assert.equal((await remove(agent, first, key)).status, 204);
  assert.equal((await remove(agent, first, key)).status, 204);
  const racing = await Promise.all([
    remove(admin, second),
    remove(admin, second),
  ]);
  assert.deepEqual(racing.map(({ status }) => status).sort(), [204, 404]);

  assert.deepEqual(await statusesOf(admin, first), HIDDEN);
  assert.deepEqual(await statusesOf(agent, ours), SEEN);
  assert.equal((await storedFiles(settings)).length, 2);
  const { items } = await ok(
    admin.get('/attachment-deletions', { parentId: receipt.id }),
  );
  assert.deepEqual(
    items.map(item => [item.attachmentId, item.uploadedBy, item.deletedBy]),
    [
      [second.id, agent.user.id, admin.user.id],
      [first.id, agent.user.id, agent.user.id],
    ],
  );
  await refused(agent.get('/attachment-deletions'), 403);
});

test('no one deletes a signature', async t => {
  const { admin, receipt } = await withReceipt(t);
  const [movement] = (await receive(admin, receipt)).movements;
  const [signature] = movement.attachments;
  assert.equal(signature.canDelete, false);
  await refused(
    admin.delete(`/attachments/${signature.id}`),
    422,
    'signature_kept',
  );
  assert.deepEqual(await statusesOf(admin, signature), SEEN);
});
