import { screen } from '@testing-library/react-native';
import {
  fill,
  gone,
  openTab,
  press,
  see,
  startApp,
  synced,
} from '../support/app';
import { phone, setConnected, showBarcodes } from '../support/phone';
import { serverForFile } from '../support/server';
import { named, receiptIn, statusOf } from './support/cargo';

const server = serverForFile();

let agent;
beforeAll(async () => {
  agent = await server.addAgent();
});

const located = details => receiptIn(server, agent, 'Located', details);

const onServer = ({ id }) => server.admin.get(`/dispatches/${id}`);

async function openDispatchOf(receipts) {
  const dispatch = await server.admin.post('/dispatches', {
    packingForm: 'pallet',
    destination: 'Lima',
  });
  for (const { id } of receipts) {
    await server.admin.post(`/dispatches/${dispatch.id}/receipts`, {
      receiptId: id,
    });
  }
  await startApp(server, server.admin);
  await openTab('Dispatch');
  await press(named(dispatch));
  return dispatch;
}

test('each scan gets a verdict, and only located cargo goes in', async () => {
  const serial = 'TBA300000000017';
  const box = await server.admin.post('/trackings', {
    serial,
    status: 'Arrived',
  });
  const [byLabel, byBox] = [
    await located(),
    await located({ trackingIds: [box.id] }),
  ];
  const missing = await receiptIn(server, agent, 'Missing');
  const dispatch = await openDispatchOf([]);
  await press('Scan');
  await see(/Point at the receipt label/);

  for (const [label, verdict] of [
    [byLabel.number, `Added ${byLabel.number}`],
    [serial, `Added ${byBox.number}`],
    [byBox.number, 'Already in'],
    [missing.number, /is marked missing/],
    ['WR9999', 'Not found'],
  ]) {
    await showBarcodes([label]);
    await see(verdict);
  }
  expect(phone.vibrations).toEqual([1, 1, 2, 3, 3]);
  await press('Done');
  await see('25 lb');
  expect((await onServer(dispatch)).receiptCount).toBe(2);
});

test('a closed dispatch is reopened with a note, edited and unpacked', async () => {
  const receipt = await located();
  const dispatch = await openDispatchOf([receipt]);
  await press('Close dispatch');
  await press('Reopen');
  await see('Reopen dispatch');
  await press('Reopen');
  await see('Say why the dispatch is reopened.');
  await fill({ Note: 'Wrong box' });
  await press('Reopen');
  await gone('Reopen dispatch');
  await see('Wrong box');

  await press('Edit');
  await press('D-container', 'radio');
  await press('Save');
  await press(`Remove ${receipt.number}`);
  await press('Take out');
  await see('No receipts in it yet');
  await synced();
  expect(screen.getByRole('button', { name: 'Close dispatch' })).toBeDisabled();
  expect(await statusOf(server, receipt)).toBe('Located');
  expect(await onServer(dispatch)).toMatchObject({
    status: 'Open',
    packingForm: 'd-container',
  });
});

test('dispatching one that a colleague reopened waits in review, then goes', async () => {
  const receipt = await located();
  const dispatch = await openDispatchOf([receipt]);
  const colleague = (verb, body = {}) =>
    server.admin.post(`/dispatches/${dispatch.id}/${verb}`, body);
  await press('Close dispatch');
  await see('Dispatch closed');
  await setConnected(false);
  await press('Dispatch');
  await press('Dispatch now');
  await see('Dispatched. Waiting to sync.');

  await colleague('reopen', { note: 'One more box' });
  await setConnected(true);
  await press(/1 to review/);
  await see('Closed → Dispatched');
  expect(await statusOf(server, receipt)).toBe('Packed');

  await colleague('close');
  await press('Reapply');
  await synced();
  expect(await statusOf(server, receipt)).toBe('Shipped');
});

test('a receipt corrected offline leaves its dispatch at once, and does not ship', async () => {
  const [lost, kept] = [await located(), await located()];
  await openDispatchOf([lost, kept]);
  await see('25 lb');
  await setConnected(false);
  await press(new RegExp(`^${lost.number}`));
  await press('Correct status');
  await press('Missing', 'radio');
  await fill({ Note: 'Not on the pallet' });
  await press('Mark missing');
  await gone('Mark missing');
  await press('Back');

  await press('Close dispatch');
  expect(screen.queryByText(lost.number)).toBeNull();
  await press('Dispatch');
  await press('Dispatch now');
  await see('Shipped · waiting');
  await setConnected(true);
  await synced();
  expect(await statusOf(server, lost)).toBe('Missing');
  expect(await statusOf(server, kept)).toBe('Shipped');
});
