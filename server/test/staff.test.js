import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADMIN_EMAIL, ok, refused, warehouseFor } from './support/warehouse.js';

const deactivate = (admin, other) =>
  admin.patch(`/staff/${other.user.id}`, { active: false });

test('an admin adds another, who can sign in', async t => {
  const { admin, nobody, addAgent } = await warehouseFor(t);
  const agent = await addAgent();
  const details = { displayName: 'Sample Clerk', email: 'clerk@example.com' };
  const { id, temporaryPassword: first } = await ok(
    admin.post('/staff', details),
  );
  const { temporaryPassword: second } = await ok(
    admin.post(`/staff/${id}/password`),
  );

  const login = password =>
    nobody.post('/auth/login', { email: details.email, password });
  await refused(login(first), 401);
  assert.equal((await ok(login(second))).user.role, 'admin');
  const { items } = await ok(admin.get('/staff'));
  assert.deepEqual(
    items.map(({ email }) => email),
    [ADMIN_EMAIL, details.email],
  );
  assert.doesNotMatch(JSON.stringify(items), /password/i);
  await refused(
    admin.post('/staff', { ...details, email: agent.email }),
    422,
    'email_taken',
  );
  await refused(deactivate(admin, agent), 404);
});

test('the last active admin stays, even when two deactivate each other at once', async t => {
  const { admin, addAdmin, db } = await warehouseFor(t);
  await refused(deactivate(admin, admin), 422, 'last_admin');

  const other = await addAdmin();
  const answers = await Promise.all([
    deactivate(admin, other),
    deactivate(other, admin),
  ]);
  assert.equal(answers.filter(({ status }) => status === 200).length, 1);
  const active = await db
    .selectFrom('users')
    .select('id')
    .where('active', '=', 1)
    .execute();
  assert.equal(active.length, 1);
});
