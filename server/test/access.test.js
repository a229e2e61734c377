import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { furnishedWarehouse } from './support/furnished.js';
import { documentedRoutes } from './support/openapi.js';
import { sampleCalls } from './support/sample-calls.js';
import { readReceipt } from './support/shipping.js';
import { ok, refused } from './support/warehouse.js';

// The status for no one, the record's agent, another agent and an admin.
const anyone = status => [status, status, status, status];
const signedIn = status => [401, status, status, status];
const ownerOrStaff = status => [401, status, 404, status];
const staff = status => [401, 403, 403, status];

const ACCESS = {
  'GET /health': anyone(200),
  'POST /auth/login': anyone(200),
  'POST /auth/refresh': anyone(200),
  'POST /auth/logout': anyone(204),
  'POST /auth/forgot': anyone(204),
  'GET /auth/reset': anyone(200),
  'POST /auth/reset': anyone(200),
  'POST /auth/password': signedIn(204),

  'GET /agents': staff(200),
  'GET /agents/{id}': ownerOrStaff(200),
  'POST /agents': staff(201),
  'PATCH /agents/{id}': staff(200),
  'POST /agents/{id}/password': staff(200),
  'GET /staff': staff(200),
  'GET /staff/{id}': staff(200),
  'POST /staff': staff(201),
  'PATCH /staff/{id}': staff(200),
  'POST /staff/{id}/password': staff(200),

  'GET /trackings': signedIn(200),
  'GET /trackings/{id}': ownerOrStaff(200),
  'POST /trackings': staff(201),
  'PATCH /trackings/{id}': staff(200),
  'POST /trackings/{id}/undo': staff(200),
  'GET /lookup': staff(200),
  'GET /lookup/changes': staff(200),
  'POST /lookup/photo': staff(200),

  'GET /receipts': signedIn(200),
  'GET /receipts/{id}': ownerOrStaff(200),
  'GET /receipts/{id}/documents.pdf': ownerOrStaff(200),
  'GET /receipts/{id}/label.pdf': ownerOrStaff(200),
  'POST /receipts': staff(201),
  'PATCH /receipts/{id}': staff(200),
  'POST /receipts/{id}/transition': staff(200),
  'POST /receipts/{id}/reassign': staff(200),
  'GET /instructions': signedIn(200),
  'GET /instructions/{id}': ownerOrStaff(200),
  'POST /instructions': [401, 201, 404, 403],
  'GET /movements': staff(200),
  'GET /email-requests': staff(200),
  'GET /email-requests/{id}': staff(200),
  'POST /email-requests/{id}/resend': staff(200),

  'POST /attachments': ownerOrStaff(201),
  'GET /attachments/{id}': ownerOrStaff(200),
  'GET /attachments/{id}/file': ownerOrStaff(200),
  'GET /attachments/{id}/thumbnail': ownerOrStaff(200),
  'DELETE /attachments/{id}': ownerOrStaff(204),
  'GET /attachment-deletions': staff(200),

  'GET /dispatches': staff(200),
  'GET /dispatches/{id}': staff(200),
  'POST /dispatches': staff(201),
  'PATCH /dispatches/{id}': staff(200),
  'POST /dispatches/{id}/receipts': staff(200),
  'DELETE /dispatches/{id}/receipts/{receiptId}': staff(200),
  'POST /dispatches/{id}/close': staff(200),
  'POST /dispatches/{id}/reopen': staff(200),
  'POST /dispatches/{id}/dispatch': staff(200),
  'GET /delivery-notes': staff(200),
  'GET /delivery-notes/{id}': staff(200),
  'POST /delivery-notes': staff(201),
  'PATCH /delivery-notes/{id}': staff(200),
  'POST /delivery-notes/{id}/sign': staff(200),
  'POST /delivery-notes/{id}/deliver': staff(200),

  'GET /invoices': signedIn(200),
  'GET /invoices/{id}': ownerOrStaff(200),
  'GET /invoices/{id}/documents.pdf': ownerOrStaff(200),
  'POST /invoices': staff(201),
  'PATCH /invoices/{id}': staff(200),
  'POST /invoices/{id}/void': staff(200),
  'POST /invoices/{invoiceId}/payments': staff(201),
  'POST /invoices/{invoiceId}/payments/{paymentId}/reverse': staff(201),
};

