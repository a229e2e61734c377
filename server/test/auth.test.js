import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ADMIN_EMAIL,
  ok,
  PASSWORD,
  refused,
  warehouseFor,
} from './support/warehouse.js';

const login = (nobody, password = PASSWORD, email = ADMIN_EMAIL) =>
  nobody.post('/auth/login', { email, password });

test('sign-in ignores the case of the email, and stores no token or password', async t => {
  const { nobody, withToken, db } = await warehouseFor(t);
  const session = await ok(login(nobody, PASSWORD, ' Admin@Example.com '));
  assert.deepEqual(session.user, {
    id: session.user.id,
    email: ADMIN_EMAIL,
    role: 'admin',
    agentId: null,
    agentCode: null,
    displayName: 'Sample Admin',
  });
  await ok(withToken(session.accessToken).get('/staff'));
  await refused(withToken(session.refreshToken).get('/staff'), 401);

  const rows = ['tokens', 'users'].map(table =>
    db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(rows));
  for (const secret of [session.accessToken, session.refreshToken, PASSWORD]) {
    assert.ok(!stored.includes(secret));
  }
});

test('a wrong password and an unknown email get the same answer', async t => {
  const { nobody } = await warehouseFor(t);
  const wrong = await refused(login(nobody, 'not-the-password'), 401);
  assert.equal(wrong.message, 'Email or password is incorrect');
  assert.deepEqual(
    await refused(login(nobody, PASSWORD, 'who@example.com'), 401),
    wrong,
  );
});

test('guessing slows one account at one address, and no one else', async t => {
  const { app, nobody, addAgent } = await warehouseFor(t);
  const colleague = await addAgent();
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, i) => login(nobody, `guess-${i}`)),
  );
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);

  const slowed = await login(nobody);
  assert.equal(slowed.status, 429);
  assert.ok(slowed.headers['retry-after'] > 0);
  await ok(login(nobody, PASSWORD, colleague.email));
  const elsewhere = await app.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress: '192.0.2.7',
    payload: { email: ADMIN_EMAIL, password: PASSWORD },
  });
  assert.equal(elsewhere.statusCode, 200);
});

test('a refresh can be repeated, until sign-out', async t => {
  const { admin, nobody, withToken } = await warehouseFor(t);
  const body = { refreshToken: admin.refreshToken };
  await ok(nobody.post('/auth/refresh', body));
  const again = await ok(nobody.post('/auth/refresh', body));
  await ok(withToken(again.accessToken).get('/staff'));
  await refused(
    nobody.post('/auth/refresh', { refreshToken: again.accessToken }),
    401,
  );

  assert.equal((await nobody.post('/auth/logout', body)).status, 204);
  await refused(withToken(again.accessToken).get('/staff'), 401);
  await refused(nobody.post('/auth/refresh', body), 401);
});

test('tokens survive a restart, and end when they expire', async t => {
  const warehouse = await warehouseFor(t, { inMemory: false });
  const { admin, nobody } = warehouse;
  await warehouse.restart();
  await ok(admin.get('/staff'));

  await warehouse.db
    .updateTable('tokens')
    .set({ expiresAt: '2020-01-01T00:00:00.000Z' })
    .execute();
  await refused(admin.get('/staff'), 401);
  await refused(
    nobody.post('/auth/refresh', { refreshToken: admin.refreshToken }),
    401,
  );
});

test('changing a password needs the current one, and ends the other sessions', async t => {
  const { admin, nobody, withToken } = await warehouseFor(t);
  const otherPhone = withToken((await ok(login(nobody))).accessToken);
  const change = currentPassword =>
    admin.post('/auth/password', {
      currentPassword,
      newPassword: 'another-sample',
    });

  assert.ok((await refused(change('wrong'), 422)).fields.currentPassword);
  await ok(change(PASSWORD));
  await ok(admin.get('/staff'));
  await refused(otherPhone.get('/staff'), 401);
  await refused(login(nobody), 401);
  await ok(login(nobody, 'another-sample'));
});

test('deactivation holds on the next request, on another server too', async t => {
  const { admin, nobody, addAgent, secondServer } = await warehouseFor(t, {
    inMemory: false,
  });
  const agent = await addAgent();
  const other = await secondServer();
  const headers = { authorization: `Bearer ${agent.accessToken}` };
  const ask = async () =>
    (await other.inject({ url: '/receipts', headers })).statusCode;
  assert.equal(await ask(), 200);

  assert.equal(
    (await ok(admin.patch(`/agents/${agent.id}`, { active: false }))).active,
    false,
  );
  assert.equal(await ask(), 401);
  await refused(login(nobody, PASSWORD, agent.email), 401);

  await ok(admin.patch(`/agents/${agent.id}`, { active: true }));
  assert.equal(await ask(), 401);
  await ok(login(nobody, PASSWORD, agent.email));
});
