import { screen } from '@testing-library/react-native';
import { fill, gone, openTab, press, see, synced } from '../support/app';
import { setConnected, showBarcodes } from '../support/phone';
import { serverForFile } from '../support/server';
import {
  correct,
  openCard,
  openReceipt,
  register,
  reread,
  signOnPad,
  startShift,
} from './support/dock';

const server = serverForFile();
let agent;

beforeAll(async () => {
  agent = await server.addAgent();
});

const receiptIn = async (status, details) =>
  correct(
    server,
    await register(server, { agentId: agent.id, ...details }),
    status,
  );

const box = serial =>
  server.admin.post('/trackings', { serial, status: 'Arrived' });

async function signAsRecipient() {
  await fill({ "Recipient's name": 'Sample Recipient' });
  await signOnPad();
}

test('processing goes oldest first, to Located with a shelf or to Missing', async () => {
  const older = await receiptIn('InstructionGiven');
  const newer = await receiptIn('InstructionGiven');
  const shipped = await receiptIn('Shipped');
  await startShift(server);
  await openTab('Dispatch');
  await press(/Processing/);
  const listed = await screen.findAllByText(/^WR\d+$/);
  expect(listed.map(title => title.props.children)).toEqual([
    older.number,
    newer.number,
  ]);

  await openCard(older);
  await press('Missing', 'radio');
  await press('Mark missing');
  await see(`${older.number} marked missing`);

  await press('Scan');
  await showBarcodes([shipped.number]);
  await see(`${shipped.number} is shipped`);
  await showBarcodes([newer.number]);
  await press('Mark located');
  await see('Enter the shelf where the goods are.');
  await fill({ Shelf: ' b-12 ' });
  await press('Mark located');
  await see(`${newer.number} marked located`);
  await gone(newer.number);

  expect((await reread(server, older)).status).toBe('Missing');
  expect(await reread(server, newer)).toMatchObject({
    status: 'Located',
    location: 'B-12',
  });
});

test('a conflict keeps the open form, shows the new status and asks why', async () => {
  const receipt = await receiptIn('Shipped');
  await startShift(server);
  await openTab('More');
  await press('Deliver cargo');
  await openCard(receipt);
  await signAsRecipient();
  await correct(server, receipt, 'Located');
  await press('Mark delivered');
  await see(`${receipt.number} is located, so this is logged as a correction.`);

  await press('Mark delivered');
  await see('Add a note that says why.');
  expect((await reread(server, receipt)).status).toBe('Located');
  await fill({ Note: 'It did leave' });
  await press('Mark delivered');
  await see(`${receipt.number} marked delivered`);

  expect((await reread(server, receipt)).movements[0]).toMatchObject({
    type: 'StatusChanged',
    fromStatus: 'Located',
    toStatus: 'Delivered',
    signer: 'Sample Recipient',
    note: 'It did leave',
  });
});

test('a walk-in pickup is signed, and its failed email can be sent again', async () => {
  const receipt = await receiptIn('Located');
  const acceptMail = accepting =>
    fetch(`${server.url}/stand-in/inbox`, {
      method: 'PATCH',
      body: JSON.stringify({ accepting }),
    });
  await acceptMail(false);
  await startShift(server);
  await openReceipt(receipt);
  await press('Walk-in pickup');
  await fill({ Note: 'Collected at the dock' });
  await press('Mark delivered');
  await see('A signature is required.');
  await signAsRecipient();
  await press('Email agent', 'switch');
  await press('Mark delivered');

  await see('Email failed');
  await acceptMail(true);
  await press('Resend');
  await see('Email sent');
  expect(await server.inbox()).toMatchObject([{ to: [agent.email] }]);
});

test("an edit leaves a colleague's changes alone", async () => {
  const [own, wrong, theirs] = await Promise.all(
    ['TBA300000000001', 'TBA300000000002', 'TBA300000000003'].map(box),
  );
  const receipt = await receiptIn('Located', {
    trackingIds: [own.id, wrong.id],
  });
  await startShift(server);
  await openReceipt(receipt);
  await press('Edit details');
  await fill({ 'Weight (lb)': '20' });
  await press(`Remove ${wrong.serial}`);
  await server.admin.patch(`/receipts/${receipt.id}`, {
    description: 'Sample lamps',
    trackingIds: [own.id, wrong.id, theirs.id],
  });
  await press('Save');
  await see('Receipt saved');

  const edited = await reread(server, receipt);
  expect(edited).toMatchObject({ weightLb: 20, description: 'Sample lamps' });
  expect(edited.trackings.map(({ id }) => id).sort()).toEqual(
    [own.id, theirs.id].sort(),
  );
});

test('offline, a receipt never opened before is found and reassigned', async () => {
  const owner = await server.addAgent();
  const { id, serial } = await box('TBA300000000004');
  const receipt = await receiptIn('Located', { trackingIds: [id] });
  await startShift(server);
  await setConnected(false);
  await openTab('More');
  await press('Receipts');
  await fill({ 'Receipt or tracking number': '0004' });
  await see('Pending (1)');
  await openCard(receipt);
  await see(serial);
  await see('The instruction and the full history are not on this phone yet.');

  await press('Reassign to another agent');
  await press(/^New agent:/);
  await press(new RegExp(owner.code), 'checkbox');
  await press('Reassign');
  await see('Say why the receipt changes hands.');
  await fill({ Note: 'The label names them' });
  await press('Reassign');
  await see('Located · waiting');
  await see(owner.name);

  await setConnected(true);
  await synced();
  expect((await reread(server, receipt)).agentId).toBe(owner.id);
});
