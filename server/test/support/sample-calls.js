import { issueToken } from '../../resources/auth/sessions.js';
import { sampleBarcode } from '../../samples/pictures.js';
import { sampleSerial } from '../../samples/serials.js';
import { plantReceipt, RECEIPT, sign } from './builders.js';
import { bill, draftOf, pay } from './invoices.js';
import { attach, plainJpeg } from './pictures.js';
import { dispatchOf, INSTRUCTION, PALLET, plantLocated } from './shipping.js';
import { registered } from './trackings.js';
import { ok, PASSWORD } from './warehouse.js';

/*
 * For each route, a request that succeeds in a furnished warehouse: `at` has
 * the records in its path, and `input` its query, body or form. A write makes
 * itself fresh records each time it is asked for.
 */
export const sampleCalls = scene => ({
  ...readings(scene),
  ...accountWrites(scene),
  ...cargoWrites(scene),
  ...shippingWrites(scene),
  ...invoiceWrites(scene),
});

const on = (record, input) => async () => ({
  at: [typeof record === 'function' ? await record() : record],
  input: typeof input === 'function' ? await input() : input,
});

const sending = input => async () => ({
  input: typeof input === 'function' ? await input() : input,
});

function readings({ admin, owner, records }) {
  const { receipt, invoice, attachment, tracking } = records;
  const lists = [
    'agents',
    'attachment-deletions',
    'delivery-notes',
    'dispatches',
    'email-requests',
    'health',
    'instructions',
    'invoices',
    'lookup/changes',
    'movements',
    'staff',
    'trackings',
  ];
  return {
    ...Object.fromEntries(lists.map(list => [`GET /${list}`, sending({})])),
    'GET /receipts': sending({ tab: 'shipped', q: tracking.serial }),
    'GET /lookup': sending({ value: tracking.serial }),
    'POST /lookup/photo': sending(async () => ({
      file: await sampleBarcode(receipt.number),
    })),
    'GET /agents/{id}': on(owner),
    'GET /staff/{id}': on(admin.user),
    'GET /receipts/{id}': on(receipt),
    'GET /receipts/{id}/documents.pdf': on(receipt),
    'GET /receipts/{id}/label.pdf': on(receipt),
    'GET /trackings/{id}': on(tracking),
    'GET /instructions/{id}': on(records.instruction),
    'GET /dispatches/{id}': on(records.dispatch),
    'GET /delivery-notes/{id}': on(records.note),
    'GET /email-requests/{id}': on(records.email),
    'GET /invoices/{id}': on(invoice),
    'GET /invoices/{id}/documents.pdf': on(invoice),
    'GET /attachments/{id}': on(attachment),
    'GET /attachments/{id}/file': on(attachment),
    'GET /attachments/{id}/thumbnail': on(attachment),
  };
}

function accountWrites({ db, owner, addAgent, addAdmin }) {
  let count = 0;
  const newEmail = () => `person${++count}@example.com`;
  const colleague = async () => (await addAdmin()).user;
  const session = async () => ({
    refreshToken: (await addAgent()).refreshToken,
  });
  const resetLink = async () => ({
    token: await issueToken(db, 'reset', await colleague()),
    newPassword: PASSWORD,
  });
  return {
    'POST /auth/login': sending(async () => ({
      email: (await colleague()).email,
      password: PASSWORD,
    })),
    'POST /auth/refresh': sending({ refreshToken: owner.refreshToken }),
    'POST /auth/logout': sending(session),
    'POST /auth/forgot': sending(() => ({ email: newEmail() })),
    'POST /auth/password': sending({
      currentPassword: PASSWORD,
      newPassword: PASSWORD,
    }),
    'GET /auth/reset': sending(resetLink),
    'POST /auth/reset': sending(resetLink),
    'POST /agents': sending(() => ({
      email: newEmail(),
      code: `NEW${count}`,
      name: 'Sample Agent',
    })),
    'PATCH /agents/{id}': on(addAgent, { phone: '555 0100' }),
    'POST /agents/{id}/password': on(addAgent),
    'POST /staff': sending(() => ({
      email: newEmail(),
      displayName: 'Sample Clerk',
    })),
    'PATCH /staff/{id}': on(colleague, { displayName: 'Sample Clerk' }),
    'POST /staff/{id}/password': on(colleague),
  };
}

