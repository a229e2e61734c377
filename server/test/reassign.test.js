import assert from 'node:assert/strict';
import { test } from 'node:test';
import { samplePage } from '../samples/pictures.js';
import {
  createReceipt,
  plantDeliveryNote,
  plantDispatch,
  plantInstruction,
  plantReceipt,
  receive,
  transition,
} from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const reassign = (admin, receipt, agent, note = 'Label misread') =>
  admin.post(`/receipts/${receipt.id}/reassign`, { agentId: agent.id, note });

test('a box of unknown owner is given to an agent, with a note in the log', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const agent = await addAgent({ code: 'A100' });
  const receipt = await receive(admin, await createReceipt(admin));
  assert.ok(
    (await refused(reassign(admin, receipt, agent, ''), 422)).fields.note,
  );

  const { status, movements } = await ok(reassign(admin, receipt, agent));
  assert.deepEqual(
    [status, movements.length, movements[0].type, movements[0].note],
    [
      'Received',
      2,
      'StatusChanged',
      'Reassigned from UNKNOWN to A100: Label misread',
    ],
  );
  await ok(agent.get(`/receipts/${receipt.id}`));
  await refused(reassign(admin, receipt, agent), 422, 'same_agent');
});

test('the new agent sees nothing that the former one wrote or uploaded', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const [former, next] = [await addAgent(), await addAgent()];
  const receipt = await receive(
    admin,
    await createReceipt(admin, { agentId: former.id }),
  );
  await ok(
    transition(admin, receipt, {
      status: 'InstructionGiven',
      note: 'By phone',
    }),
  );
  await plantInstruction(db, receipt);
  const document = {
    parentType: 'receipt',
    parentId: receipt.id,
    kind: 'document',
  };
  const file = await samplePage({ title: 'Sample', lines: ['Sample line'] });
  const upload = await ok(former.upload('/attachments', { ...document, file }));

  const forStaff = await ok(reassign(admin, receipt, next));
  assert.deepEqual(
    [forStaff.status, forStaff.instruction, forStaff.attachments.length],
    ['Received', null, 1],
  );
  assert.deepEqual(
    (await ok(next.get(`/receipts/${receipt.id}`))).attachments,
    [],
  );
  await refused(former.get(`/receipts/${receipt.id}`), 404);
  for (const agent of [former, next]) {
    await refused(agent.get(`/attachments/${upload.id}/file`), 404);
  }

  const shipped = await plantReceipt(db, {
    agentId: former.id,
    status: 'Shipped',
  });
  await plantInstruction(db, shipped, { state: 'Applied' });
  await ok(reassign(admin, shipped, next));
  assert.equal(
    (await ok(next.get(`/receipts/${shipped.id}`))).instruction,
    null,
  );
});

test('a reassigned receipt leaves its dispatch and draft notes, but not a signed note', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const { id: dispatchId } = await plantDispatch(db);
  const packed = await plantReceipt(db, {
    status: 'Packed',
    location: 'B-12',
    dispatchId,
  });
  await plantDeliveryNote(db, packed, 'Draft');
  const moved = await ok(reassign(admin, packed, agent));
  assert.deepEqual([moved.status, moved.dispatchId], ['Located', null]);
  assert.deepEqual(
    await db.selectFrom('deliveryNoteReceipts').selectAll().execute(),
    [],
  );

  const signedFor = await plantReceipt(db, { status: 'Shipped' });
  await plantDeliveryNote(db, signedFor, 'Signed');
  await refused(reassign(admin, signedFor, agent), 422, 'on_delivery_note');
  await refused(agent.get(`/receipts/${signedFor.id}`), 404);
});
