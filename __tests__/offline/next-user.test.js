import { act, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { signOut } from '../../src/api/auth';
import { writeText } from '../../src/device/files';
import { shareFile } from '../../src/device/share';
import { cacheFile } from '../../src/store/cacheFolder';
import * as client from '../../src/api/http/client';
import { register, startShift } from '../receipts/support/dock';
import { enter, SEARCH } from '../scanning/support/dock';
import {
  fill,
  gone,
  openTab,
  press,
  see,
  signIn,
  startApp,
} from '../support/app';
import { folder } from '../support/native/state';
import { serverForFile } from '../support/server';

const server = serverForFile();

const filesIn = name =>
  fs
    .readdirSync(folder(name), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

test('the next user finds no lookup, file or open question of the last', async () => {
  const receipt = await register(server, {
    agentId: (await server.addAgent()).id,
  });
  await startShift(server);
  await enter(SEARCH, receipt.number);
  await see('Documents');
  const name = cacheFile('sample.pdf');
  await writeText(name, 'Sample');
  await shareFile({ name, as: 'sample.pdf', type: 'application/pdf' });
  await press('Back');
  await openTab('More');
  await press('Sign out');
  await see('Sign out?');

  // As when the server ends the session.
  await act(signOut);
  await gone('Sign out?');
  await waitFor(() =>
    expect([...filesIn('Caches'), ...filesIn('Documents')]).toEqual([]),
  );
  await signIn(await server.addAdmin());
  await see('Find any box');
});

test("a form that fails after its user has left is not the next user's draft", async () => {
  let fail;
  const answer = new Promise((_, reject) => (fail = reject));
  jest.spyOn(client, 'post').mockReturnValueOnce(answer);
  async function openForm() {
    await openTab('More');
    await press('Staff');
    await press('New staff member');
  }
  await startApp(server, server.admin);
  await openForm();
  await fill({ Name: 'Sample Private', Email: 'private@example.com' });
  await press('Save');
  await act(signOut);
  await signIn(await server.addAdmin());
  await act(async () => fail(new Error('No connection')));

  await openForm();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
