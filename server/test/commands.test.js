import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import {
  assertFails,
  runCommand,
  startServe,
  until,
} from './support/command.js';
import { emptyStorage } from './support/database.js';
import { PASSWORD } from './support/warehouse.js';

test('add-admin works beside a running server, which stops cleanly', async t => {
  const storage = await emptyStorage();
  t.after(storage.remove);
  const server = await startServe(t, storage);
  await until(() => /add-admin/.test(server.output()));
  const addAdmin = (email, input) =>
    runCommand(
      [
        'add-admin',
        '--email',
        email,
        '--name',
        'Sample Admin',
        '--data',
        storage.dataDir,
      ],
      {
        env: { DATABASE_URL: storage.databaseUrl },
        input,
      },
    );

  assert.equal((await addAdmin('First@example.com', `${PASSWORD}\n`)).code, 0);
  await Promise.all([
    assertFails(
      addAdmin('first@example.com', PASSWORD),
      /already uses this email/,
    ),
    assertFails(addAdmin('second@example.com', 'short'), /at least 8/),
    assertFails(addAdmin('second@example.com', ''), /No password/),
  ]);
  const login = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'first@example.com', password: PASSWORD }),
  });
  assert.equal((await login.json()).user.role, 'admin');
  assert.equal(await server.stop(), 0);
});

test('what keeps serve from starting is said in one line', async t => {
  const { dataDir, remove } = await emptyStorage({ postgres: false });
  const occupant = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  t.after(() => Promise.all([occupant.close(), remove()]));
  await once(occupant, 'listening');
  const { port } = occupant.address();
  const file = path.join(dataDir, 'file');
  await writeFile(file, '');
  const serve = (env, data = dataDir) =>
    runCommand(['serve', '--port', `${port}`, '--data', data], { env });

  await Promise.all([
    assertFails(serve(), /the port is taken/),
    assertFails(
      serve({}, path.join(file, 'data')),
      /Cannot write to the data folder/,
    ),
    assertFails(
      serve({ DATABASE_URL: `postgres://u:${PASSWORD}@127.0.0.1:${port}/x` }),
      /DATABASE_URL/,
    ),
    assertFails(serve({ RATE_LIMIT: 'many' }), /RATE_LIMIT must/),
  ]);
});
