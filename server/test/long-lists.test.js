import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MOST_COUNTED_MATCHES } from '../../rules/limits.js';
import { now } from '../clock.js';
import { MOST_READ_IN_TURN } from '../db/search.js';
import { searchable } from '../resources/trackings/serials.js';
import { sampleSerial } from '../samples/serials.js';
import { plantReceipt, RECEIPT } from './support/builders.js';
import { ok, openWarehouse } from './support/warehouse.js';

// A list this long is searched through the index, which short ones never are.

const UPS = sampleSerial('UPS', 1);
const FEDEX = sampleSerial('FedEx', 1);
const BATCH = 500;

const { admin, addAgent, db, close } = await openWarehouse();
after(close);
const agent = await addAgent();
const plant = (searchText, columns) =>
  plantReceipt(db, {
    agentId: agent.id,
    status: 'Shipped',
    ...searchable(searchText),
    ...columns,
  });

const oldest = await plant(`${FEDEX} QX`);
for (let planted = 0; planted < MOST_READ_IN_TURN; planted += BATCH) {
  const rows = Array.from({ length: BATCH }, (_, at) => ({
    ...RECEIPT,
    id: randomUUID(),
    number: `OLD${planted + at}`,
    agentId: agent.id,
    status: 'Shipped',
    ...searchable(UPS),
    createdAt: now(),
    updatedAt: now(),
  }));
  await db.insertInto('receipts').values(rows).execute();
}
const shipped = await plant(`${FEDEX} QX`);
const pending = await plant(FEDEX, {
  status: 'Received',
  tempCode: 'NEW-7K2Q',
});
const others = await plant(FEDEX, { agentId: (await addAgent()).id });

const listed = (caller, query) => ok(caller.get('/receipts', query));
const numbersOf = receipts => receipts.map(receipt => receipt.number);

async function assertFinds(caller, query, receipts) {
  const { items } = await listed(caller, query);
  assert.deepEqual(numbersOf(items), numbersOf(receipts), query.q);
}

test('an agent with very many receipts finds their own, in every way', async () => {
  for (const q of [FEDEX, FEDEX.slice(-6)]) {
    await assertFinds(agent, { q }, [pending, shipped, oldest]);
    await assertFinds(admin, { q }, [others, pending, shipped, oldest]);
  }
  await assertFinds(agent, { q: oldest.number }, [oldest]);
  await assertFinds(agent, { q: `${shipped.number} ${FEDEX}` }, [shipped]);
  await assertFinds(agent, { q: `${shipped.number} ${UPS}` }, []);
  await assertFinds(agent, { q: 'new 7k2q' }, [pending]);
  await assertFinds(agent, { q: FEDEX, tab: 'pending' }, [pending]);
});

test('matches are paged in either order', async () => {
  for (const [order, first, rest] of [
    ['newest', [pending, shipped], [oldest]],
    ['oldest', [oldest, shipped], [pending]],
  ]) {
    const query = { q: FEDEX, order, limit: 2 };
    await assertFinds(agent, query, first);
    const { nextCursor: cursor } = await listed(agent, query);
    await assertFinds(agent, { ...query, cursor }, rest);
  }
});

test('matches are counted in both tabs, up to a limit', async () => {
  const counted = async (q, limit = 50) =>
    (await listed(agent, { tab: 'shipped', q, limit })).counts;
  assert.deepEqual(await counted(FEDEX), { pending: 1, shipped: 2 });
  assert.deepEqual(await counted(FEDEX, 1), { pending: 1, shipped: 2 });
  assert.deepEqual(await counted(UPS), {
    pending: 0,
    shipped: MOST_COUNTED_MATCHES,
  });
  assert.deepEqual(await counted(''), {
    pending: 1,
    shipped: MOST_READ_IN_TURN + 2,
  });
});

test('one or two characters are found however old or common they are', async () => {
  for (const q of ['qx', 'q', 'x']) {
    await assertFinds(agent, { q }, [shipped, oldest]);
  }
  await assertFinds(agent, { q: 'xq' }, []);
  await assertFinds(admin, { q: 'qx', order: 'oldest' }, [oldest, shipped]);
  const { items } = await listed(agent, { q: '1z', limit: 200 });
  assert.equal(items.length, 200);
});

test('a reassigned receipt is found by its new agent', async () => {
  const moved = await plant('STRAY123', {
    agentId: others.agentId,
    status: 'Received',
  });
  await assertFinds(agent, { q: 'stray' }, []);
  await ok(
    admin.post(`/receipts/${moved.id}/reassign`, {
      agentId: agent.id,
      note: 'Claimed',
    }),
  );
  await assertFinds(agent, { q: 'stray' }, [moved]);
});
