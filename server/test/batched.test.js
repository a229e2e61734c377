import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSerial } from '../samples/serials.js';
import { lookedUp, registered } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

test('requests that arrive together each get their own user and their own box', async t => {
  const { admin, addAdmin, addAgent, withToken } = await warehouseFor(t);
  const [agent, former] = [await addAgent(), await addAdmin()];
  await ok(admin.patch(`/staff/${former.user.id}`, { active: false }));
  const [ups, fedex, unknown] = ['UPS', 'FedEx', 'Amazon'].map(carrier =>
    sampleSerial(carrier, 1),
  );
  await registered(admin, ups);
  await registered(admin, fedex);

  const lookUp = caller => caller.get('/lookup', { value: ups });
  const [found] = await Promise.all([
    Promise.all(
      [ups, fedex, unknown, ups].map(serial => lookedUp(admin, serial)),
    ),
    refused(lookUp(agent), 403),
    refused(lookUp(former), 401),
    refused(lookUp(withToken(admin.refreshToken)), 401),
  ]);
  assert.deepEqual(found, [
    [`exact ${ups}`],
    [`exact ${fedex}`],
    [],
    [`exact ${ups}`],
  ]);
});
