import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNKNOWN_AGENT } from '../../rules/schemas/agents.js';
import { ok, PASSWORD, refused, warehouseFor } from './support/warehouse.js';

const A100 = {
  code: ' a100 ',
  name: 'Sample Imports',
  email: ' A100@Example.com',
};

test('a new agent is listed, and signs in with the password shown once', async t => {
  const { admin, nobody, db } = await warehouseFor(t);
  const key = { 'idempotency-key': 'first' };
  const created = await admin.post('/agents', A100, key);
  assert.equal(created.status, 201);
  const { temporaryPassword, ...agent } = created.body;
  assert.equal(agent.code, 'A100');
  assert.deepEqual(await ok(admin.get('/agents')), {
    items: [agent],
    nextCursor: null,
  });

  const { user } = await ok(
    nobody.post('/auth/login', {
      email: 'a100@example.com',
      password: temporaryPassword,
    }),
  );
  assert.deepEqual(
    [user.role, user.agentId, user.agentCode],
    ['agent', agent.id, 'A100'],
  );

  assert.deepEqual(await ok(admin.post('/agents', A100, key)), agent);
  const stored = await db.selectFrom('idempotencyKeys').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(temporaryPassword));
});

test('codes, emails and ids are unique, whatever the case', async t => {
  const { admin } = await warehouseFor(t);
  const { id } = await ok(admin.post('/agents', A100));
  const other = { code: 'B200', name: 'Sample Two', email: 'b200@example.com' };
  const attempt = changes => admin.post('/agents', { ...other, ...changes });

  assert.ok((await refused(attempt({ code: 'A100' }), 422)).fields.code);
  assert.ok((await refused(attempt({ code: 'unknown' }), 422)).fields.code);
  assert.ok((await refused(attempt({ code: 'B2' }), 422)).fields.code);
  assert.ok(
    (await refused(attempt({ email: 'ADMIN@example.com' }), 422)).fields.email,
  );
  await refused(attempt({ id }), 409, 'id_taken');
  assert.equal((await ok(admin.get('/agents'))).items.length, 1);
});

test('agents are searched without case or accents, and paged by code', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  await addAgent({ code: 'C300', name: 'Sample Café 100%' });
  await addAgent({ code: 'A100' });
  await addAgent({ code: 'B200' });
  const codes = page => page.items.map(agent => agent.code);

  assert.deepEqual(
    codes(await ok(admin.get('/agents', { q: 'CAFE sample' }))),
    ['C300'],
  );
  assert.deepEqual(codes(await ok(admin.get('/agents', { q: '%' }))), ['C300']);
  const first = await ok(admin.get('/agents', { limit: 2 }));
  const second = await ok(
    admin.get('/agents', { limit: 2, cursor: first.nextCursor }),
  );
  assert.deepEqual([codes(first), codes(second)], [['A100', 'B200'], ['C300']]);
  assert.equal(second.nextCursor, null);
});

test('an edit carries over to the sign-in, and cannot empty a required field', async t => {
  const { admin, nobody, addAgent } = await warehouseFor(t);
  const { id } = await addAgent({ phone: '555 0100' });
  const changes = {
    name: 'Sample Renamed',
    email: 'new@example.com',
    phone: '',
  };
  const edited = await ok(admin.patch(`/agents/${id}`, changes));
  assert.equal(edited.phone, null);

  const { user } = await ok(
    nobody.post('/auth/login', { email: changes.email, password: PASSWORD }),
  );
  assert.equal(user.displayName, changes.name);
  const { fields } = await refused(
    admin.patch(`/agents/${id}`, { name: ' ' }),
    422,
  );
  assert.deepEqual(fields, { name: "Enter the agent's name." });
  assert.deepEqual(await ok(admin.patch(`/agents/${id}`, {})), edited);
});

test('an agent reads only their own record', async t => {
  const { addAgent } = await warehouseFor(t);
  const [one, other] = [await addAgent(), await addAgent()];
  assert.equal((await ok(one.get(`/agents/${one.id}`))).code, one.code);
  assert.deepEqual(
    await refused(one.get(`/agents/${other.id}`), 404),
    await refused(one.get(`/agents/${randomUUID()}`), 404),
  );
  await refused(one.get('/agents'), 403);
});

test('the UNKNOWN agent is built in and cannot be changed', async t => {
  const { admin } = await warehouseFor(t);
  const address = `/agents/${UNKNOWN_AGENT.id}`;
  const { id, code, name } = await ok(admin.get(address));
  assert.deepEqual({ id, code, name }, UNKNOWN_AGENT);
  await refused(
    admin.patch(address, { name: 'Sample' }),
    422,
    'built_in_agent',
  );
  await refused(admin.post(`${address}/password`), 422, 'built_in_agent');
});

test("an admin issues a new password, which ends the agent's sessions", async t => {
  const { admin, nobody, addAgent } = await warehouseFor(t);
  const agent = await addAgent();
  const { temporaryPassword } = await ok(
    admin.post(`/agents/${agent.id}/password`),
  );
  await refused(agent.get(`/agents/${agent.id}`), 401);
  await ok(
    nobody.post('/auth/login', {
      email: agent.email,
      password: temporaryPassword,
    }),
  );
});
