import { act, screen, waitFor } from '@testing-library/react-native';
import { sendDispatch } from '../../src/api/dispatches';
import { newId } from '../../src/device/ids';
import { enqueue } from '../../src/store/queue/enqueue';
import { loadQueue, queuedActions } from '../../src/store/queue/state';
import {
  openCard,
  receiptsOf,
  register,
  signAsDriver,
  startReceipt,
  startShift,
} from '../receipts/support/dock';
import { handScan, newSerial } from '../scanning/support/dock';
import {
  fill,
  goOffline,
  openApp,
  openTab,
  press,
  see,
  startApp,
  synced,
} from '../support/app';
import { asyncStorage } from '../support/native/stores';
import { phone, setConnected } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

test('a receipt whose box went onto another meanwhile goes through without it', async () => {
  const [agent, other] = [await server.addAgent(), await server.addAgent()];
  const [taken, free] = [newSerial(), newSerial()];
  await startShift(server);
  await goOffline();
  await startReceipt(agent);
  for (const serial of [taken, free]) {
    await handScan(serial);
    await see(serial);
  }
  await signAsDriver();
  await press('Receive');
  await see(/received\. Waiting to sync/);

  const box = await server.admin.post('/trackings', {
    serial: taken,
    status: 'Arrived',
  });
  await register(server, { agentId: other.id, trackingIds: [box.id] });
  await setConnected(true);
  await press(/1 to review/);
  await see(new RegExp(`${taken} is already on`));
  await press('Send without that box');
  await synced();

  expect(await receiptsOf(server, agent)).toMatchObject([
    {
      status: 'Received',
      trackings: [{ serial: free }],
      movements: [{ attachments: [{ kind: 'signature' }] }],
    },
  ]);
});

test("an edit made offline leaves a colleague's change to another field", async () => {
  const dispatch = await server.admin.post('/dispatches', {
    packingForm: 'pallet',
    destination: 'Sample Port',
  });
  const url = `/dispatches/${dispatch.id}`;
  await startApp(server, server.admin);
  await openTab('Dispatch');
  await openCard(dispatch);
  await goOffline();
  await server.admin.patch(url, { destination: 'Sample Airport' });
  await press('Edit');
  await fill({ Reference: 'SEAL-1' });
  await press('Save');
  await see(/saved\. Waiting to sync/);

  await setConnected(true);
  await synced();
  expect(await server.admin.get(url)).toMatchObject({
    destination: 'Sample Airport',
    reference: 'SEAL-1',
  });
});

test('a form that was saved does not come back after a kill, to be saved twice', async () => {
  await startApp(server, server.admin);
  await openTab('Dispatch');
  await press('New dispatch');
  await press('Pallet', 'radio');
  await fill({ Destination: 'Sample Once' });
  await goOffline();
  // The app dies as soon as the queue has the form.
  const { multiSet } = asyncStorage;
  let disk;
  jest.spyOn(asyncStorage, 'multiSet').mockImplementationOnce(async pairs => {
    await multiSet(pairs);
    disk = new Map(phone.storage);
  });
  await press('Create dispatch');
  await see(/Waiting to sync/);

  await openApp(() => (phone.storage = disk));
  expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('');
  expect(queuedActions()).toHaveLength(1);
});

test('the largest dispatch fits a value that Android can read back', async () => {
  const receipt = await register(server, {
    agentId: (await server.addAgent()).id,
    description: 'x'.repeat(2000),
  });
  const receipts = Array.from({ length: 1000 }, () => ({
    ...receipt,
    id: newId(),
  }));
  await startApp(server, server.admin);
  await goOffline();
  await act(() => enqueue([sendDispatch({ id: newId(), receipts })]));

  phone.os = 'android';
  await act(loadQueue);
  expect(queuedActions().length).toBe(1);
});

test('a full phone still sends what it holds', async () => {
  await startApp(server, server.admin);
  await goOffline();
  await openTab('Trackings');
  await press('Register trackings');
  await handScan(newSerial());
  await waitFor(() => expect(queuedActions()).toHaveLength(1));

  phone.diskFull = true;
  await openApp();
  await setConnected(true);
  await synced();
});
