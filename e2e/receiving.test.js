import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleBoxPhoto } from '../server/samples/pictures.js';
import { ok } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import {
  addHandOverPhoto,
  button,
  CARGO,
  fill,
  gone,
  openTab,
  pick,
  see,
  signIn,
  signOnPad,
  tap,
} from './support/steps.js';

const SERIAL = '1Z999AA10123456784';
const AGENT = { email: 'a100@example.com', password: 'sample password' };

const startWarehouse = await preparePreview();

test('a box is scanned, received and found by its agent', async t => {
  // With this many retries, an email stays queued until the inbox takes it.
  const { admin, inbox, warehouse, openPhone } = await startWarehouse(t, {
    emailRetryDelaysMs: Array(120).fill(500),
  });
  const listed = async path => (await ok(warehouse.admin.get(path))).items;
  const phone = await openPhone();

  async function scanAtRegistration(verdict) {
    await openTab(phone, 'Trackings');
    await tap(phone, 'Register trackings');
    await phone.showBarcodes(SERIAL);
    await see(phone, verdict);
    await phone.showBarcodes();
  }

  await t.test('1. the admin creates agent A100', async () => {
    await signIn(phone, admin);
    await openTab(phone, 'More');
    await tap(phone, 'Agents');
    await tap(phone, 'New agent');
    await fill(phone, {
      Code: 'A100',
      Name: 'Sample Imports',
      Email: AGENT.email,
      Password: AGENT.password,
    });
    await tap(phone, 'Save');
    await button(phone, /Sample Imports.*A100/).waitFor();
    await tap(phone, 'Back');
  });

  await t.test('2. a scanned tracking is listed, with a movement', async () => {
    await scanAtRegistration('Registered · UPS');
    await tap(phone, 'Done');
    await button(phone, /1Z.*6784/).waitFor();
    await button(phone, /waiting to sync/).waitFor({ state: 'hidden' });

    const [{ serial, carrier, status }] = await listed('/trackings');
    assert.deepEqual([serial, carrier, status], [SERIAL, 'UPS', 'Arrived']);
    const [movement] = await listed('/movements');
    assert.equal(movement.type, 'TrackingRegistered');
  });

  await t.test('3. a second scan opens the same tracking', async () => {
    await scanAtRegistration('Already in · UPS');
    await tap(phone, 'Open');
    await see(phone, 'History');
    await tap(phone, 'Back');
    await tap(phone, 'Done');
    await button(phone, /waiting to sync/).waitFor({ state: 'hidden' });
    assert.equal((await listed('/trackings')).length, 1);
  });

  await t.test('5. receiving is blocked without a signature', async () => {
    await openTab(phone, 'Receive');
    await tap(phone, 'New receipt');
    await pick(phone, 'Agent', 'A100');
    await tap(phone, 'Choose');
    await tap(phone, new RegExp(SERIAL), 'checkbox');
    await tap(phone, 'Done');
    await tap(phone, 'More pieces');
    await fill(phone, {
      ...CARGO,
      'Length (in)': '12',
      'Width (in)': '10',
      'Height (in)': '8',
      'Dropped off by': 'Sample Driver',
    });
    await tap(phone, 'Receive');
    await see(phone, 'A signature is required.');
    assert.deepEqual(await listed('/receipts'), []);
  });

  await t.test(
    '4. it is received, and the email is queued, then sent',
    async () => {
      await signOnPad(phone);
      await addHandOverPhoto(
        phone,
        await sampleBoxPhoto({ label: 'Sample', barcode: SERIAL }),
      );
      await tap(phone, 'Email agent', 'switch');
      inbox.accepting = false;
      await tap(phone, 'Receive');

      await see(phone, 'Email queued');
      await see(phone, '2 · 18.5 lb');
      await see(phone, '0.56 cu ft');
      await button(phone, 'Signature').waitFor();
      await button(phone, 'Photo 1').waitFor();
      assert.equal((await listed('/receipts'))[0].status, 'Received');

      inbox.accepting = true;

      await see(phone, 'Email sent');
      assert.deepEqual(
        inbox.messages.map(({ to }) => to),
        [[AGENT.email]],
      );
      assert.match(inbox.messages[0].subject, /WR1001/);
    },
  );

  await t.test(
    '6. the agent finds it under Pending, by its serial',
    async () => {
      const theirs = await openPhone();
      await signIn(theirs, AGENT);
      await see(theirs, 'Pending (1)');
      await see(theirs, 'WR1001');

      await fill(theirs, { 'Receipt or tracking number': '1Z000' });
      await gone(theirs, 'WR1001');
      await fill(theirs, { 'Receipt or tracking number': SERIAL });
      await tap(theirs, /WR1001/);
      await see(theirs, SERIAL);
      await button(theirs, 'Photo 1').waitFor();
    },
  );
});
