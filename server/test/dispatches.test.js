import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PACKING_FORMS } from '../../rules/shipping.js';
import { RECEIPT_STATUSES } from '../../rules/statuses.js';
import { plantInstruction, transition } from './support/builders.js';
import {
  dispatchOf,
  pack,
  PALLET,
  plantLocated,
  readReceipt,
  step,
} from './support/shipping.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const readDispatch = (admin, { id }) => ok(admin.get(`/dispatches/${id}`));

const plantSeveral = (db, length, columns) =>
  Promise.all(Array.from({ length }, () => plantLocated(db, columns)));

const accepted = answers => answers.filter(({ status }) => status === 200);

const MISSING = { status: 'Missing', fromStatus: 'Packed', note: 'Not there' };

test('a dispatch takes each packing form, and can be edited until it leaves', async t => {
  const { admin, db } = await warehouseFor(t);
  for (const packingForm of PACKING_FORMS) {
    await ok(admin.post('/dispatches', { ...PALLET, packingForm }));
  }
  const { fields } = await refused(
    admin.post('/dispatches', { packingForm: 'sack' }),
    422,
  );
  assert.deepEqual(Object.keys(fields).sort(), ['destination', 'packingForm']);

  const dispatch = await dispatchOf(admin, [await plantLocated(db)], 'close');
  const edit = changes => admin.patch(`/dispatches/${dispatch.id}`, changes);
  assert.deepEqual(await ok(edit({})), dispatch);
  assert.equal((await ok(edit({ reference: ' Seal 7 ' }))).reference, 'Seal 7');
  await ok(step(admin, dispatch, 'dispatch'));
  await refused(edit({ destination: 'Lima' }), 409);

  const { items } = await ok(
    admin.get('/dispatches', { status: 'open,closed' }),
  );
  assert.deepEqual(
    items.map(item => item.packingForm).reverse(),
    PACKING_FORMS,
  );
});

test('dispatching ships every receipt and applies its instruction', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const receipts = await plantSeveral(db, 2, { agentId: agent.id });
  await plantInstruction(db, receipts[0]);
  const dispatch = await dispatchOf(admin, receipts, 'close', 'dispatch');
  assert.deepEqual([dispatch.status, dispatch.receiptCount], ['Dispatched', 2]);
  assert.ok(dispatch.dispatchedAt);

  const shipped = await ok(agent.get('/receipts', { tab: 'shipped' }));
  assert.equal(shipped.items.length, 2);
  const { instruction, movements } = await readReceipt(agent, receipts[0]);
  assert.equal(instruction.state, 'Applied');
  assert.deepEqual(
    movements.map(({ type }) => type),
    ['Dispatched', 'Packed'],
  );
});

test('only a located receipt can be packed, and the refusal says why', async t => {
  const { admin, db } = await warehouseFor(t);
  const packed = await plantLocated(db);
  const dispatch = await dispatchOf(admin, [packed]);
  const again = await refused(pack(admin, dispatch, packed), 409);
  assert.equal(again.message, 'WR1001 is already in this dispatch.');

  for (const status of RECEIPT_STATUSES.filter(name => name !== 'Located')) {
    const receipt = await plantLocated(db, { status });
    const { current } = await refused(pack(admin, dispatch, receipt), 409);
    assert.deepEqual([current.id, current.status], [receipt.id, status]);
  }
  assert.equal((await readDispatch(admin, dispatch)).receiptCount, 1);
});

test('a closed dispatch changes only after it is reopened with a note', async t => {
  const { admin, db } = await warehouseFor(t);
  const [receipt, late] = await plantSeveral(db, 2);
  const dispatch = await dispatchOf(admin, [receipt], 'close');
  const remove = () =>
    admin.delete(`/dispatches/${dispatch.id}/receipts/${receipt.id}`);
  const { current } = await refused(pack(admin, dispatch, late), 409);
  assert.equal(current.status, 'Closed');
  await refused(remove(), 409);
  await refused(step(admin, dispatch, 'reopen'), 422);

  await ok(step(admin, dispatch, 'reopen', { note: 'Wrong box' }));
  assert.equal((await ok(remove())).receiptCount, 0);
  await refused(remove(), 409);
  const { status, location, dispatchId } = await readReceipt(admin, receipt);
  assert.deepEqual([status, location, dispatchId], ['Located', 'B-12', null]);
  const { movements } = await readDispatch(admin, dispatch);
  assert.deepEqual(
    movements.map(({ note }) => note),
    ['Wrong box'],
  );
});

