import { screen } from '@testing-library/react-native';
import { UNKNOWN_AGENT } from '../../rules/schemas/agents';
import { createReceipt } from '../../src/api/receipts/details';
import {
  fill,
  gone,
  openApp,
  openTab,
  press,
  see,
  synced,
} from '../support/app';
import {
  offerPhotos,
  phone,
  setConnected,
  showBarcodes,
  tapPad,
} from '../support/phone';
import { samplePhoto } from '../support/samplePictures';
import { serverForFile } from '../support/server';
import {
  openCard,
  receiptsOf,
  register,
  reread,
  signAsDriver,
  signOnPad,
  startReceipt,
  startShift,
} from './support/dock';

const server = serverForFile();
let agent;

beforeEach(async () => {
  agent = await server.addAgent();
});

const kindsOf = movement => movement.attachments.map(({ kind }) => kind).sort();

async function addPhoto() {
  offerPhotos(await samplePhoto({ width: 400, height: 300 }));
  await press('Add photo');
  await press('Done');
}

async function scanBox(serial) {
  await press('Scan');
  await showBarcodes([serial]);
  await press(/^Done · 1 box/);
}

test('cargo is received with its box, signature, photo and place', async () => {
  phone.position = { lat: 25.8, lon: -80.3 };
  await startShift(server);
  await startReceipt(agent, {
    'Weight (lb)': '18,5',
    'Length (in)': '12',
    'Width (in)': '10',
    'Height (in)': '8',
  });
  await see('0.56 cu ft');
  await scanBox('1Z999AA10123456784');
  await signAsDriver();
  await addPhoto();
  await press('Receive');
  await see('Signed by Sample Driver');
  await synced();

  const [receipt] = await receiptsOf(server, agent);
  await see(`${receipt.number} received`);
  expect(receipt).toMatchObject({
    status: 'Received',
    weightLb: 18.5,
    trackings: [{ serial: '1Z999AA10123456784', status: 'Linked' }],
    movements: [{ type: 'Received', lat: 25.8, lon: -80.3, email: null }],
  });
  expect(kindsOf(receipt.movements[0])).toEqual(['photo', 'signature']);
});

test('a dot is no signature, and nothing is saved without one', async () => {
  await startShift(server);
  await startReceipt(agent, { 'Length (in)': '12' });
  await press('Sign');
  await tapPad();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  await press('Close');
  await press('Receive');

  await see('A signature is required.');
  await see('Enter the name of the person signing.');
  await see('Enter length, width and height, or none of them.');
  expect(await receiptsOf(server, agent)).toEqual([]);
});

test('a box of no known owner is kept as Registered, unsigned', async () => {
  await startShift(server);
  await startReceipt(UNKNOWN_AGENT);
  await press('Registered only', 'radio');
  await press('Save');

  await see('Nobody has claimed this cargo yet.');
  expect(await receiptsOf(server, UNKNOWN_AGENT)).toMatchObject([
    { status: 'Registered', movements: [] },
  ]);
});

test('one driver signs once for two receipts, with no location fix', async () => {
  phone.position = 'never';
  const first = await register(server, { agentId: agent.id });
  const second = await register(server, { agentId: agent.id });
  await startShift(server);
  await openTab('Receive');
  await openCard(first);
  await signAsDriver();
  expect(screen.queryByText('Same drop-off')).toBeNull();
  await press('Receive');
  await see(`${first.number} received`);

  await openCard(second);
  await fill({ 'Weight (lb)': '40' });
  expect(screen.getByLabelText('Dropped off by')).toHaveDisplayValue('');
  await press('Same drop-off');
  await screen.findByLabelText('The signature');
  await press('Receive');
  await see(`${second.number} received`);

  const { weightLb, movements } = await reread(server, second);
  expect(weightLb).toBe(40);
  expect(movements).toMatchObject([{ signer: 'Sample Driver', lat: null }]);
  expect(kindsOf(movements[0])).toEqual(['signature']);
});

test('trying again after a refused hand-over makes no second receipt', async () => {
  await startShift(server);
  await startReceipt(agent);
  await signAsDriver();
  await addPhoto();
  await server.setSwitches({ conflict: 1 });
  await press('Receive');
  await see('This changed meanwhile.');

  await openApp();
  await see(/^Receive WR\d+$/);
  await fill({ Description: 'Sample goods, recounted' });
  await press('Receive');
  await see('Signed by Sample Driver');
  await synced();

  const receipts = await receiptsOf(server, agent);
  expect(receipts).toMatchObject([
    { status: 'Received', description: 'Sample goods, recounted' },
  ]);
  expect(kindsOf(receipts[0].movements[0])).toEqual(['photo', 'signature']);
});

test('receipts that are made in the same moment get different temporary codes', () => {
  const details = { agentId: UNKNOWN_AGENT.id, trackingIds: [] };
  const codes = Array.from(
    { length: 20 },
    () => createReceipt(details).receipt.tempCode,
  );
  // One pair in a million is alike by chance.
  expect(new Set(codes).size).toBeGreaterThan(15);
});

test('offline, a box goes from its scan to its delivery under a temporary code', async () => {
  await startShift(server);
  await startReceipt(agent);
  await setConnected(false);
  await scanBox('TBA301234567890');
  await signAsDriver();
  await addPhoto();
  await press('Receive');
  const code = (await see(/^NEW-[A-Z\d]{4}$/)).props.children;
  await see('Received · waiting');
  await see('TBA301234567890');

  await press('Correct status');
  await press('Located', 'radio');
  await fill({ Shelf: 'b-12', Note: 'Put away at once' });
  await press('Mark located');
  await see('Located · waiting');
  await openApp();
  await see('B-12');

  await press('Pack');
  await press('New dispatch');
  await press('Pallet', 'radio');
  await fill({ Destination: 'Lima' });
  await press('Create dispatch');
  await press(/To Lima/);
  await press('Close dispatch');
  await press('Dispatch');
  await press('Dispatch now');
  await see('Shipped · waiting');

  await press(new RegExp(`^${code}`));
  await press('Deliver');
  await fill({ "Recipient's name": 'Sample Recipient' });
  await signOnPad();
  await press('Mark delivered');
  await see('Delivered · waiting');

  await setConnected(true);
  await synced();
  await gone(/· waiting/);
  const [receipt] = await receiptsOf(server, agent);
  await see(receipt.number);
  expect(receipt).toMatchObject({
    tempCode: code,
    location: 'B-12',
    trackings: [{ serial: 'TBA301234567890' }],
  });
  expect(
    receipt.movements.map(step => [step.toStatus, ...kindsOf(step)]),
  ).toEqual([
    ['Delivered', 'signature'],
    ['Shipped'],
    ['Packed'],
    ['Located'],
    ['Received', 'photo', 'signature'],
  ]);
});
