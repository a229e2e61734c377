import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReceipt, transition } from '../server/test/support/builders.js';
import { ok } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import {
  button,
  fill,
  gone,
  openTab,
  see,
  signInForOffline,
  signOnPad,
  tap,
} from './support/steps.js';

const startWarehouse = await preparePreview();

/** An admin with `count` shipped receipts to deliver, who has just lost the network. */
async function startRound(t, count) {
  const { admin, warehouse, openPhone } = await startWarehouse(t);
  const { id: agentId } = await warehouse.addAgent();
  const receipts = [];
  while (receipts.length < count) {
    const receipt = await createReceipt(warehouse.admin, { agentId });
    const shipped = { status: 'Shipped', note: 'Sample' };
    receipts.push(await ok(transition(warehouse.admin, receipt, shipped)));
  }

  const phone = await openPhone();
  await signInForOffline(phone, admin);
  await openTab(phone, 'More');
  await tap(phone, 'Deliver cargo');
  await see(phone, 'WR1001');
  await phone.goOffline();
  await see(phone, 'Offline');

  const reread = ({ id }) => ok(warehouse.admin.get(`/receipts/${id}`));
  return { phone, warehouse, receipts, reread };
}

async function deliver(phone, { number }) {
  await tap(phone, new RegExp(number));
  await fill(phone, { "Recipient's name": 'Sample Recipient' });
  await signOnPad(phone);
  await tap(phone, 'Mark delivered');
  await see(phone, `${number} marked delivered. Waiting to sync.`);
}

test('12. a delivery made offline outlives a reload, then syncs', async t => {
  const { phone, receipts, reread } = await startRound(t, 1);
  await deliver(phone, receipts[0]);
  await see(phone, 'Nothing to deliver');

  await phone.page.reload();
  await button(phone, '1 waiting to sync').waitFor();
  await tap(phone, 'Back');
  await tap(phone, 'Receipts');
  await tap(phone, /^Shipped/, 'tab');
  await tap(phone, /WR1001/);
  await see(phone, 'Delivered · waiting');
  await button(phone, 'Signature').waitFor();
  assert.equal((await reread(receipts[0])).status, 'Shipped');

  await phone.goOnline();
  await gone(phone, '· waiting');
  await see(phone, 'Signed by Sample Recipient');
  const { status, movements } = await reread(receipts[0]);
  assert.equal(status, 'Delivered');
  assert.deepEqual(
    movements.map(({ type }) => type),
    ['Delivered', 'StatusChanged'],
  );
  assert.equal(movements[0].attachments[0].kind, 'signature');
});

test("a colleague's change is reviewed, then overridden or left", async t => {
  const { phone, warehouse, receipts, reread } = await startRound(t, 2);
  const colleague = await warehouse.addAdmin();
  const recall = { status: 'Located', location: 'B-12', note: 'Never left' };
  for (const receipt of receipts) {
    await deliver(phone, receipt);
    await ok(transition(colleague, receipt, recall));
  }

  await phone.goOnline();
  await tap(phone, '2 waiting to sync, 2 to review');
  await see(phone, 'Shipped → Delivered');
  await see(phone, 'Never left');

  await tap(phone, 'Discard');
  await see(phone, 'This also deletes the signature');
  await tap(phone, 'Discard');
  await gone(phone, 'Deliver WR1002');
  await tap(phone, 'Reapply');
  await see(phone, 'Everything is synced');

  const [reapplied, discarded] = await Promise.all(receipts.map(reread));
  assert.equal(discarded.status, 'Located');
  const [{ type, fromStatus, toStatus, attachments }] = reapplied.movements;
  assert.deepEqual(
    [type, fromStatus, toStatus, attachments[0].kind],
    ['StatusChanged', 'Located', 'Delivered', 'signature'],
  );
});
