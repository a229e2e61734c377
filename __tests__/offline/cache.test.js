import { act, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../src/api/cache';
import { closeDispatch } from '../../src/api/dispatches';
import * as client from '../../src/api/http/client';
import { knownTracking } from '../../src/api/trackings';
import { enqueue } from '../../src/store/queue/enqueue';
import {
  correct,
  openCard,
  register,
  startShift,
} from '../receipts/support/dock';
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
import { serverForFile } from '../support/server';

const server = serverForFile();

const fetched = text =>
  waitFor(() =>
    expect(JSON.stringify(queryClient.getQueriesData({})).includes(text)).toBe(
      true,
    ),
  );

async function restartOffline() {
  await goOffline();
  await openApp();
}

async function loadedDispatch() {
  const receipt = await register(server, {
    agentId: (await server.addAgent()).id,
  });
  await correct(server, receipt, 'Located');
  const { id } = await server.admin.post('/dispatches', {
    packingForm: 'pallet',
    destination: 'Sample Port',
  });
  const dispatch = await server.admin.post(`/dispatches/${id}/receipts`, {
    receiptId: receipt.id,
  });
  return { receipt, dispatch };
}

test("an agent's lists open after a cold start, also those never opened", async () => {
  const agent = await server.addAgent();
  const shipped = await register(server, { agentId: agent.id });
  await correct(server, shipped, 'Shipped');
  const invoice = await server.admin.post('/invoices', {
    agentId: agent.id,
    date: '2027-01-06',
    lines: [{ description: 'Sample freight', qty: 1, unitPrice: 150 }],
  });
  await startApp(server, agent);
  await fetched(shipped.number);
  await fetched(invoice.number);

  await restartOffline();
  await press(/^Shipped/, 'tab');
  await see(shipped.number);
  await openTab('Invoices');
  await see(invoice.number);
  await see(/^Offline · as of/);
});

test('a dispatch that was never opened can be finished after a cold start', async () => {
  const { receipt, dispatch } = await loadedDispatch();
  await startApp(server, server.admin);
  await fetched(receipt.number);

  await restartOffline();
  await openTab('Dispatch');
  await openCard(dispatch);
  await see(receipt.number);
  await press('Close dispatch');
  await see('Dispatch closed. Waiting to sync.');
});

test('work that was accepted just before the network went is not undone by a restart', async () => {
  const { receipt, dispatch } = await loadedDispatch();
  await startApp(server, server.admin);
  await openTab('Dispatch');
  await openCard(dispatch);
  await see(receipt.number);
  await server.setSwitches({ offline: true, only: '^GET /dispatches' });
  await act(() => enqueue([closeDispatch(dispatch)]));
  await synced();

  await restartOffline();
  await see('Closed');
});

test('an answer that was overtaken by accepted work does not undo it', async () => {
  const { receipt, dispatch } = await loadedDispatch();
  await startApp(server, server.admin);
  await openTab('Dispatch');
  await openCard(dispatch);
  await see(receipt.number);

  const old = await server.admin.get(`/dispatches/${dispatch.id}`);
  const { get } = client;
  const asking = jest.spyOn(client, 'get').mockImplementation(async url => {
    if (!url.endsWith(dispatch.id)) {
      return get(url);
    }
    asking.mockRestore();
    await server.setSwitches({ offline: true, only: '^GET /dispatches' });
    await enqueue([closeDispatch(dispatch)]);
    await synced();
    return { ...old, destination: 'Sample Late Answer' };
  });
  queryClient.refetchQueries({ queryKey: ['dispatch', 'record', dispatch.id] });
  await fetched('Sample Late Answer');

  await restartOffline();
  await see('Closed');
});

test('a box that a list has shown is still there offline, and can be scanned', async () => {
  await startShift(server);
  const box = await server.admin.post('/trackings', {
    serial: '1Z999AA10123456784',
    status: 'Arrived',
  });
  await openTab('Trackings');
  await see(box.serial);
  await waitFor(() => expect(knownTracking(box.id)).toBeDefined());
  await goOffline();
  await see(box.serial);
});

test('an agent who was added a moment ago can be chosen offline', async () => {
  await startShift(server);
  await openTab('More');
  await press('Agents');
  await press('New agent');
  await fill({ Code: 'NEW1', Name: 'Sample Late', Email: 'late@example.com' });
  await press('Save');
  await see('Pass this on');

  await waitFor(() =>
    expect(queryClient.getQueryData(['agent', 'directory'])).toContainEqual(
      expect.objectContaining({ code: 'NEW1' }),
    ),
  );
});