// Past the numbers of any sample warehouse, since the benchmarks use these too.
let serials = 9_000_000;
const newSerial = () => sampleSerial('FedEx', serials++);

function cargoWrites({ db, admin, owner, addAgent, records }) {
  const newTracking = () => registered(admin, newSerial());
  const receiptAt = status => () =>
    plantReceipt(db, { agentId: owner.id, status });
  const newReceipt = receiptAt('Registered');
  return {
    'POST /trackings': sending(() => ({
      serial: newSerial(),
      status: 'Arrived',
    })),
    'PATCH /trackings/{id}': on(newTracking, { status: 'Damaged' }),
    async 'POST /trackings/{id}/undo'() {
      const tracking = await newTracking();
      return {
        at: [tracking],
        input: { movementId: tracking.scan.movementId },
      };
    },
    'POST /receipts': sending({ ...RECEIPT, agentId: owner.id }),
    'PATCH /receipts/{id}': on(newReceipt, { pieces: 3 }),
    'POST /receipts/{id}/transition': on(receiptAt('InstructionGiven'), {
      status: 'Located',
      location: 'B-12',
      note: 'Sample note',
    }),
    'POST /receipts/{id}/reassign': on(newReceipt, async () => ({
      agentId: (await addAgent()).id,
      note: 'Sample note',
    })),
    'POST /instructions': sending(async () => ({
      ...INSTRUCTION,
      receiptId: (await receiptAt('Received')()).id,
    })),
    'POST /attachments': sending(async () => ({
      parentType: 'receipt',
      parentId: (await newReceipt()).id,
      kind: 'document',
      file: await plainJpeg(),
    })),
    'DELETE /attachments/{id}': on(async () =>
      ok(attach(owner, await newReceipt())),
    ),
    'POST /email-requests/{id}/resend': on(() =>
      db
        .updateTable('emailRequests')
        .set({ state: 'Failed' })
        .where('id', '=', records.email.id)
        .returning('id')
        .executeTakeFirst(),
    ),
  };
}

function shippingWrites({ db, admin, owner }) {
  const located = () => plantLocated(db, { agentId: owner.id });
  const loaded =
    (...verbs) =>
    async () =>
      dispatchOf(admin, [await located()], ...verbs);
  const shipped = async () => ({
    receiptIds: [
      (await plantReceipt(db, { agentId: owner.id, status: 'Shipped' })).id,
    ],
  });
  const draft = async () => ok(admin.post('/delivery-notes', await shipped()));
  return {
    'POST /dispatches': sending(PALLET),
    'PATCH /dispatches/{id}': on(loaded(), { reference: 'SAMPLE-1' }),
    'POST /dispatches/{id}/receipts': on(loaded(), async () => ({
      receiptId: (await located()).id,
    })),
    async 'DELETE /dispatches/{id}/receipts/{receiptId}'() {
      const receipt = await located();
      return { at: [await dispatchOf(admin, [receipt]), receipt] };
    },
    'POST /dispatches/{id}/close': on(loaded()),
    'POST /dispatches/{id}/reopen': on(loaded('close'), {
      note: 'Sample note',
    }),
    'POST /dispatches/{id}/dispatch': on(loaded('close')),
    'POST /delivery-notes': sending(shipped),
    'PATCH /delivery-notes/{id}': on(draft, shipped),
    'POST /delivery-notes/{id}/sign': on(draft, () => sign(admin)),
    'POST /delivery-notes/{id}/deliver': on(draft, () => sign(admin)),
  };
}

function invoiceWrites({ admin, owner }) {
  const newInvoice = () => bill(admin, owner, 150);
  return {
    'POST /invoices': sending(draftOf(owner, 150)),
    'PATCH /invoices/{id}': on(newInvoice, draftOf(owner, 200)),
    'POST /invoices/{id}/void': on(newInvoice),
    'POST /invoices/{invoiceId}/payments': on(newInvoice, {
      amount: 50,
      date: '2027-01-06',
      method: 'Cash',
    }),
    async 'POST /invoices/{invoiceId}/payments/{paymentId}/reverse'() {
      const invoice = await newInvoice();
      return { at: [invoice, await ok(pay(admin, invoice, 50))] };
    },
  };
}
