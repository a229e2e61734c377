// Works a short shift with today's app and server, and keeps what they store.
import fs from 'node:fs';
import path from 'node:path';
import { act, waitFor } from '@testing-library/react-native';
import { photoWrites } from '../../../src/api/attachments';
import { advanceNote, createNote } from '../../../src/api/deliveryNotes';
import { recordPayment } from '../../../src/api/invoices';
import { createReceipt } from '../../../src/api/receipts/details';
import { planRegistration } from '../../../src/api/trackings';
import { listFiles, writeBase64 } from '../../../src/device/files';
import { newId } from '../../../src/device/ids';
import { handOverWrites } from '../../../src/screens/admin/handover/handOver';
import { stepWrites } from '../../../src/screens/admin/handover/stepWrites';
import { newPendingFile } from '../../../src/store/pendingFiles';
import { enqueue } from '../../../src/store/queue/enqueue';
import {
  fill,
  goOffline,
  openTab,
  press,
  startApp,
  synced,
} from '../../support/app';
import { folder } from '../../support/native/state';
import { phone } from '../../support/phone';
import { samplePhoto, sampleSignature } from '../../support/samplePictures';
import { callerOn } from '../../support/server';
import { addressesIn, ADMIN, answersAt, run, serve } from './warehouse';

const PAYMENT = { amount: 50, date: '2027-01-06', method: 'Cash' };

const queue = (...writes) => act(() => enqueue(writes));

async function stored(extension, picture) {
  const file = newPendingFile(extension);
  await writeBase64(file, (await picture).toString('base64'));
  return file;
}

const page = async () => ({
  id: newId(),
  file: await stored('jpg', samplePhoto({ width: 90, height: 120 })),
});

const handOver = async () => ({
  signer: 'Sample Signer',
  signature: await stored('png', sampleSignature()),
  photos: [await page()],
  emailAgent: true,
});

async function receiveBox(agent, serial) {
  const box = planRegistration({ value: serial }, { status: 'Arrived' });
  const { receipt, write } = createReceipt({
    agentId: agent.id,
    shipperName: 'Sample Shipper',
    description: 'Sample goods',
    pieces: 2,
    weightLb: 12.5,
    trackingIds: [box.tracking.id],
  });
  const parent = { parentType: 'receipt', parentId: receipt.id };
  await queue(
    box.write,
    write,
    ...stepWrites(receipt, { status: 'Received', ...(await handOver()) }),
    ...photoWrites([await page()], { ...parent, name: receipt.tempCode }),
  );
  return receipt.id;
}

async function shipAndDeliver({ url, admin }, agent, receiptId) {
  const owner = await callerOn(url, { ...ADMIN, email: agent.email });
  await owner.post('/instructions', {
    receiptId,
    mode: 'air',
    consignee: 'Sample Consignee',
    city: 'Bogotá',
    country: 'CO',
  });
  await admin.post(`/receipts/${receiptId}/transition`, {
    status: 'Located',
    location: 'B-12',
  });
  const { id } = await admin.post('/dispatches', {
    packingForm: 'pallet',
    destination: 'Bogotá',
  });
  await admin.post(`/dispatches/${id}/receipts`, { receiptId });
  await admin.post(`/dispatches/${id}/close`);
  await admin.post(`/dispatches/${id}/dispatch`);

  const draft = createNote(newId(), [
    await admin.get(`/receipts/${receiptId}`),
  ]);
  const deliver = signed =>
    advanceNote(draft.effects[0].set, 'Delivered', signed);
  await queue(draft, ...handOverWrites(await handOver(), 'the note', deliver));
  await synced();
}

/** The answers once no email or picture is still being worked on. */
const settledAnswers = server =>
  waitFor(async () => {
    const answers = await answersAt(server, await addressesIn(server));
    expect(JSON.stringify(answers)).not.toMatch(/"Queued"|"blurry":null/);
    return answers;
  });

async function phoneContents() {
  const files = {};
  for (const { name } of await listFiles('pending')) {
    files[name] = fs.readFileSync(
      path.join(folder('Documents'), 'files', name),
      'base64',
    );
  }
  // The session and the cache are fetched again; the rest exists nowhere else.
  const values = [...phone.storage].filter(([key]) =>
    /^(queue|draft|aliases)/.test(key),
  );
  return { values, files };
}

export async function recordInto(target) {
  run(
    ['add-admin', '--email', ADMIN.email, '--name', 'Sample Admin'],
    ADMIN.password,
  );
  const server = await serve();
  const { admin } = server;
  const agent = await admin.post('/agents', {
    ...ADMIN,
    code: 'A100',
    name: 'Sample Agent',
    email: 'a100@example.com',
  });
  const invoice = await admin.post('/invoices', {
    agentId: agent.id,
    date: PAYMENT.date,
    lines: [{ description: 'Sample freight', qty: 1.5, unitPrice: 100 }],
  });
  await admin.post(`/invoices/${invoice.id}/payments`, PAYMENT);

  await startApp(server, admin);
  const receiptId = await receiveBox(agent, '1Z999AA10123456784');
  await synced();
  await shipAndDeliver(server, agent, receiptId);
  const answers = await settledAnswers(server);

  await goOffline();
  await receiveBox(agent, 'TBA301234567890');
  await queue(recordPayment(invoice, PAYMENT));
  await openTab('Receive');
  await press('New receipt');
  await fill({ Shipper: 'Sample Half Typed' });

  const keep = (name, value) =>
    fs.writeFileSync(path.join(target, name), `${JSON.stringify(value)}\n`);
  fs.mkdirSync(target, { recursive: true });
  run(['backup', path.join(target, 'warehouse.tar.gz')]);
  keep('answers.json', answers);
  keep('phone.json', await phoneContents());
}
