import { screen, waitFor } from '@testing-library/react-native';
import { gone, openApp, press, see, synced } from '../support/app';
import {
  allow,
  phone,
  refuse,
  setAppState,
  setConnected,
  showBarcodes,
} from '../support/phone';
import { serverForFile } from '../support/server';
import {
  cameraOn,
  enter,
  handScan,
  newSerial,
  onServer,
  openRapidEntry,
  register,
  startAsAdmin,
  startRapidEntry,
} from './support/dock';

const server = serverForFile();

async function expectOnServer(serial, ...trackings) {
  await synced();
  expect(await onServer(server, serial)).toMatchObject(trackings);
}

test('offline, a scan is judged at once, survives a restart and can be undone', async () => {
  const [kept, undone] = [newSerial(), newSerial('USPS')];
  await startRapidEntry(server);
  await setConnected(false);
  await showBarcodes([kept]);
  await showBarcodes([undone]);
  await see('Registered · USPS');
  await press('Undo');
  await see('1 scanned');

  await openApp();
  await see(kept);
  await handScan(kept);
  await see('Already in · UPS');
  await setConnected(true);
  await expectOnServer(kept, { status: 'Arrived' });
  await expectOnServer(undone);
});

test('the status and the torch are remembered, and the guessed carrier can be changed', async () => {
  const serial = newSerial('Amazon');
  await startRapidEntry(server);
  await press('Expected', 'tab');
  await press('Turn the torch on');
  await press('Done');
  expect(phone.scanner).toBeNull();

  await press('Register trackings');
  await cameraOn();
  expect(phone.scanner.torch).toBe('on');
  await showBarcodes([serial]);
  await press(new RegExp(serial));
  await press('DHL', 'radio');
  await press('Save');
  await see('Registered as expected · DHL');
  await expectOnServer(serial, { status: 'Expected', carrier: 'DHL' });
});

test('an expected box takes the chosen status, and Undo makes it expected again', async () => {
  const { serial } = await register(server, { status: 'Expected' });
  await startRapidEntry(server);
  await showBarcodes([serial]);
  await see('Arrived as expected · UPS');
  await expectOnServer(serial, { status: 'Arrived' });
  await press('Undo');
  await see('Undone');
  await expectOnServer(serial, { status: 'Expected' });
});

test('a duplicate changes nothing until it is marked damaged, and opens the tracking', async () => {
  const { serial } = await register(server);
  await startRapidEntry(server);
  await press('Damaged', 'tab');
  await showBarcodes([serial]);
  await see('Already in · UPS');
  expect(phone.vibrations).toEqual([2]);
  expect(phone.scanner).not.toBeNull();
  await expectOnServer(serial, { status: 'Arrived' });

  await press('Mark damaged');
  await expectOnServer(serial, { status: 'Damaged' });
  await press('Open');
  await see('Change carrier');
  expect(phone.scanner).toBeNull();
});

test("the server's answer corrects a verdict that the phone gave too early", async () => {
  await startRapidEntry(server);
  await setConnected(false);
  const { id, serial } = await register(server);
  await showBarcodes([serial]);
  await see('Registered · UPS');
  await setConnected(true);
  await see('Already in · UPS');
  await expectOnServer(serial, { id });
});

test('a ZIP code waits for a tap through later scans, and then registers as Other', async () => {
  await startRapidEntry(server);
  await showBarcodes(['42033178']);
  await see('Looks like a ZIP code');
  await showBarcodes([newSerial()]);
  await see('1 new · 1 to confirm');
  await expectOnServer('42033178');

  await press('Done');
  await see('1 scan is not registered');
  await press('Go back');
  await press(/42033178/);
  await press('Register anyway');
  await see('Registered · Other');
  await expectOnServer('42033178', { carrier: 'Other' });
});

test('a wrong check digit warns and registers; what is no number is refused', async () => {
  await startRapidEntry(server);
  await handScan('1Z999AA10123456785');
  await see('Check the number');
  await expectOnServer('1Z999AA10123456785', { checkDigit: 'invalid' });

  await handScan('7'.repeat(10_000));
  await see('That is too long to be a tracking number.');
  await handScan('%_"');
  await see('A tracking number has letters or digits.');
  await handScan('WR1001');
  await see('This is a receipt label');
  expect(phone.vibrations).toEqual([3, 3, 3, 3]);
  await see('1 scanned');
});

test('the scanned boxes go into a new receipt', async () => {
  const serials = [newSerial(), newSerial('FedEx')];
  await startRapidEntry(server);
  await showBarcodes([serials[0]]);
  await showBarcodes([serials[1]]);
  await see('2 scanned');
  await press('Make a receipt');
  for (const serial of serials) {
    await screen.findByRole('button', { name: `Remove ${serial}` });
  }
});

test('with the camera denied, typing works, and coming back from Settings resumes', async () => {
  const serial = newSerial();
  refuse('camera');
  await startAsAdmin(server);
  await openRapidEntry();
  await see('Camera access is needed to scan or photograph');
  await enter('Type the number', serial.toLowerCase());
  await expectOnServer(serial, { carrier: 'UPS' });

  await press('Open Settings');
  await waitFor(() => expect(phone.settingsOpened).toBeTruthy());
  await setAppState('background');
  allow('camera');
  await setAppState('active');
  await cameraOn();
  await gone('Open Settings');
});
