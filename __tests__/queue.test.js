import { act, screen, waitFor } from '@testing-library/react-native';
import { editAgent } from '../src/api/agents';
import { queryClient } from '../src/api/cache';
import { get } from '../src/api/http/client';
import { enqueue } from '../src/store/queue/enqueue';
import { queuedActions } from '../src/store/queue/state';
import { useSession } from '../src/store/session';
import {
  fill,
  gone,
  goOffline,
  openApp,
  openTab,
  press,
  see,
  signIn,
  startApp,
  synced,
} from './support/app';
import { phone, setConnected } from './support/phone';
import { serverForFile } from './support/server';

jest.mock('../src/store/queue/delays', () => ({ retryDelayMs: () => 10 }));

const server = serverForFile();

const save = (...writes) => act(() => enqueue(writes));
const rename = (agent, name) => editAgent(agent, { name });
const nameOnServer = async ({ id }) =>
  (await server.admin.get(`/agents/${id}`)).name;
const stored = () => [...phone.storage.values()].join();

async function openMore(item) {
  await openTab('More');
  await press(item);
}

async function openAgent(agent) {
  await openMore('Agents');
  await press(new RegExp(agent.code));
}

async function signOut() {
  await openMore('Sign out');
  await press('Sign out');
}

test('an edit made offline shows at once, outlives the app and is sent', async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await openAgent(agent);
  await goOffline();
  await fill({ Name: 'Sample Offline Name' });
  await press('Save');
  await see('Saved. Waiting to sync.');
  await see('Sample Offline Name');

  await openApp();
  await setConnected(true);
  await synced();
  expect(await nameOnServer(agent)).toBe('Sample Offline Name');
});

test('a refusal stays in the form that made it, and leaves the queue', async () => {
  const [agent, other] = [await server.addAgent(), await server.addAgent()];
  await startApp(server, server.admin);
  await openAgent(agent);
  await fill({ Code: ` ${other.code.toLowerCase()} ` });
  await press('Save');

  await see(/already has this code/i);
  expect(screen.getByLabelText('Code').props.value).toContain(
    other.code.toLowerCase(),
  );
  expect(queuedActions()).toEqual([]);
});

test('what was typed comes back after a kill, without the password', async () => {
  await startApp(server, server.admin);
  await openMore('Agents');
  await press('New agent');
  await fill({ Name: 'Sample Half Typed', Password: 'sample secret' });

  await openApp();
  await see('Your unsaved changes are back.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sample Half Typed');
  expect(stored()).not.toContain('sample secret');
});

test('a new account needs the server, and is never queued', async () => {
  await startApp(server, server.admin);
  await openMore('Staff');
  await press('New staff member');
  await fill({ Name: 'Sample Newcomer', Email: 'newcomer@example.com' });
  await goOffline();
  await press('Save');
  await see(/This needs the server/);
  expect(queuedActions()).toEqual([]);

  await setConnected(true);
  await gone(/^Offline/);
  await press('Save');
  await see('Pass this on');
});

test('a parked action holds its own record only, until it is discarded', async () => {
  const [first, second] = [await server.addAgent(), await server.addAgent()];
  await startApp(server, server.admin);
  await save(
    editAgent(first, { code: second.code }),
    rename(first, 'Sample Held'),
    rename(second, 'Sample Free'),
  );
  await openMore('Waiting to sync');
  await see('Needs review');
  await see('Held for review');
  await waitFor(async () =>
    expect(await nameOnServer(second)).toBe('Sample Free'),
  );
  expect(await nameOnServer(first)).toBe(first.name);

  await press('Discard');
  await see('Discard this action?');
  await press('Discard');
  await see('Everything is synced');
  expect(await nameOnServer(first)).toBe('Sample Held');
});

test.each([
  [4, 'Everything is synced'],
  [5, 'Needs review'],
])('after %i server errors the screen says %p', async (serverError, words) => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await server.setSwitches({ serverError, only: 'PATCH /agents' });
  await save(rename(agent, 'Sample Stubborn'));
  await openMore('Waiting to sync');
  await see(words);
});

test("a login portal's 200 does not count as saved", async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await server.setSwitches({ portal: true });
  await save(rename(agent, 'Sample Behind Portal'));
  await see(/^Offline/);
  expect(queuedActions()).toHaveLength(1);

  await server.resetSwitches();
  await setConnected(true);
  await synced();
  expect(await nameOnServer(agent)).toBe('Sample Behind Portal');
});

test('a missing file is a visible failure', async () => {
  await startApp(server, server.admin);
  await save({
    title: 'Sample photo',
    lane: 'photos',
    requests: [{ url: '/attachments', file: { name: 'pending/gone.jpg' } }],
  });
  await openMore('Waiting to sync');
  await see(/no longer on this phone/);
});

test('work outlives sign-out, and goes only as its author', async () => {
  const [agent, author] = [await server.addAgent(), await server.addAdmin()];
  await startApp(server, author);
  await goOffline();
  await save(rename(agent, 'Sample Left Behind'));
  await openMore('Sign out');
  await see(/1 action has not reached the server/);
  await press('Sign out');
  await see(`1 action waiting for ${author.displayName} to sign in.`);

  await setConnected(true);
  await signIn(server.admin);
  await openMore('Waiting to sync');
  await see('Everything is synced');
  expect(await nameOnServer(agent)).toBe(agent.name);

  await press('Back');
  await signOut();
  await signIn(author);
  await synced();
  expect(await nameOnServer(agent)).toBe('Sample Left Behind');
});

test('a full phone says that the change was not saved', async () => {
  const agent = await server.addAgent();
  await startApp(server, server.admin);
  await openAgent(agent);
  await fill({ Name: 'Sample No Room' });
  phone.diskFull = true;
  await press('Save');

  await see(/Free some space/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sample No Room');
});

test('calls that are refused together share one refresh', async () => {
  await startApp(server, await server.addAgent());
  useSession.setState({ accessToken: 'expired' });
  const tokens = new Set();
  const stop = useSession.subscribe(({ accessToken }) =>
    tokens.add(accessToken),
  );

  await Promise.all([1, 2, 3].map(() => get('/receipts')));
  stop();
  expect(tokens.size).toBe(1);
});

test('the cache keeps the newest lists and leaves room for the queue', async () => {
  await startApp(server, server.admin);
  for (let n = 1; n <= 60; n++) {
    const data = `list-${n}-${'x'.repeat(100_000)}`;
    queryClient.setQueryData(['sample', n], data, {
      updatedAt: Date.now() + n,
    });
  }

  await waitFor(() => expect(stored()).toContain('list-60-'));
  expect(stored().length).toBeLessThan(1_000_000);
});

test('a screen that crashes offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startApp(server, server.admin);
  queryClient.setQueryData(['staff', 'list', '/staff', {}], {
    pages: 'damaged',
  });
  await openMore('Staff');
  await see('This screen stopped working');

  await press('Go back');
  await screen.findByRole('button', { name: 'Agents' });
});
