// Faults that other scanning apps have shipped.
import { screen, waitFor } from '@testing-library/react-native';
import { gs1Mod10, upsMod10 } from '../../rules/serials/checkDigits';
import { receiptIn } from '../shipping/support/cargo';
import { gone, openTab, press, see, startApp, synced } from '../support/app';
import { phone, showBarcodes } from '../support/phone';
import { serverForFile } from '../support/server';
import {
  handScan,
  newSerial,
  onServer,
  register,
  scanWithSheet,
  SEARCH,
  seeSerial,
  startAsAdmin,
  startRapidEntry,
} from './support/dock';

const server = serverForFile();

const completed = (body, check) =>
  [...'0123456789'].map(digit => body + digit).find(check);

async function expectRegistered(serials) {
  await see(`${serials.length} scanned`);
  await synced();
  const { items } = await server.admin.get(
    `/trackings?limit=${serials.length}`,
  );
  expect(items.map(({ serial }) => serial).reverse()).toEqual(serials);
}

test("FedEx's long barcode is the same box on every screen that scans", async () => {
  const serial = newSerial('FedEx');
  const barcode = `9622001900008000000000${serial}`;
  const agent = await server.addAgent();

  await startRapidEntry(server);
  await showBarcodes([barcode]);
  await see('Registered · FedEx');
  await expectRegistered([serial]);
  await press('Done');

  await openTab('Receive');
  await press('New receipt');
  await scanWithSheet(barcode);
  await press('Done · 1 box');
  await screen.findByRole('button', { name: `Remove ${serial}` });
  await press('Back');

  const [{ id }] = await onServer(server, serial);
  const receipt = await receiptIn(server, agent, 'Located', {
    trackingIds: [id],
  });
  await openTab('Search');
  await scanWithSheet(barcode);
  await see(`Take off ${receipt.number}`);
  await press('Back');

  const dispatch = await server.admin.post('/dispatches', {
    packingForm: 'pallet',
    destination: 'Lima',
  });
  await openTab('Dispatch');
  await press(new RegExp(dispatch.number));
  await scanWithSheet(barcode);
  await waitFor(async () =>
    expect((await server.admin.get(`/receipts/${receipt.id}`)).dispatchId).toBe(
      dispatch.id,
    ),
  );
  expect(await onServer(server, serial)).toHaveLength(1);
});

test("FedEx's long barcode finds the receipt in the agent's search", async () => {
  const agent = await server.addAgent();
  const { id, serial } = await register(server, { serial: newSerial('FedEx') });
  const receipt = await receiptIn(server, agent, 'Located', {
    trackingIds: [id],
  });
  const other = await receiptIn(server, agent, 'Located');
  await startApp(server, agent);
  await see(other.number);

  await scanWithSheet(`9622001900008000000000${serial}`);
  await waitFor(() =>
    expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue(serial),
  );
  await gone(other.number);
  await see(receipt.number);
});

test.each([
  ['camera', serial => showBarcodes([serial])],
  ['hand scanner', handScan],
])('ten boxes with no pause by %s are ten trackings', async (_, scan) => {
  const serials = Array.from({ length: 10 }, () => newSerial());
  await startRapidEntry(server);
  await server.setSwitches({ latency: 150 });
  for (const serial of serials) {
    await scan(serial);
  }
  await expectRegistered(serials);
});

test('scans that outrun the clearing of the field are still told apart', async () => {
  const [first, second] = [newSerial(), newSerial()];
  await startRapidEntry(server);
  const { onChangeText, onSubmitEditing } =
    screen.getByLabelText('Hand scanner').props;
  for (const text of [first, first + second]) {
    onChangeText(text);
    onSubmitEditing({ nativeEvent: { text } });
  }
  await expectRegistered([first, second]);
});

test('a scan that arrives in two parts is one box', async () => {
  const [paused, split] = [newSerial(), newSerial('USPS')];
  await startRapidEntry(server);
  const { onChangeText, onSubmitEditing } =
    screen.getByLabelText('Hand scanner').props;
  const pressEnter = text => onSubmitEditing({ nativeEvent: { text } });

  jest.useFakeTimers();
  onChangeText(paused.slice(0, 9));
  jest.advanceTimersByTime(400);
  onChangeText(paused);
  pressEnter(paused);
  // This scanner sends the separator after the ZIP code as Enter.
  pressEnter('42033166');
  pressEnter(split);
  jest.advanceTimersByTime(400);
  jest.useRealTimers();
  await expectRegistered([paused, split]);
});

test('a label that is reported on every frame is registered and felt once', async () => {
  const serial = newSerial();
  await startRapidEntry(server);
  await showBarcodes([serial], { frames: 300 });
  await expectRegistered([serial]);
  expect(phone.vibrations).toEqual([1]);
});

test('a frame read one digit off registers nothing', async () => {
  const serial = newSerial('Amazon');
  await startRapidEntry(server);
  for (const value of [serial, serial.replace('TBA3', 'TBA8'), serial]) {
    await showBarcodes([value], { frames: 1 });
  }
  await expectRegistered([serial]);
});

test('the tracking barcode wins over a ZIP code and a product code', async () => {
  const serial = newSerial();
  await startRapidEntry(server);
  await showBarcodes([
    '42033166',
    { value: '012345678905', symbology: 'upc-a' },
    serial,
  ]);
  await expectRegistered([serial]);
});

test('a hand-off number gets a second record only by choice, after a warning', async () => {
  const serial = completed('926129999000000000001', gs1Mod10);
  await register(server, { serial, carrier: 'FedEx' });
  await startRapidEntry(server);
  await showBarcodes([{ value: `42033166\x1d${serial}`, gs1: true }]);
  await see('Already in · FedEx');
  await synced();
  expect(await onServer(server, serial)).toHaveLength(1);

  await press('Another box');
  await see(/is already registered with FedEx/);
  await press('USPS', 'radio');
  await press('Register');
  await see('Registered · USPS');
  await synced();
  await press('Done');
  await openTab('Search');
  await handScan(serial);
  await see('2 boxes have this number');
});

test("a label's second number, seen a moment later, joins the same box", async () => {
  const ups = `1Z${completed('5AMP1EYW0000001', upsMod10)}`;
  const postal = completed('927489999000000000002', gs1Mod10);
  await startRapidEntry(server);
  await showBarcodes([ups]);
  await showBarcodes([ups, postal]);
  await showBarcodes([postal]);
  await expectRegistered([ups]);
  expect(await onServer(server, postal)).toMatchObject([
    { serial: ups, alsoSerials: [postal] },
  ]);
});

test('a box that is on one receipt is not added to another', async () => {
  const { id, serial } = await register(server);
  const receipt = await receiptIn(server, await server.addAgent(), 'Located', {
    trackingIds: [id],
  });
  await startAsAdmin(server);
  await openTab('Receive');
  await press('New receipt');
  await scanWithSheet(serial);
  await see(`Already on ${receipt.number}`);
  await press('Done');
  expect(screen.queryByRole('button', { name: `Remove ${serial}` })).toBeNull();
});

test('two boxes in view are asked about, and never merged', async () => {
  const [first, second] = [newSerial(), newSerial('FedEx')];
  await startRapidEntry(server);
  await showBarcodes([first, second]);
  await see('Which box?');
  await press(/FedEx/);
  await see('This one too?');
  await seeSerial(first);
  await press('None of these');
  await expectRegistered([second]);
});
