import { screen } from '@testing-library/react-native';
import { fill, gone, press, see, startApp } from '../support/app';
import { setConnected, showBarcodes } from '../support/phone';
import { serverForFile } from '../support/server';
import { correct, openCard, register } from './support/dock';

const SERIAL = '1Z999AA10123456784';
const server = serverForFile();
let agent, pending, shipped;

beforeAll(async () => {
  agent = await server.addAgent();
  const box = await server.admin.post('/trackings', {
    serial: SERIAL,
    status: 'Arrived',
  });
  pending = await register(server, { agentId: agent.id });
  shipped = await register(server, {
    agentId: agent.id,
    trackingIds: [box.id],
  });
  await correct(server, pending, 'InstructionGiven');
  await correct(server, shipped, 'Shipped');
});

const search = text => fill({ 'Receipt or tracking number': text });
const buttonNamed = name => screen.queryByRole('button', { name });

test("a new agent sees none of another agent's receipts", async () => {
  await startApp(server, await server.addAgent());
  await see('No receipts yet');
});

test('a scanned box in the other tab is pointed out', async () => {
  await startApp(server, agent);
  await see(pending.number);
  await press('Scan');
  await showBarcodes([SERIAL]);
  await see('1 match in Shipped');
  await press('Show');
  await see(shipped.number);

  await search(`${pending.number} ${SERIAL}`);
  await see('No match in Shipped');
  await see('Pending (0)');
});

test("instructions are offered only while allowed, and staff's tools never", async () => {
  await startApp(server, agent);
  await openCard(pending);
  await screen.findByRole('button', { name: 'Instructions' });
  expect(buttonNamed('Correct status')).toBeNull();

  await press('Back');
  await press(/^Shipped/, 'tab');
  await openCard(shipped);
  await see(SERIAL);
  expect(buttonNamed('Add photo')).not.toBeNull();
  expect(buttonNamed('Instructions')).toBeNull();
});

test('offline, the cached list is searched, and claims no counts', async () => {
  await startApp(server, agent);
  await see(pending.number);
  await setConnected(false);
  await search('6784');
  await see(/only on receipts that you opened before/);
  expect(screen.queryByText(/match in Shipped/)).toBeNull();

  await search(pending.number.toLowerCase());
  await see(pending.number);
  await gone('No match in Pending');
});
