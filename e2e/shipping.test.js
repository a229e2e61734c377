import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSerial } from '../server/samples/serials.js';
import { samplePage } from '../server/samples/pictures.js';
import { createReceipt, receive } from '../server/test/support/builders.js';
import { until } from '../server/test/support/command.js';
import { ok, PASSWORD } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import {
  addHandOverPhoto,
  button,
  fill,
  gone,
  openTab,
  pick,
  receiveCargo,
  see,
  signIn,
  signOnPad,
  tap,
} from './support/steps.js';

const startWarehouse = await preparePreview();

async function twoPhones(t) {
  const server = await startWarehouse(t);
  const agent = await server.warehouse.addAgent({ code: 'A100' });
  const [staff, customer] = await Promise.all(
    [server.admin, { email: agent.email, password: PASSWORD }].map(
      async login => {
        const phone = await server.openPhone();
        await signIn(phone, login);
        return phone;
      },
    ),
  );
  return { ...server, agent, staff, customer };
}

async function instruct(phone) {
  await phone.page.reload();
  await tap(phone, /WR1001/);
  await tap(phone, 'Instructions');
  await tap(phone, 'Air', 'radio');
  await fill(phone, { Consignee: 'Sample Consignee', City: 'Luanda' });
  await pick(phone, 'Country', 'Angola');
  await tap(phone, 'Send instruction');
  await see(phone, 'Luanda, Angola');
}

async function openProcessing(phone) {
  await openTab(phone, 'Dispatch');
  await tap(phone, /Processing/);
}

async function locateAndOpenPallet(phone) {
  await tap(phone, /WR1001/);
  await fill(phone, { Shelf: 'B-12' });
  await tap(phone, 'Mark located');
  await see(phone, 'Nothing to pick');
  await tap(phone, 'Back');
  await tap(phone, 'New dispatch');
  await tap(phone, 'Pallet', 'radio');
  await fill(phone, { Destination: 'Luanda' });
  await tap(phone, 'Create dispatch');
  await see(phone, 'DSP1001');
}

async function closeAndDispatch(phone) {
  await tap(phone, 'Close dispatch');
  // A trial tap waits until the server has answered and the buttons are free.
  await button(phone, 'Reopen').tap({ trial: true });
  await tap(phone, 'Dispatch');
  await see(phone, 'Dispatch DSP1001?');
  await tap(phone, 'Dispatch now');
  await gone(phone, 'Reopen');
  await gone(phone, '· waiting');
}

test('an instruction reaches Processing, and its receipt ships on a pallet', async t => {
  const { warehouse, agent, staff, customer } = await twoPhones(t);
  const { admin } = warehouse;
  await receive(admin, await createReceipt(admin, { agentId: agent.id }));

  await instruct(customer);
  await see(customer, 'Instruction given');
  await openProcessing(staff);
  await see(staff, 'Instruction given');

  await locateAndOpenPallet(staff);
  await tap(staff, 'Choose');
  await tap(staff, /WR1001.*Shelf B-12/, 'checkbox');
  await tap(staff, 'Done');
  await closeAndDispatch(staff);

  await tap(customer, 'Back');
  await tap(customer, /^Shipped/, 'tab');
  await see(customer, 'Shipped (1)');
  await tap(customer, /WR1001/);
  await see(customer, 'Applied');
});

test("a box's whole life, from its scan to a signed delivery note", async t => {
  const { warehouse, inbox, staff, customer } = await twoPhones(t);
  const serial = sampleSerial('UPS', 1);
  await openTab(staff, 'Trackings');
  await tap(staff, /^Register/);
  await staff.showBarcodes(serial);
  await see(staff, 'Registered · UPS');
  await tap(staff, 'Done');
  await receiveCargo(staff, { agent: 'A100', serial: serial.slice(-4) });
  await tap(staff, 'Back');

  await instruct(customer);
  await openProcessing(staff);
  await locateAndOpenPallet(staff);
  await tap(staff, 'Scan');
  await see(staff, 'Added WR1001');
  await tap(staff, 'Done');
  await closeAndDispatch(staff);
  await tap(staff, 'Back');

  await openTab(staff, 'More');
  await tap(staff, 'Delivery notes');
  await tap(staff, 'New note');
  await tap(staff, 'Choose receipts');
  await tap(staff, /WR1001/, 'checkbox');
  await tap(staff, 'Done');
  await tap(staff, 'Create note');
  await tap(staff, 'Sign note');
  await tap(staff, 'Delivered', 'radio');
  await fill(staff, { 'Signed by': 'Sample Recipient' });
  await signOnPad(staff);
  await addHandOverPhoto(
    staff,
    await samplePage({ title: 'Sample note', lines: ['WR1001'] }),
  );
  await tap(staff, 'Email agent', 'switch');
  await tap(staff, 'Mark delivered');
  await gone(staff, 'Sign delivery note');
  await see(staff, '1 of 10');

  await customer.page.reload();
  await see(customer, 'Signed by Sample Recipient');
  const { items } = await ok(warehouse.admin.get('/receipts'));
  const { movements } = await ok(
    warehouse.admin.get(`/receipts/${items[0].id}`),
  );
  assert.deepEqual(movements.map(({ toStatus }) => toStatus).reverse(), [
    'Received',
    'InstructionGiven',
    'Located',
    'Packed',
    'Shipped',
    'Delivered',
  ]);
  await until(() =>
    inbox.messages.some(
      ({ subject }) => subject === 'Delivery note DN1001 delivered',
    ),
  );
});
