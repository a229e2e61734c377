import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReceipt, transition } from '../server/test/support/builders.js';
import { ok, PASSWORD } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import {
  field,
  fill,
  gone,
  openTab,
  pick,
  see,
  shown,
  signIn,
  tap,
} from './support/steps.js';

const startWarehouse = await preparePreview();

const NAME = "José O'Brien <b>";

test('acceptance 9: 50.00 paid of 150.00 leaves a balance of 100.00, and 120.00 is rejected', async t => {
  const { admin, warehouse, openPhone } = await startWarehouse(t);
  const agent = await warehouse.addAgent({ code: 'A100', name: NAME });
  // Far to each side of UTC, where a calendar date would slip if it could.
  const office = await openPhone({ timezoneId: 'Pacific/Kiritimati' });
  await signIn(office, admin);
  await openTab(office, 'More');
  await tap(office, 'Invoices');
  await tap(office, 'New invoice');
  await pick(office, 'Agent', 'A100');
  await fill(office, {
    Date: '6 jan 2027',
    Description: '李明 <i>storage</i>',
    Quantity: '3',
    'Unit price ($)': '50',
  });
  await see(office, '$150.00');
  await tap(office, 'Create invoice');
  await see(office, `A100 · ${NAME}`);

  await tap(office, 'Record payment');
  await fill(office, { 'Amount ($)': '50.00', Method: 'Cash' });
  await tap(office, 'Save payment');
  await see(office, 'Payment recorded');
  await tap(office, 'Record payment');
  await fill(office, { 'Amount ($)': '120.00', Method: 'Cash' });
  await tap(office, 'Save payment');
  await see(
    office,
    'That is more than the $100.00 still open on this invoice.',
  );
  assert.equal(await field(office, 'Amount ($)').inputValue(), '120.00');

  const customer = await openPhone({ timezoneId: 'Pacific/Pago_Pago' });
  await signIn(customer, { email: agent.email, password: PASSWORD });
  await openTab(customer, 'Invoices');
  await see(customer, /^Balance\s*\$100\.00$/);
  await see(customer, '06 Jan 2027');
  await tap(customer, /INV-1001/);
  await see(customer, '李明 <i>storage</i>');
});

test(
  "the movements log pages to its end, and filters by the phone's own days",
  { timeout: 120_000 },
  async t => {
    const { admin, warehouse, openPhone } = await startWarehouse(t);
    async function move(at, note) {
      const receipt = await createReceipt(warehouse.admin);
      const change = { status: 'Missing', note };
      await ok(
        transition(warehouse.admin, receipt, change, { 'Happened-At': at }),
      );
    }
    await move('2024-03-04T23:59:00-05:00', 'The night before');
    await move('2024-03-05T00:00:00-05:00', 'First thing');
    await move('2024-03-05T23:59:59-05:00', `Last thing, by ${NAME}`);
    for (let count = 0; count < 50; count++) {
      await move('2024-03-06T00:00:00-05:00', 'The day after');
    }

    const phone = await openPhone({ timezoneId: 'America/Bogota' });
    await signIn(phone, admin);
    await openTab(phone, 'More');
    await tap(phone, 'Movements log');
    await fill(phone, { From: '5 mar 2024', To: '2024-03-05' });
    await gone(phone, 'The day after');
    await see(phone, 'First thing');
    await see(phone, `Last thing, by ${NAME}`);
    assert.equal(await shown(phone, /^WR\d+$/).count(), 2);

    await fill(phone, { From: '', To: '' });
    await see(phone, 'The day after');
    await phone.page.mouse.move(200, 600);
    while (!(await shown(phone, 'The night before').count())) {
      t.signal.throwIfAborted();
      await phone.page.mouse.wheel(0, 1500);
    }
  },
);

test('a toast lets taps through to the buttons under it', async t => {
  const phone = await (await startWarehouse(t)).openPhone();
  await tap(phone, 'Forgot password?');
  await fill(phone, { Email: 'nobody@example.com' });
  await tap(phone, 'Send link');
  const takesTaps = await shown(phone, 'a link is on its way').evaluate(
    words => getComputedStyle(words).pointerEvents === 'auto',
  );
  assert.equal(takesTaps, false);
});
