import { act, screen, waitFor } from '@testing-library/react-native';
import * as client from '../../src/api/http/client';
import { receiptIn } from '../shipping/support/cargo';
import { fill, openApp, press, see, synced } from '../support/app';
import { phone } from '../support/phone';
import { serverForFile } from '../support/server';
import {
  enter,
  handScan,
  newSerial,
  onServer,
  register,
  scanWithSheet,
  SEARCH,
  seeSerial,
  startAsAdmin,
} from './support/dock';

const server = serverForFile();

let agent;
beforeAll(async () => {
  agent = await server.addAgent();
});

const type = text => fill({ [SEARCH]: text });

test('the last digits show the box, its receipt, agent and shelf, and open nothing', async () => {
  const { id, serial } = await register(server);
  const receipt = await receiptIn(server, agent, 'Located', {
    trackingIds: [id],
  });
  await startAsAdmin(server);
  await enter(SEARCH, serial.slice(-4));

  await see(`1 tracking ends in ${serial.slice(-4)}`);
  await see(`${receipt.number} · Located`);
  await see(`${agent.code} ${agent.name}`);
  await see('A-1');
  expect(screen.getByText(serial.slice(-4))).toHaveStyle({
    backgroundColor: expect.any(String),
  });
  expect(screen.queryByText('Change carrier')).toBeNull();
});

test('every match is listed, endings first, and a longer text leaves none behind', async () => {
  for (const serial of ['QQ1X7391', 'QQ2X7391', 'QQ3X7391', 'QQ7391X4']) {
    await register(server, { serial });
  }
  await startAsAdmin(server);
  await type('7391');
  await see('3 trackings end in 7391');
  await see('1 tracking contains 7391');
  await see('QQ7391X4');

  await type('2X7391');
  await see('1 tracking ends in 2X7391');
  expect(screen.queryAllByText(/^QQ/)).toHaveLength(1);
});

test('a slip gets a suggestion; the exact number opens on Enter and is kept as recent', async () => {
  const { serial } = await register(server);
  await startAsAdmin(server);
  await type(serial.slice(0, 10) + serial.slice(11));
  await see('Did you mean');

  await enter(SEARCH, `Tracking #: ${serial.toLowerCase()}`);
  await see('Change carrier');
  await press('Back');
  await openApp();
  await see('Recent');
  await press(new RegExp(serial));
  await seeSerial(serial);
});

test('a receipt label opens its receipt', async () => {
  const receipt = await receiptIn(server, agent, 'Located', {
    description: 'Sample lamps',
  });
  await startAsAdmin(server);
  await scanWithSheet(receipt.number);
  await see('Sample lamps');
  expect(phone.scanner).toBeNull();
});

test('a hand scanner goes from one result to the next with no tap', async () => {
  const boxes = [await register(server), await register(server)];
  await startAsAdmin(server);
  for (const { serial } of boxes) {
    await handScan(serial);
    await seeSerial(serial);
  }
  await press('Back');
  await see('Recent');
});

test('a slow answer neither replaces a newer one nor opens its box', async () => {
  await startAsAdmin(server);
  const [slow, quick] = [await register(server), await register(server)];
  const { get } = client;
  const slowAnswer = await get('/lookup', { value: slow.serial });
  let release;
  const held = new Promise(resolve => (release = () => resolve(slowAnswer)));
  const asking = jest
    .spyOn(client, 'get')
    .mockImplementation((url, params) =>
      params?.value === slow.serial ? held : get(url, params),
    );
  await enter(SEARCH, slow.serial);
  await type(quick.serial);
  await see(quick.serial);

  await act(async () => release());
  asking.mockRestore();
  expect(screen.getByText('Exact match')).toBeOnTheScreen();
  expect(screen.queryByText(slow.serial)).toBeNull();
  expect(screen.queryByText('Change carrier')).toBeNull();
});

test('Not found offers to create the tracking, filled in', async () => {
  const serial = newSerial('USPS');
  await startAsAdmin(server);
  await handScan(`42033166${serial}`);
  await see('Not found');
  await press('Create tracking');
  await press('Enter');
  await see('Registered · USPS');
  await synced();
  expect(await onServer(server, serial)).toHaveLength(1);
});

test('text that can be no number gets a sentence', async () => {
  await startAsAdmin(server);
  await type('%_%\'"');
  await see('A tracking number has letters or digits.');
  await type('9'.repeat(10_000));
  await see('That is too long to be a tracking number.');
});

test('a tracking is linked, marked damaged, given another carrier and unlinked', async () => {
  const { id, serial } = await register(server);
  const receipt = await receiptIn(server, agent, 'Located');
  const becomes = fields =>
    waitFor(async () =>
      expect(await server.admin.get(`/trackings/${id}`)).toMatchObject(fields),
    );
  async function change(what, choice) {
    await press(what);
    await press(choice, 'radio');
    await press('Save');
    await synced();
  }
  await startAsAdmin(server);
  await handScan(serial);

  await press('Link to receipt');
  await scanWithSheet(receipt.number);
  await becomes({ status: 'Linked', receiptId: receipt.id });
  await change('Change status', 'Damaged');
  await change('Change carrier', 'DHL');
  await see('Carrier changed from UPS to DHL');
  await press(`Take off ${receipt.number}`);
  await press('Take off');
  await becomes({ status: 'Damaged', carrier: 'DHL', receiptId: null });
});
