import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/cache';
import { useLookupIndex } from '../../../src/store/lookup/state';
import { fill, openTab, press, startApp } from '../../support/app';
import { sign } from '../../support/phone';

export const register = ({ admin }, details) =>
  admin.post('/receipts', {
    shipperName: 'Sample Shipper',
    description: 'Sample goods',
    pieces: 2,
    weightLb: 12.5,
    ...details,
  });

export const correct = ({ admin }, { id }, status) =>
  admin.post(`/receipts/${id}/transition`, {
    status,
    location: 'A-1',
    note: 'Sample',
  });

export const reread = ({ admin }, { id }) => admin.get(`/receipts/${id}`);

export async function receiptsOf(server, agent) {
  const { items } = await server.admin.get(`/receipts?agentId=${agent.id}`);
  return Promise.all(items.map(receipt => reread(server, receipt)));
}

/** Signs in, and waits until the phone holds what it needs to work offline. */
export async function startShift(server) {
  const started = Date.now();
  await startApp(server, server.admin);
  await waitFor(() => {
    expect(useLookupIndex.getState().asOf).toBeGreaterThanOrEqual(started);
    expect(queryClient.getQueryData(['agent', 'directory'])).toBeDefined();
  });
}

export const openCard = ({ number }) => press(new RegExp(number));

export async function openReceipt(receipt) {
  await openTab('More');
  await press('Receipts');
  await fill({ 'Receipt or tracking number': receipt.number });
  await openCard(receipt);
}

export async function startReceipt(agent, fields) {
  await openTab('Receive');
  await press('New receipt');
  await press(/^Agent:/);
  await fill({ Search: agent.code });
  await press(new RegExp(agent.code), 'checkbox');
  await fill({
    Shipper: 'Sample Shipper',
    Description: 'Sample goods',
    'Weight (lb)': '18.5',
    ...fields,
  });
}

export async function signOnPad() {
  await press('Sign');
  await sign();
  await press('Done');
  await screen.findByLabelText('The signature');
}

export async function signAsDriver() {
  await fill({ 'Dropped off by': 'Sample Driver' });
  await signOnPad();
}