test('an open or empty dispatch cannot leave, and a stale step is a conflict', async t => {
  const { admin, db } = await warehouseFor(t);
  const receipt = await plantLocated(db);
  const dispatch = await dispatchOf(admin, [receipt]);
  await refused(step(admin, dispatch, 'dispatch'), 422, 'step_not_allowed');
  const { current } = await refused(
    step(admin, dispatch, 'dispatch', { fromStatus: 'Closed' }),
    409,
  );
  assert.deepEqual(current, dispatch);

  await ok(step(admin, dispatch, 'close'));
  await ok(transition(admin, receipt, MISSING));
  await refused(step(admin, dispatch, 'dispatch'), 422, 'dispatch_empty');
});

test('one receipt that cannot ship holds back the whole dispatch', async t => {
  const { admin, db } = await warehouseFor(t);
  const odd = await plantLocated(db);
  const packed = await plantLocated(db);
  const dispatch = await dispatchOf(admin, [odd, packed], 'close');
  await db
    .updateTable('receipts')
    .set({ status: 'Missing' })
    .where('id', '=', odd.id)
    .execute();

  await refused(step(admin, dispatch, 'dispatch'), 409);
  assert.equal((await readDispatch(admin, dispatch)).status, 'Closed');
  const { status, movements } = await readReceipt(admin, packed);
  assert.deepEqual([status, movements.length], ['Packed', 1]);
});

test('a receipt that several dispatches race for goes into one', async t => {
  const { admin, db } = await warehouseFor(t);
  const receipt = await plantLocated(db);
  const rivals = await Promise.all(
    [1, 2, 3, 4].map(() => dispatchOf(admin, [])),
  );
  const answers = await Promise.all(
    rivals.map(dispatch => pack(admin, dispatch, receipt)),
  );
  assert.deepEqual(
    answers.map(({ status }) => status).sort(),
    [200, 409, 409, 409],
  );
  const { dispatchId, movements } = await readReceipt(admin, receipt);
  assert.equal(dispatchId, accepted(answers)[0].body.id);
  assert.equal(movements.length, 1);
});

test('nothing is packed behind a racing close', async t => {
  const { admin, db } = await warehouseFor(t);
  const dispatch = await dispatchOf(admin, []);
  const receipts = await plantSeveral(db, 8);
  const packing = some => some.map(receipt => pack(admin, dispatch, receipt));
  const early = packing(receipts.slice(0, 4));
  const closing = ok(step(admin, dispatch, 'close'));
  const packed = accepted(
    await Promise.all([...early, ...packing(receipts.slice(4))]),
  );
  assert.equal((await closing).receiptCount, packed.length);
  const detail = await readDispatch(admin, dispatch);
  assert.equal(detail.receipts.length, packed.length);
});

test('racing dispatches and corrections leave each receipt shipped once or taken out', async t => {
  const { admin, db } = await warehouseFor(t);
  const receipts = await plantSeveral(db, 6);
  const dispatch = await dispatchOf(admin, receipts, 'close');
  const correct = receipt => transition(admin, receipt, MISSING);
  const send = () =>
    step(admin, dispatch, 'dispatch', { fromStatus: 'Closed' });
  const [first, sent, second, resent, third] = await Promise.all([
    correct(receipts[0]),
    send(),
    correct(receipts[1]),
    send(),
    correct(receipts[2]),
  ]);
  assert.deepEqual([sent.status, resent.status].sort(), [200, 409]);

  for (const [index, receipt] of receipts.entries()) {
    const { status, dispatchId, movements } = await readReceipt(admin, receipt);
    const takenOut = [first, second, third][index]?.status === 200;
    assert.deepEqual(
      [status, dispatchId, movements.length],
      takenOut ? ['Missing', null, 2] : ['Shipped', dispatch.id, 2],
    );
  }
});

test('a container of 500 receipts leaves in one step', async t => {
  const { admin, db } = await warehouseFor(t);
  const dispatch = await dispatchOf(admin, [], 'close');
  await db
    .transaction()
    .execute(trx =>
      plantSeveral(trx, 500, { status: 'Packed', dispatchId: dispatch.id }),
    );
  await ok(step(admin, dispatch, 'dispatch'));
  const { receipts } = await readDispatch(admin, dispatch);
  assert.equal(
    receipts.filter(({ status }) => status === 'Shipped').length,
    500,
  );
});
