import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADMIN_EMAIL, ok, refused, warehouseFor } from './support/warehouse.js';

const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

async function askForLink({ nobody, runJobs, inbox }, headers) {
  await ok(nobody.post('/auth/forgot', { email: ADMIN_EMAIL }, headers));
  await runJobs();
  const link = new URL(inbox.messages.at(-1).text.match(/https?:\S+/)[0]);
  const token = link.searchParams.get('token');
  return {
    link,
    open: () => nobody.get('/auth/reset', { token }),
    submit: newPassword =>
      nobody.post(
        '/auth/reset',
        `${new URLSearchParams({ token, newPassword })}`,
        FORM,
      ),
  };
}

test('the link sets a new password once, and ends every session', async t => {
  const warehouse = await warehouseFor(t);
  const { link, open, submit } = await askForLink(warehouse, {
    host: 'elsewhere.example',
  });
  assert.equal(link.origin, 'https://cargo.example.com');
  assert.match(await ok(open()), /name="newPassword"/);

  const short = await submit('short');
  assert.equal(short.status, 422);
  assert.match(short.body, /Use at least 8 characters/);

  const racing = await Promise.all([
    submit('another sample'),
    submit('another sample'),
  ]);
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 422]);
  assert.match((await open()).body, /expired or was already used/);
  await refused(warehouse.admin.get('/staff'), 401);
  await ok(
    warehouse.nobody.post('/auth/login', {
      email: ADMIN_EMAIL,
      password: 'another sample',
    }),
  );
});

test('a link lasts 30 minutes, and not past a change of email', async t => {
  const warehouse = await warehouseFor(t);
  const { admin } = warehouse;
  const expiring = await askForLink(warehouse);
  const sent = Date.now();
  t.mock.timers.enable({ apis: ['Date'], now: sent + 29 * 60_000 });
  await ok(expiring.open());
  t.mock.timers.setTime(sent + 31 * 60_000);
  assert.equal((await expiring.submit('another sample')).status, 422);
  t.mock.timers.reset();

  const misaddressed = await askForLink(warehouse);
  await ok(
    admin.patch(`/staff/${admin.user.id}`, { email: 'moved@example.com' }),
  );
  assert.equal((await misaddressed.open()).status, 422);
});

test('known and unknown emails are answered and slowed alike', async t => {
  const { nobody, inbox, runJobs } = await warehouseFor(t);
  for (const email of ['who@example.com', ADMIN_EMAIL]) {
    const statuses = [];
    while (statuses.length < 6) {
      statuses.push((await nobody.post('/auth/forgot', { email })).status);
    }
    assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
  }
  await runJobs();
  assert.deepEqual(
    inbox.messages.flatMap(({ to }) => to),
    Array(5).fill(ADMIN_EMAIL),
  );
});

test('what is typed into the page comes back as text', async t => {
  const { nobody } = await warehouseFor(t);
  const { body } = await nobody.post(
    '/auth/reset',
    'token="><b>&newPassword=short',
    FORM,
  );
  assert.match(body, /value="&quot;&gt;&lt;b&gt;"/);
});
