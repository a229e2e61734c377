import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { needsSignature, RECEIPT_STATUSES } from '../../rules/statuses.js';
import { changeStatus } from '../resources/receipts/change-status.js';
import {
  plantDispatch,
  plantInstruction,
  plantReceipt,
  receive,
  sign,
  transition,
} from './support/builders.js';
import { ok, openWarehouse, refused } from './support/warehouse.js';

// The steps that an admin takes by hand with no note.
const PLAIN_STEPS = [
  'Registered Received',
  'InstructionGiven Located',
  'InstructionGiven Missing',
  'Missing Located',
  'Shipped Delivered',
];

let warehouse, admin, db;
before(async () => {
  warehouse = await openWarehouse();
  ({ admin, db } = warehouse);
});
after(() => warehouse.close());

const read = receipt => ok(admin.get(`/receipts/${receipt.id}`));

const stepTo = async status => ({
  status,
  location: 'B-12',
  ...(needsSignature(status) && (await sign(admin))),
});

const correct = async (receipt, status) =>
  ok(
    transition(admin, receipt, {
      ...(await stepTo(status)),
      note: 'Sample reason',
    }),
  );

for (const from of RECEIPT_STATUSES) {
  test(`from ${from} to every status, without a note and with one`, async () => {
    for (const to of RECEIPT_STATUSES) {
      const receipt = await plantReceipt(db, { status: from });
      const step = { ...(await stepTo(to)), fromStatus: from };
      const plain = PLAIN_STEPS.includes(`${from} ${to}`);
      let answer = await transition(admin, receipt, step);
      assert.equal(answer.status, plain ? 200 : 422, `to ${to}`);
      if (!plain) {
        answer = await transition(admin, receipt, {
          ...step,
          note: 'Sample reason',
        });
      }
      assert.equal(
        answer.status,
        to === 'Packed' ? 422 : 200,
        `to ${to}, with a note`,
      );

      const { status, movements } = await read(receipt);
      assert.deepEqual(
        [
          status,
          ...movements.map(({ type, fromStatus, toStatus }) => [
            type,
            fromStatus,
            toStatus,
          ]),
        ],
        to === 'Packed'
          ? [from]
          : [to, [plain ? to : 'StatusChanged', from, to]],
      );
    }
  });
}

test('a step decided on an old status answers 409 with the current receipt', async () => {
  const receipt = await plantReceipt(db, { status: 'Missing' });
  for (const step of [
    {
      status: 'Located',
      fromStatus: 'InstructionGiven',
      location: 'B-12',
      note: 'Sample',
    },
    { status: 'Received' },
    { status: 'Missing' },
  ]) {
    const { current } = await refused(transition(admin, receipt, step), 409);
    assert.deepEqual(current, await read(receipt));
  }
});

test('a hand-over needs a signer and a signature that is not used yet', async () => {
  const [receipt, next] = [await plantReceipt(db), await plantReceipt(db)];
  const { movementId, signer } = await sign(admin);
  const attempt = (target, proof) =>
    transition(admin, target, { status: 'Received', ...proof });

  await refused(attempt(receipt, { signer }), 422, 'signature_needed');
  await refused(
    attempt(receipt, { signer, movementId: randomUUID() }),
    422,
    'signature_needed',
  );
  await refused(
    attempt(receipt, { movementId, signer: ' ' }),
    422,
    'signer_needed',
  );
  await refused(
    attempt(receipt, { status: 'Delivered', note: 'Walk-in', signer }),
    422,
    'signature_needed',
  );
  const { movements, receivedAt } = await ok(
    attempt(receipt, { movementId, signer }),
  );
  assert.deepEqual(
    movements.map(({ id, at }) => [id, at]),
    [[movementId, receivedAt]],
  );
  await refused(attempt(next, { movementId, signer }), 422);
  assert.equal((await read(next)).status, 'Registered');
});

test('Located needs a shelf, and Missing forgets it', async () => {
  const receipt = await plantReceipt(db, { status: 'InstructionGiven' });
  await refused(
    transition(admin, receipt, { status: 'Located' }),
    422,
    'shelf_needed',
  );
  assert.equal(
    (await ok(transition(admin, receipt, await stepTo('Located')))).location,
    'B-12',
  );
  assert.equal((await correct(receipt, 'Missing')).location, null);
});

test('the dispatch and the instruction follow the receipt out and back', async () => {
  const { id: dispatchId } = await plantDispatch(db);
  const receipt = await plantReceipt(db, {
    status: 'Packed',
    location: 'B-12',
    dispatchId,
  });
  await plantInstruction(db, receipt);
  const state = ({ dispatchId: id, instruction, shippedAt }) => [
    id,
    instruction?.state,
    Boolean(shippedAt),
  ];

  await db
    .transaction()
    .execute(trx =>
      changeStatus(trx, admin.user, receipt, { status: 'Shipped' }),
    );
  const shipped = await read(receipt);
  assert.deepEqual(state(shipped), [dispatchId, 'Applied', true]);
  assert.equal(shipped.movements[0].type, 'Dispatched');
  assert.deepEqual(state(await correct(receipt, 'Delivered')), [
    dispatchId,
    'Applied',
    true,
  ]);
  assert.deepEqual(state(await correct(receipt, 'Located')), [
    null,
    'Open',
    false,
  ]);
  assert.deepEqual(state(await correct(receipt, 'Received')), [
    null,
    undefined,
    false,
  ]);

  const walkIn = await plantReceipt(db, { status: 'Packed', dispatchId });
  assert.equal((await correct(walkIn, 'Delivered')).dispatchId, null);
});

test('of racing transitions, exactly one goes through', async () => {
  const receipt = await plantReceipt(db, { status: 'InstructionGiven' });
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, i) =>
      transition(admin, receipt, {
        status: i % 2 ? 'Located' : 'Missing',
        fromStatus: 'InstructionGiven',
        location: `B-${i}`,
      }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    200,
    ...Array(11).fill(409),
  ]);
  assert.equal((await read(receipt)).movements.length, 1);
});

test('a change writes exactly one movement, and a refusal none', async () => {
  const anyStatus = fc.constantFrom(...RECEIPT_STATUSES);
  const anyStep = fc.record({
    status: anyStatus,
    fromStatus: fc.option(anyStatus, { freq: 2 }),
    note: fc.option(fc.constant('Sample reason'), { freq: 4 }),
    complete: fc.boolean(),
  });
  let changes = 0;
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 6, maxLength: 10 }),
    async steps => {
      const receipt = await receive(admin, await plantReceipt(db));
      const expected = [['Registered', 'Received']];
      for (const { complete, ...step } of steps) {
        const answer = await transition(admin, receipt, {
          ...step,
          ...(complete && (await stepTo(step.status))),
        });
        assert.ok([200, 409, 422].includes(answer.status));
        if (answer.status === 200) {
          expected.unshift([expected[0][1], step.status]);
        }
      }
      const { status, movements } = await read(receipt);
      assert.deepEqual(
        movements.map(({ fromStatus, toStatus }) => [fromStatus, toStatus]),
        expected,
      );
      assert.equal(status, expected[0][1]);
      changes += expected.length - 1;
    },
  );
  await fc.assert(property, { seed: 1001, numRuns: 15 });
  assert.ok(changes > 15, `only ${changes} steps went through`);
});