const assertLacks = (answer, texts) =>
  assert.deepEqual(
    texts.filter(text => JSON.stringify(answer).includes(text)),
    [],
  );

// The same call about records that do not exist.
const aboutNothing = ({ at = [], input }) => ({
  at: at.map(() => ({ id: randomUUID() })),
  input: { ...input, parentId: randomUUID(), receiptId: randomUUID() },
});

test('who may call what', async t => {
  const scene = await furnishedWarehouse(t);
  const { nobody, owner, other, admin, records, staffSecrets } = scene;
  const routes = await documentedRoutes(nobody);
  const calls = sampleCalls(scene);
  const ownersIds = Object.values(records).map(({ id }) => id);

  await t.test('every route is in the table', () => {
    assert.deepEqual(
      routes.map(({ name }) => name).sort(),
      Object.keys(ACCESS).sort(),
    );
  });

  for (const route of routes) {
    await t.test(route.name, async () => {
      const statuses = [];
      let call;
      for (const caller of [nobody, owner, other, admin]) {
        call ??= await calls[route.name]();
        const answer = await route.send(caller, call);
        statuses.push(answer.status);
        route.assertDocumented(answer, caller.user?.role);
        if (caller !== admin) {
          assertLacks(
            answer.body,
            route.access === 'public' ? [] : staffSecrets,
          );
        }
        if (caller === other) {
          assertLacks(answer.body, ownersIds);
        }
        if (answer.status === 404) {
          const unknown = await route.send(caller, aboutNothing(call));
          assert.deepEqual(answer.body, unknown.body);
        }
        // A write that went through has used up its records.
        call = answer.status < 300 ? undefined : call;
      }
      assert.deepEqual(statuses, ACCESS[route.name]);
    });
  }

  await t.test(
    "no filter, search or count reaches another agent's records",
    async () => {
      const { receipt, tracking, invoice } = records;
      const nothing = { items: [], nextCursor: null };
      const counts = { pending: 0, shipped: 0 };
      for (const q of [
        receipt.number,
        tracking.serial,
        tracking.serial.slice(-4),
        'W',
        '',
      ]) {
        assert.deepEqual(
          await ok(
            other.get('/receipts', { q, tab: 'shipped', agentId: owner.id }),
          ),
          { ...nothing, counts },
        );
        assert.deepEqual(await ok(other.get('/trackings', { q })), nothing);
      }
      assert.deepEqual(
        await ok(
          other.get('/invoices', { agentId: owner.id, q: invoice.number }),
        ),
        { ...nothing, balance: 0 },
      );
      assert.deepEqual(
        await ok(other.get('/instructions', { receiptId: receipt.id })),
        nothing,
      );
    },
  );

  await t.test("an agent's emails hold nothing that is for staff only", () => {
    const letters = scene.inbox.messages.filter(({ to }) =>
      to.includes(owner.email),
    );
    assert.equal(letters.length, 2);
    assertLacks(letters, staffSecrets);
  });

  await t.test(
    "a delivery note's pictures stay with the agent who signed it",
    async () => {
      const picturesOnDelivery = async agent =>
        (await readReceipt(agent, records.receipt)).movements.find(
          ({ type }) => type === 'Delivered',
        ).attachments;
      const [signature] = await picturesOnDelivery(owner);
      await ok(
        admin.post(`/receipts/${records.receipt.id}/reassign`, {
          agentId: other.id,
          note: 'Label misread',
        }),
      );
      assert.deepEqual(await picturesOnDelivery(other), []);
      await refused(other.get(`/attachments/${signature.id}/file`), 404);
    },
  );
});
