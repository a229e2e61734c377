import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordMovement } from '../resources/movements/record.js';
import { changeStatus } from '../resources/receipts/change-status.js';
import {
  createReceipt,
  plantDeliveryNote,
  plantInstruction,
  plantReceipt,
  receive,
  sign,
  transition,
} from './support/builders.js';
import { ADMIN_EMAIL, ok, refused, warehouseFor } from './support/warehouse.js';

const HOUR = 3_600_000;
const AWKWARD_NAME = "Sample O'Café <b> 李明";

async function receiveWithEmail({ admin, addAgent }, details) {
  const agent = await addAgent();
  const receipt = await createReceipt(admin, { agentId: agent.id, ...details });
  const [{ id: movementId }] = (
    await receive(admin, receipt, { emailAgent: true })
  ).movements;
  const request = async () =>
    (await ok(admin.get('/email-requests', { movementId }))).items[0];
  return { agent, receipt, request };
}

test('receiving queues an email, which is then sent with names as text', async t => {
  const warehouse = await warehouseFor(t);
  const { agent, request } = await receiveWithEmail(warehouse, {
    shipperName: AWKWARD_NAME,
  });
  assert.equal((await request()).state, 'Queued');

  await warehouse.runJobs();
  const { state, attempts, to, template } = await request();
  assert.deepEqual(
    [state, attempts, to, template],
    ['Sent', 1, [agent.email], 'received'],
  );
  const [mail] = warehouse.inbox.messages;
  assert.deepEqual(
    [mail.to, mail.subject],
    [[agent.email], 'WR1001 received at the warehouse'],
  );
  assert.ok(mail.text.includes(`Shipper: ${AWKWARD_NAME}`));
  assert.ok(mail.html.includes('Sample O&#39;Café &lt;b&gt; 李明'));
  assert.equal(
    (await ok(warehouse.admin.get('/movements'))).items[0].emailSent,
    true,
  );
});

test('no email goes out with the toggle off, or to the UNKNOWN agent', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  await receive(
    admin,
    await createReceipt(admin, { agentId: (await addAgent()).id }),
  );
  await receive(admin, await createReceipt(admin), { emailAgent: true });
  assert.deepEqual((await ok(admin.get('/email-requests'))).items, []);
});

test('the delivery, delivery note and instruction emails give their facts', async t => {
  const { admin, addAgent, db, inbox, runJobs } = await warehouseFor(t);
  const agent = await addAgent();
  const shipped = await plantReceipt(db, {
    agentId: agent.id,
    status: 'Shipped',
  });
  await ok(
    transition(admin, shipped, {
      status: 'Delivered',
      emailAgent: true,
      ...(await sign(admin)),
    }),
  );
  const note = await plantDeliveryNote(db, shipped, 'Signed');
  await recordMovement(db, admin.user, {
    type: 'NoteSigned',
    toStatus: 'Signed',
    deliveryNoteId: note.id,
    email: { template: 'deliveryNote', agentId: agent.id },
  });
  const received = await plantReceipt(db, {
    agentId: agent.id,
    status: 'Received',
  });
  const { id: instructionId } = await plantInstruction(db, received, {
    insuranceCents: 125_000,
  });
  await changeStatus(db, agent.user, received, {
    status: 'InstructionGiven',
    instructionId,
    email: 'instruction',
  });

  await runJobs();
  const about = subject =>
    inbox.messages.find(mail => mail.subject === subject);
  assert.match(about('WR1001 delivered').text, /Signed by: Sample Signer/);
  assert.match(
    about(`Delivery note ${note.number} signed`).text,
    /WR1001: Sample goods \(2 pieces, 12.5 lb\)/,
  );
  const instruction = about('Shipping instruction for WR1002');
  assert.deepEqual(instruction.to, [ADMIN_EMAIL]);
  assert.match(
    instruction.text,
    /Bogotá, Colombia\s+Insurance value: \$1,250.00/,
  );
});

test('with SMTP down it is retried three times across restarts, fails, and can be resent', async t => {
  const warehouse = await warehouseFor(t, {
    inMemory: false,
    emailRetryDelaysMs: [HOUR, HOUR, HOUR],
  });
  const { admin, inbox } = warehouse;
  inbox.accepting = false;
  const { agent, receipt, request } = await receiveWithEmail(warehouse);
  const progress = [];
  while (progress.length < 5) {
    await warehouse.runJobs();
    const { state, attempts } = await request();
    progress.push(`${state} ${attempts}`);
    await warehouse.db.updateTable('jobs').set({ dueAt: '2020' }).execute();
    if (progress.length === 2) {
      await warehouse.restart();
    }
  }
  assert.deepEqual(progress, [
    'Queued 1',
    'Queued 2',
    'Queued 3',
    'Failed 4',
    'Failed 4',
  ]);
  const { email } = (await ok(admin.get(`/receipts/${receipt.id}`)))
    .movements[0];
  assert.equal(email.state, 'Failed');
  assert.match(email.error, /switched off/);

  inbox.accepting = true;
  await ok(
    admin.patch(`/agents/${agent.id}`, { email: 'corrected@example.com' }),
  );
  await ok(admin.post(`/email-requests/${email.id}/resend`));
  await refused(admin.post(`/email-requests/${email.id}/resend`), 409);
  await warehouse.runJobs();
  assert.deepEqual(
    inbox.messages.map(mail => mail.to),
    [['corrected@example.com']],
  );
});

test('with no SMTP server an email fails with that reason', async t => {
  const warehouse = await warehouseFor(t, { smtpUrl: undefined });
  const { request } = await receiveWithEmail(warehouse);
  await warehouse.runJobs();
  const { state, error } = await request();
  assert.equal(state, 'Failed');
  assert.match(error, /No SMTP server/);
});
