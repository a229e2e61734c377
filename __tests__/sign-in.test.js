import { screen, waitFor } from '@testing-library/react-native';
import { readServerAddress } from '../src/utils/serverAddress';
import {
  fill,
  gone,
  openApp,
  openTab,
  press,
  see,
  signIn,
  startApp,
} from './support/app';
import { phone, setConnected } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();

async function openAgents() {
  await openTab('More');
  await press('Agents');
}

test('a wrong password is refused, and the email stays', async () => {
  await startApp(server);
  await fill({ Email: server.admin.email, Password: 'not the password' });
  await press('Sign in');

  await see('Email or password is incorrect');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(server.admin.email);
});

test('offline, the button is disabled until the server answers', async () => {
  await startApp(server);
  await setConnected(false);
  await see('No connection');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();

  await setConnected(true);
  await gone('No connection');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('a phone with no server set can be given one', async () => {
  await openApp();
  await press('Set the server');
  await fill({ 'Server address': ` ${server.url.toUpperCase()}/ ` });
  await press('Save');
  await signIn(server.admin);
  await screen.findByRole('tab', { name: 'More' });
});

test.each([
  ['cargo.example.com', 'https://cargo.example.com'],
  ['192.0.2.7:4000', 'http://192.0.2.7:4000'],
  ['warehouse.local/app/', 'http://warehouse.local'],
  ['https://example.com/cargo/', 'https://example.com/cargo'],
  ['not an address', null],
])('the address %p means %p', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test('an agent gets the agent tabs and their own code', async () => {
  const agent = await server.addAgent();
  await startApp(server, agent);
  await openTab('Account');

  await see(agent.code);
  expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
});

test('a signed-in app opens where it was, with no network', async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await openAgents();
  await see(agent.name);
  await waitFor(() =>
    expect(phone.storage.get('cache')).toContain(agent.email),
  );

  await setConnected(false);
  await openApp();
  await see(agent.name);
  await see(/^Offline · as of/);
});

test('an expired token is renewed without the user noticing', async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await openTab('More');
  await server.setSwitches({ unauthorized: 1, only: 'GET /agents/' });
  await press('Agents');
  await press(new RegExp(agent.name));

  await fill({ Name: 'Sample Renamed' });
  await press('Save');
  await see('Saved');
});

test('only a refused refresh signs the user out', async () => {
  await startApp(server, server.admin);
  await openAgents();

  await server.setSwitches({ serverError: true, only: '/auth/refresh' });
  await openApp();
  await screen.findByRole('button', { name: 'New agent' });
  await server.resetSwitches();

  await server.setSwitches({ refuseRefresh: true });
  await openApp();
  await screen.findByRole('button', { name: 'Sign in' });
});

test('signing out erases the token and the cache', async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await openAgents();
  await waitFor(() =>
    expect(phone.storage.get('cache')).toContain(agent.email),
  );
  await press('Back');

  await press('Sign out');
  await see('Sign out?');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() =>
    expect([...phone.storage.values()].join()).not.toContain(agent.email),
  );
  expect(phone.keychain.size).toBe(0);
});

test('a password can be changed, and is never stored', async () => {
  const agent = await server.addAgent();
  await startApp(server, agent);
  await openTab('Account');
  await press('Change password');
  await fill({ 'Current password': 'wrong', 'New password': 'a better one' });
  await press('Save');
  await see(/not your current password/i);

  await fill({ 'Current password': agent.password });
  await press('Save');
  await see('Password changed');
  expect([...phone.storage.values()].join()).not.toContain('a better one');
});

test('Forgot password emails a link', async () => {
  const agent = await server.addAgent();
  await startApp(server);
  await fill({ Email: agent.email });
  await press('Forgot password?');
  await press('Send link');

  await see(/a link is on its way/);
  await waitFor(async () =>
    expect(JSON.stringify(await server.inbox())).toContain(agent.email),
  );
});
