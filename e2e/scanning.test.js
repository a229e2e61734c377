import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupSerial } from '../rules/serials/grouping.js';
import { sampleSerial } from '../server/samples/serials.js';
import { createReceipt } from '../server/test/support/builders.js';
import { ok } from '../server/test/support/caller.js';
import { drawLabel } from './support/camera.js';
import { preparePreview } from './support/preview.js';
import {
  button,
  field,
  fill,
  openTab,
  see,
  signInForOffline,
  tap,
} from './support/steps.js';

const startWarehouse = await preparePreview();

const SEARCH = 'Receipt or tracking number';
const SERIAL = sampleSerial('USPS', 1);

/** A warehouse that holds one box, and an admin's phone that has its index. */
async function startDock(t) {
  const { admin: login, warehouse, openPhone } = await startWarehouse(t);
  const { admin } = warehouse;
  const { id } = await ok(
    admin.post('/trackings', { serial: SERIAL, status: 'Arrived' }),
  );
  const receipt = await createReceipt(admin, { trackingIds: [id] });
  const phone = await openPhone();
  await signInForOffline(phone, login);
  return { phone, admin, receipt };
}

const synced = phone =>
  button(phone, /waiting to sync/).waitFor({ state: 'detached' });

test('with the camera denied, Scan shows the settings prompt and typing works', async t => {
  const { phone, receipt } = await startDock(t);
  await phone.denyCamera();
  await tap(phone, 'Scan');
  await see(phone, 'Camera access is needed to scan or photograph');
  await button(phone, 'Open Settings').waitFor();

  await fill(phone, { 'Type the number': SERIAL });
  await tap(phone, 'Enter');
  await see(phone, `Take off ${receipt.number}`);
});

test('a label with three barcodes opens its box, from the camera and from a picture', async t => {
  const { phone } = await startDock(t);
  const label = [
    '42033166',
    { value: `42033166${SERIAL}` },
    { value: '012345678905', format: 'upca' },
  ];
  await tap(phone, 'Scan');
  await phone.showBarcodes(...label);
  await see(phone, groupSerial(SERIAL));

  await phone.showBarcodes();
  await tap(phone, 'Back');
  await tap(phone, 'Scan');
  await phone.givePhoto(
    button(phone, 'Read a picture'),
    await drawLabel(label),
    'label.png',
  );
  await see(phone, groupSerial(SERIAL));
});

test('twenty boxes in a row take no tap, nor do ten more from a hand scanner', async t => {
  const { phone, admin } = await startDock(t);
  const carriers = ['UPS', 'USPS', 'FedEx', 'Amazon'];
  const serials = Array.from({ length: 30 }, (_, at) =>
    sampleSerial(carriers[at % 4], 100 + at),
  );
  await openTab(phone, 'Trackings');
  await tap(phone, 'Register trackings');

  for (const serial of serials.slice(0, 20)) {
    await phone.showBarcodes(serial);
    await see(phone, groupSerial(serial));
  }
  await phone.page.keyboard.type(`${serials.slice(20).join('\n')}\n`);
  await see(phone, '30 new');
  await synced(phone);

  const { items } = await ok(admin.get('/trackings', { unlinked: true }));
  assert.deepEqual(items.map(({ serial }) => serial).reverse(), serials);
});

test('offline, typing and a hand scanner find a box, and a miss says why', async t => {
  const { phone, receipt } = await startDock(t);
  await phone.goOffline();
  await fill(phone, { [SEARCH]: SERIAL.slice(-4) });
  await see(phone, `${receipt.number} · Registered`);
  await see(phone, /Offline · as of \d\d:\d\d/);

  await fill(phone, { [SEARCH]: sampleSerial('UPS', 2) });
  await see(phone, 'Not on this phone');

  await field(phone, SEARCH).press('Enter');
  await field(phone, 'Hand scanner')
    .and(phone.page.locator(':focus'))
    .waitFor();
  await phone.page.keyboard.type(`${SERIAL}\n`);
  await see(phone, groupSerial(SERIAL));
});
