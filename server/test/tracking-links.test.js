import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sampleSerial } from '../samples/serials.js';
import { createReceipt } from './support/builders.js';
import { listed, register, registered } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const [UPS, FEDEX] = ['UPS', 'FedEx'].map(sampleSerial);

test('a tracking is on one receipt at most, also in a race', async t => {
  const { admin } = await warehouseFor(t);
  const { id } = await registered(admin, UPS);
  const receipts = [
    await createReceipt(admin),
    await createReceipt(admin),
    await createReceipt(admin),
  ];
  const answers = await Promise.all(
    receipts.map(receipt =>
      admin.patch(`/trackings/${id}`, { receiptId: receipt.id }),
    ),
  );
  assert.deepEqual(
    answers.map(answer => answer.status).sort(),
    [200, 422, 422],
  );
  await assert.rejects(
    createReceipt(admin, { trackingIds: [id] }),
    /already on WR/,
  );
  await assert.rejects(
    createReceipt(admin, { trackingIds: [randomUUID()] }),
    /unknown_tracking/,
  );
});

test('linking makes a box Linked, except that Damaged stays Damaged', async t => {
  const { admin } = await warehouseFor(t);
  const sound = await registered(admin, UPS);
  const damaged = await registered(admin, FEDEX, { status: 'Damaged' });
  const { trackings } = await createReceipt(admin, {
    trackingIds: [sound.id, damaged.id],
  });
  assert.deepEqual(
    trackings.map(tracking => tracking.status),
    ['Linked', 'Damaged'],
  );

  const edit = (tracking, changes) =>
    admin.patch(`/trackings/${tracking.id}`, changes);
  await refused(edit(sound, { status: 'Expected' }), 422);
  assert.equal(
    (await ok(edit(damaged, { status: 'Arrived' }))).status,
    'Linked',
  );
  const unlinked = await ok(edit(sound, { receiptId: null }));
  assert.deepEqual(
    [unlinked.status, unlinked.receipt, unlinked.movements.length],
    ['Arrived', null, 3],
  );
  assert.deepEqual(await listed(admin, { unlinked: 'true' }), [UPS]);
  assert.deepEqual(await listed(admin, { status: 'linked, damaged' }), [FEDEX]);
  assert.deepEqual(
    [
      await listed(admin, { q: `d${FEDEX}0201b` }),
      await listed(admin, { q: '1z' }),
    ],
    [[FEDEX], [UPS]],
  );
});

test('an agent sees only their own boxes, without staff fields', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const agent = await addAgent();
  const [own, other] = [
    await registered(admin, UPS),
    await registered(admin, FEDEX),
  ];
  await createReceipt(admin, { agentId: agent.id, trackingIds: [own.id] });
  assert.deepEqual(await listed(agent), [UPS]);
  assert.doesNotMatch(
    JSON.stringify(await ok(agent.get(`/trackings/${own.id}`))),
    /rawScan|registeredBy|location/,
  );
  await refused(agent.get(`/trackings/${other.id}`), 404);
  await refused(register(agent, UPS), 403);
});
