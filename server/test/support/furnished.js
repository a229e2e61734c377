import { sampleSerial } from '../../samples/serials.js';
import { createReceipt, receive, sign, transition } from './builders.js';
import { bill, pay } from './invoices.js';
import { attach } from './pictures.js';
import { dispatchOf, INSTRUCTION } from './shipping.js';
import { registered } from './trackings.js';
import { ok, warehouseFor } from './warehouse.js';

const POSITION = { lat: 25.761681, lon: -80.191788 };
const SHELF = 'SAMPLE-SHELF';
const STAFF_NOTE = 'Sample remark among staff';
const RAW_SCAN = `]C0${sampleSerial('UPS', 1)}`;

async function deliverCargo(admin, agent) {
  const tracking = await registered(admin, RAW_SCAN, { symbology: 'code-128' });
  const receipt = await createReceipt(admin, {
    agentId: agent.id,
    trackingIds: [tracking.id],
    lengthIn: 12,
    widthIn: 10,
    heightIn: 8,
  });
  const { movements } = await receive(admin, receipt, {
    ...POSITION,
    note: STAFF_NOTE,
    emailAgent: true,
  });
  const instruction = await ok(
    agent.post('/instructions', {
      ...INSTRUCTION,
      receiptId: receipt.id,
      insuranceValue: 250,
    }),
  );
  await ok(transition(admin, receipt, { status: 'Located', location: SHELF }));
  const dispatch = await dispatchOf(admin, [receipt], 'close', 'dispatch');
  const note = await ok(
    admin.post('/delivery-notes', { receiptIds: [receipt.id] }),
  );
  await ok(
    admin.post(`/delivery-notes/${note.id}/deliver`, {
      ...(await sign(admin)),
      ...POSITION,
      emailAgent: true,
    }),
  );
  return {
    tracking,
    receipt,
    instruction,
    dispatch,
    note,
    email: movements[0].email,
  };
}

/*
 * A warehouse in which `owner` has a record of every kind, made through the
 * API, and `other` has none. `staffSecrets` are the texts in those records that
 * no agent may be sent.
 */
export async function furnishedWarehouse(t, options) {
  const warehouse = await warehouseFor(t, options);
  const { admin, addAgent } = warehouse;
  const [owner, other] = [await addAgent(), await addAgent()];
  const cargo = await deliverCargo(admin, owner);
  const invoice = await bill(admin, owner, 150);
  const payment = await ok(pay(admin, invoice, 50));
  const attachment = await ok(attach(admin, cargo.receipt));
  await ok(attach(owner, invoice, { parentType: 'invoice' }));
  const mistake = await ok(attach(owner, cargo.receipt));
  await ok(owner.delete(`/attachments/${mistake.id}`));
  await warehouse.runJobs();

  const { id, email, displayName } = admin.user;
  return {
    ...warehouse,
    owner,
    other,
    records: { ...cargo, invoice, payment, attachment },
    staffSecrets: [
      id,
      email,
      displayName,
      SHELF,
      STAFF_NOTE,
      RAW_SCAN,
      ...Object.values(POSITION).map(String),
    ],
  };
}
