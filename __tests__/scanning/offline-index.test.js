import { waitFor } from '@testing-library/react-native';
import { createReceipt } from '../../src/api/receipts/details';
import { knownTracking } from '../../src/api/trackings';
import { listFiles, writeText } from '../../src/device/files';
import { cacheFile } from '../../src/store/cacheFolder';
import { useLookupIndex } from '../../src/store/lookup/state';
import { enqueue } from '../../src/store/queue/enqueue';
import { receiptIn } from '../shipping/support/cargo';
import { fill, openApp, openTab, press, see, synced } from '../support/app';
import { setAppState, setConnected } from '../support/phone';
import { serverForFile } from '../support/server';
import {
  handScan,
  indexHas,
  indexLoaded,
  newSerial,
  register,
  SEARCH,
  startAsAdmin,
} from './support/dock';

const server = serverForFile();

let agent;
beforeAll(async () => {
  agent = await server.addAgent();
});

const saved = () =>
  waitFor(async () =>
    expect(await listFiles(cacheFile('lookup'))).toContainEqual(
      expect.objectContaining({ name: cacheFile('lookup/contents.json') }),
    ),
  );

test('after a start with no network, lookup answers and says how old it is', async () => {
  const { id, serial } = await register(server);
  const receipt = await receiptIn(server, agent, 'Located', {
    trackingIds: [id],
    description: 'Sample lamps',
  });
  await startAsAdmin(server);
  await saved();
  await setConnected(false);
  await openApp();

  await fill({ [SEARCH]: serial.slice(-5) });
  await see('A-1');
  await see(/^Offline · as of \d\d:\d\d$/);
  await fill({ [SEARCH]: newSerial('FedEx') });
  await see('Not on this phone');

  await handScan(serial);
  await see('Change carrier');
  await press(new RegExp(`^${receipt.number}`));
  await see('Sample lamps');
});

test('it follows changes: new boxes come and undone ones go', async () => {
  const undone = await register(server);
  await startAsAdmin(server);
  await indexHas(undone);
  await server.admin.post(`/trackings/${undone.id}/undo`, {
    movementId: undone.scan.movementId,
  });
  const added = await register(server);

  await setAppState('background');
  await setAppState('active');
  await indexHas(added);
  expect(knownTracking(undone.id)).toBeUndefined();
});

test('a receipt made offline is found by its temporary code, before and after it syncs', async () => {
  const tracking = await register(server);
  await startAsAdmin(server);
  await setConnected(false);
  const details = {
    agentId: agent.id,
    shipperName: 'Sample Shipper',
    description: 'Sample goods',
    pieces: 1,
    weightLb: 2,
    trackingIds: [tracking.id],
  };
  const { receipt, write } = createReceipt(details);
  await enqueue([write]);

  await fill({ [SEARCH]: tracking.serial });
  await see(`${receipt.tempCode} · Registered`);
  await fill({ [SEARCH]: receipt.tempCode.toLowerCase() });
  await see(receipt.tempCode);

  await setConnected(true);
  await synced();
  await see(`Was ${receipt.tempCode}`);
});

test('offline, the boxes with no receipt are listed though never fetched as a list', async () => {
  const { serial } = await register(server);
  await startAsAdmin(server);
  await setConnected(false);
  await openTab('Trackings');
  await press('No receipt', 'tab');
  await see(serial);
});

test('a damaged copy is fetched again', async () => {
  const tracking = await register(server);
  await startAsAdmin(server);
  await saved();
  await writeText(cacheFile('lookup/tracking-0.json'), '{"type":"track');
  await openApp();
  await indexLoaded();
  await indexHas(tracking);
});

test('signing out erases it', async () => {
  const tracking = await register(server);
  await startAsAdmin(server);
  await saved();
  await openTab('More');
  await press('Sign out');
  await press('Sign out');
  await see('Forgot password?');

  await waitFor(async () => expect(await listFiles('cache')).toEqual([]));
  expect(
    useLookupIndex.getState().catalogue.find('tracking', tracking.id),
  ).toBeUndefined();
});
