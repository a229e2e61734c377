import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { samplePage } from '../server/samples/pictures.js';
import { createReceipt } from '../server/test/support/builders.js';
import { ok, PASSWORD } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import {
  button,
  gone,
  openTab,
  see,
  shown,
  signIn,
  tap,
} from './support/steps.js';

const startWarehouse = await preparePreview();

/** An agent with an invoice and a receipt, signed in on a phone. */
async function startAgent(t) {
  const started = await startWarehouse(t);
  const { admin, addAgent } = started.warehouse;
  const agent = await addAgent();
  const invoice = await ok(
    admin.post('/invoices', {
      agentId: agent.id,
      date: '2027-01-06',
      lines: [{ description: 'Sample storage', qty: 1, unitPrice: 150 }],
    }),
  );
  const receipt = await createReceipt(admin, { agentId: agent.id });
  const phone = await started.openPhone();
  await signIn(phone, { email: agent.email, password: PASSWORD });
  return { ...started, agent, invoice, receipt, phone };
}

const page = (phone, name) => phone.page.getByRole('img', { name }).first();

/** Waits until the picture's place on the screen passes `check`, and gives it. */
async function placed(picture, check = () => true) {
  const deadline = Date.now() + 30_000;
  let box = await picture.boundingBox();
  while (!check(box)) {
    assert.ok(Date.now() < deadline, `Stays at ${JSON.stringify(box)}`);
    box = await picture.boundingBox();
  }
  return box;
}

async function download(phone, name) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    tap(phone, name),
  ]);
  return [file.suggestedFilename(), await readFile(await file.path())];
}

test('acceptance 10: a photo that an agent adds to an invoice opens for them and for an admin', async t => {
  const { phone, agent, admin, invoice, openPhone } = await startAgent(t);
  await openTab(phone, 'Invoices');
  await tap(phone, /INV-1001/);
  await see(phone, '0 of 10');
  const original = await samplePage({ longSide: 3200 });
  await phone.givePhoto(button(phone, 'Add photo'), original);
  await tap(phone, 'Save 1 page');
  await see(phone, 'Uploaded');
  await tap(phone, 'Page 1');
  await page(phone, 'INV-1001, page 1').waitFor();
  await see(phone, 'Added by you');

  const office = await openPhone();
  await signIn(office, admin);
  await openTab(office, 'More');
  await tap(office, 'Invoices');
  await tap(office, /INV-1001/);
  await tap(office, 'Page 1');
  await page(office, 'INV-1001, page 1').waitFor();
  await see(office, `Added by ${agent.name}`);

  const [name, bytes] = await download(office, 'Share');
  const { attachments } = await ok(agent.get(`/invoices/${invoice.id}`));
  const stored = await agent.get(`/attachments/${attachments[0].id}/file`);
  assert.equal(name, 'INV-1001-1.jpg');
  assert.ok(bytes.equals(stored.bytes));
  assert.equal((await sharp(bytes).metadata()).height, 1600);
});

test('three pages taken offline outlive a reload, and arrive once and in order', async t => {
  const { phone, agent, receipt } = await startAgent(t);
  const heights = [900, 700, 800];
  const [first, second, third] = await Promise.all(
    heights.map(longSide => samplePage({ longSide })),
  );
  await tap(phone, /WR1001/);
  await see(phone, '0 of 10');
  // The cache reaches the disk up to a second after the screen.
  await phone.page.waitForFunction(() =>
    localStorage.getItem('cache')?.includes('"attachments"'),
  );
  await phone.goOffline();
  await phone.givePhoto(button(phone, 'Add photo'), first);
  await phone.givePhoto(button(phone, 'Add page'), second);
  await button(phone, 'Save 2 pages').tap({ trial: true });
  await phone.page.reload();
  await phone.givePhoto(button(phone, 'Add page'), third);
  await tap(phone, 'Save 3 pages');
  await see(phone, '3 pages saved. Waiting to sync.');
  await button(phone, 'Page 3').tap({ trial: true });
  await phone.page.reload();
  await tap(phone, 'Page 2');
  await page(phone, 'page 2').waitFor();
  await tap(phone, 'Close');
  await see(phone, '3 of 10');
  assert.equal(await shown(phone, /^Waiting$/).count(), 3);

  await phone.goOnline();
  await shown(phone, 'Uploaded').nth(2).waitFor();
  const { attachments } = await ok(agent.get(`/receipts/${receipt.id}`));
  const arrived = [];
  for (const { id } of attachments) {
    const { bytes } = await agent.get(`/attachments/${id}/file`);
    arrived.push((await sharp(bytes).metadata()).height);
  }
  assert.deepEqual(arrived, heights);

  const [name, pdf] = await download(phone, 'Share all as PDF');
  assert.equal(name, 'WR1001-documents.pdf');
  assert.match(pdf.toString('latin1'), /^%PDF.*\/Count 3/s);
});

test('the viewer zooms, pans and turns pages by touch', async t => {
  const { phone, agent, receipt } = await startAgent(t);
  const parent = { parentType: 'receipt', parentId: receipt.id };
  const file = await samplePage();
  for (const kind of ['document', 'photo']) {
    await ok(agent.upload('/attachments', { ...parent, kind, file }));
  }
  await phone.page.reload();
  await tap(phone, /WR1001/);
  await tap(phone, 'Page 1');
  const frame = phone.page.getByTestId('page-view');
  const picture = page(phone, 'WR1001, page 1');
  const whole = await placed(picture);
  const leftwards = [
    [0.95, 0.5],
    [0.05, 0.5],
  ];

  await phone.pinch(frame, 2);
  const near = await placed(picture, box => box.width > whole.width * 1.5);
  assert.ok(
    Math.abs(near.y + near.height / 2 - whole.y - whole.height / 2) < 4,
  );
  await phone.drag(frame, leftwards);
  await placed(picture, box => Math.abs(box.x + box.width - whole.width) < 1);
  await see(phone, '1 of 2');

  await phone.doubleTap(frame);
  await placed(picture, box => Math.abs(box.width - whole.width) < 1);
  await phone.drag(frame, leftwards);
  await page(phone, 'WR1001, page 2').waitFor();
  await gone(phone, /^1 of 2$/);
});
