import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { startServe, until } from './support/command.js';
import { callerOver } from './support/over-http.js';
import {
  ADMIN_EMAIL,
  ok,
  PASSWORD,
  refused,
  warehouseFor,
} from './support/warehouse.js';

async function everythingStored({ db, settings }) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
  );
  const entries = await readdir(settings.dataDir, { withFileTypes: true });
  const files = await Promise.all(
    entries
      .filter(entry => entry.isFile())
      .map(({ name }) => readFile(path.join(settings.dataDir, name), 'latin1')),
  );
  return JSON.stringify(rows) + files.join();
}

test('no password or token is stored or logged, even when requests fail', async t => {
  const warehouse = await warehouseFor(t, { inMemory: false });
  const { db, inbox, settings } = warehouse;
  const server = await startServe(t, settings, { SMTP_URL: inbox.url });
  const nobody = callerOver([server]);
  const session = await ok(
    nobody.post('/auth/login', { email: ADMIN_EMAIL, password: PASSWORD }),
  );
  const admin = callerOver([server], session.accessToken);
  const keyed = (url, body) =>
    ok(admin.post(url, body, { 'idempotency-key': url }));

  const agent = await keyed('/agents', {
    code: 'A100',
    name: 'Sample',
    email: 'a100@example.com',
  });
  const clerk = await keyed('/staff', {
    displayName: 'Sample',
    email: 'clerk@example.com',
    password: 'typed-for-a-clerk',
  });
  const issued = [
    await keyed(`/agents/${agent.id}/password`),
    await keyed(`/staff/${clerk.id}/password`),
  ];
  await keyed('/auth/password', {
    currentPassword: PASSWORD,
    newPassword: 'chosen-by-the-admin',
  });
  await ok(nobody.post('/auth/forgot', { email: agent.email }));
  await until(() => inbox.messages.length > 0);
  const [, token] = inbox.messages[0].text.match(/token=(\S+)/);
  await refused(
    nobody.post('/auth/login', {
      email: ADMIN_EMAIL,
      password: 'a-mistyped-password',
    }),
    401,
  );

  await db.schema.alterTable('tokens').renameTo('mislaid').execute();
  const faults = [
    await nobody.get('/auth/reset', { token }),
    await nobody.post('/auth/reset', { token, newPassword: 'chosen-by-link' }),
    await nobody.post('/auth/login', {
      email: ADMIN_EMAIL,
      password: 'chosen-by-the-admin',
    }),
    await nobody.post('/auth/refresh', { refreshToken: session.refreshToken }),
    await admin.get('/receipts'),
  ];
  await until(
    () => server.output().match(/"route"/g)?.length === faults.length,
  );
  await server.stop();

  const kept = server.output() + (await everythingStored(warehouse));
  const secrets = [
    ...[PASSWORD, 'typed-for-a-clerk', 'chosen-by', 'a-mistyped-password'],
    ...[agent, ...issued].map(({ temporaryPassword }) => temporaryPassword),
    ...[token, session.accessToken, session.refreshToken],
  ];
  assert.ok(kept.includes(agent.email) && secrets.every(Boolean));
  assert.deepEqual(
    secrets.filter(secret => kept.includes(secret)),
    [],
  );
});
