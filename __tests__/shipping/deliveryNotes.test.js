import { screen, waitFor } from '@testing-library/react-native';
import { useLookupIndex } from '../../src/store/lookup/state';
import {
  fill,
  gone,
  openApp,
  openTab,
  press,
  see,
  startApp,
  synced,
} from '../support/app';
import { offerPhotos, setConnected, sign } from '../support/phone';
import { samplePhoto } from '../support/samplePictures';
import { serverForFile } from '../support/server';
import { named, receiptIn, statusOf } from './support/cargo';

const server = serverForFile();

async function newestNote() {
  const { items } = await server.admin.get('/delivery-notes');
  return server.admin.get(`/delivery-notes/${items[0].id}`);
}

async function startNoteWith(receipt) {
  await openTab('More');
  await press('Delivery notes');
  await press('New note');
  await press('Choose receipts');
  await press(named(receipt), 'checkbox');
}

async function signForm() {
  await fill({ 'Signed by': 'Sample Signer' });
  await press('Sign');
  await sign();
  await press('Done');
  await see('Sign again');
}

test("a note takes one agent's receipts, is signed with a photo, then delivered", async () => {
  const [agent, other] = [await server.addAgent(), await server.addAgent()];
  const first = await receiptIn(server, agent, 'Shipped');
  const second = await receiptIn(server, agent, 'Shipped');
  const foreign = await receiptIn(server, other, 'Shipped');
  await startApp(server, server.admin);
  await startNoteWith(first);
  await gone(foreign.number);
  await press('Done');
  await press('Create note');

  await press('Edit');
  await press('Choose receipts');
  await press(named(second), 'checkbox');
  await press('Done');
  await press('Save');
  await press('Sign note');
  await press('Mark signed');
  await see('A signature is required.');
  await signForm();
  offerPhotos(await samplePhoto());
  await press('Add photo');
  await press('Done');
  await screen.findByLabelText('Photo 1');
  await press('Mark signed');

  await press('Deliver');
  expect(await statusOf(server, second)).toBe('Shipped');
  await press('Email agent', 'switch');
  await press('Deliver now');
  await see('Note delivered');
  await synced();
  expect(await newestNote()).toMatchObject({
    status: 'Delivered',
    signerName: 'Sample Signer',
    receipts: [{ status: 'Delivered' }, { status: 'Delivered' }],
    attachments: [{ kind: 'photo' }],
    movements: [
      { email: expect.any(Object) },
      { attachments: [{ kind: 'signature' }] },
    ],
  });
});

test('locating, packing, dispatching and delivering all work offline, across a restart', async () => {
  const agent = await server.addAgent();
  const receipt = await receiptIn(server, agent, 'InstructionGiven');
  await startApp(server, server.admin);
  await waitFor(() => expect(useLookupIndex.getState().asOf).toBeTruthy());
  await setConnected(false);

  await openTab('Dispatch');
  await press(/Processing/);
  await press(named(receipt));
  await fill({ Shelf: 'B-12' });
  await press('Mark located');
  await see('Nothing to pick');
  await press('Back');

  await press('New dispatch');
  await press('Pallet', 'radio');
  await fill({ Destination: 'Quito' });
  await press('Create dispatch');
  await press('Choose');
  await press(named(receipt), 'checkbox');
  await press('Done');
  await press('Close dispatch');
  await openApp();
  await press('Dispatch');
  await press('Dispatch now');
  await see('Dispatched · waiting');
  await press('Back');

  await startNoteWith(receipt);
  await press('Done');
  await press('Create note');
  await press('Sign note');
  await press('Delivered', 'radio');
  await signForm();
  await press('Mark delivered');
  await gone('Sign delivery note');
  await press(named(receipt));
  await see('Shipped · waiting');
  await see('Delivered · waiting');
  expect(await statusOf(server, receipt)).toBe('InstructionGiven');

  await setConnected(true);
  await synced();
  const { movements } = await server.admin.get(`/receipts/${receipt.id}`);
  expect(movements.map(({ toStatus }) => toStatus).reverse()).toEqual([
    'InstructionGiven',
    'Located',
    'Packed',
    'Shipped',
    'Delivered',
  ]);
  expect((await newestNote()).receiptIds).toEqual([receipt.id]);
});
