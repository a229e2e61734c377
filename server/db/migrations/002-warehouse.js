import { tablesOf } from '../tables.js';

// Times are ISO 8601 text, dates are YYYY-MM-DD, money is cents, flags are 0/1.
export async function up(db) {
  const tables = tablesOf(db);
  await tables.table('counters', {
    name: 'text not null primary key',
    value: 'bigint not null',
  });
  await dispatches(tables);
  await receipts(tables);
  await trackings(tables);
  await instructions(tables);
  await deliveryNotes(tables);
  await movements(tables);
  await invoices(tables);
  await attachments(tables);
}

const whenSet = column => ({ where: `${column} is not null` });

async function dispatches({ records, index }) {
  await records('dispatches', {
    number: 'text not null unique',
    packingForm: 'text not null',
    reference: 'text',
    destination: 'text not null',
    status: 'text not null',
    dispatchedAt: 'text',
    createdAt: 'text not null',
  });
  await index('dispatches', ['status', 'seq']);
}

async function receipts({ records, index }) {
  await records('receipts', {
    number: 'text not null unique',
    tempCode: 'text',
    agentId: 'text not null references agents (id)',
    shipperName: 'text not null',
    description: 'text not null',
    pieces: 'integer not null',
    weightLb: 'double precision not null',
    lengthIn: 'double precision',
    widthIn: 'double precision',
    heightIn: 'double precision',
    volumeCuFt: 'double precision',
    status: 'text not null',
    tab: `text generated always as (case when status in ('Shipped', 'Delivered') then 'shipped' else 'pending' end) stored`,
    location: 'text',
    dispatchId: 'text references dispatches (id)',
    receivedAt: 'text',
    shippedAt: 'text',
    createdAt: 'text not null',
    updatedAt: 'text not null',
  });
  await index('receipts', ['agentId', 'tab', 'seq']);
  await index('receipts', ['agentId', 'status', 'seq']);
  await index('receipts', ['agentId', 'seq']);
  await index('receipts', ['tab', 'seq']);
  await index('receipts', ['status', 'seq']);
  await index('receipts', ['tab', 'updatedAt', 'seq']);
  await index('receipts', ['dispatchId'], whenSet('dispatch_id'));
  await index('receipts', ['tempCode'], whenSet('temp_code'));
}

async function trackings({ records, index }) {
  await records('trackings', {
    serial: 'text not null',
    carrier: 'text not null',
    status: 'text not null',
    checkDigit: `text not null default 'none'`,
    rawScan: 'text',
    symbology: 'text',
    receiptId: 'text references receipts (id)',
    registeredBy: 'text not null references users (id)',
    registeredAt: 'text not null',
    undoneAt: 'text',
    updatedAt: 'text not null',
  });
  await index('trackings', ['serial', 'carrier'], {
    unique: true,
    where: 'undone_at is null',
  });
  await index('trackings', ['receiptId'], whenSet('receipt_id'));
  await index('trackings', ['status', 'seq']);
  await index('trackings', ['seq'], {
    where: 'receipt_id is null and undone_at is null',
  });
}

async function instructions({ records, index }) {
  await records('instructions', {
    receiptId: 'text not null references receipts (id)',
    agentId: 'text not null references agents (id)',
    mode: 'text not null',
    consignee: 'text not null',
    city: 'text not null',
    country: 'text not null',
    insuranceCents: 'bigint',
    notes: 'text',
    state: 'text not null',
    createdAt: 'text not null',
  });
  // With the agent, or SQLite finds one receipt's among all of that agent's.
  await index('instructions', ['receiptId', 'agentId', 'seq']);
  await index('instructions', ['agentId', 'seq']);
  await index('instructions', ['receiptId'], {
    unique: true,
    where: `state = 'Open'`,
  });
}

async function deliveryNotes({ table, records, index }) {
  await records('deliveryNotes', {
    number: 'text not null unique',
    agentId: 'text not null references agents (id)',
    status: 'text not null',
    signerName: 'text',
    createdAt: 'text not null',
  });
  await index('deliveryNotes', ['status', 'seq']);
  await table('deliveryNoteReceipts', {
    deliveryNoteId: 'text not null references delivery_notes (id)',
    receiptId: 'text not null references receipts (id)',
  });
  await index('deliveryNoteReceipts', ['deliveryNoteId', 'receiptId'], {
    unique: true,
  });
  await index('deliveryNoteReceipts', ['receiptId']);
}

async function movements({ records, index }) {
  await records('movements', {
    type: 'text not null',
    receiptId: 'text references receipts (id)',
    trackingId: 'text references trackings (id)',
    dispatchId: 'text references dispatches (id)',
    deliveryNoteId: 'text references delivery_notes (id)',
    instructionId: 'text references instructions (id)',
    // Where one signature covers several receipts: the movement that holds it.
    signedMovementId: 'text references movements (id)',
    fromStatus: 'text',
    toStatus: 'text not null',
    note: 'text',
    signer: 'text',
    location: 'text',
    lat: 'double precision',
    lon: 'double precision',
    userId: 'text not null references users (id)',
    at: 'text not null',
    recordedAt: 'text not null',
  });
  await index('movements', ['at', 'seq']);
  await index('movements', ['receiptId'], whenSet('receipt_id'));
  await index('movements', ['trackingId'], whenSet('tracking_id'));
  await index('movements', ['deliveryNoteId'], whenSet('delivery_note_id'));
  await index('movements', ['dispatchId'], {
    where: 'dispatch_id is not null and receipt_id is null',
  });
  await index('movements', ['signedMovementId'], whenSet('signed_movement_id'));

  await records('emailRequests', {
    movementId: 'text not null unique references movements (id)',
    template: 'text not null',
    recipients: 'text not null',
    state: 'text not null',
    error: 'text',
    attempts: 'integer not null default 0',
    createdAt: 'text not null',
  });
  await index('emailRequests', ['state', 'seq']);
}

async function invoices({ table, records, index }) {
  await records('invoices', {
    number: 'text not null unique',
    agentId: 'text not null references agents (id)',
    date: 'text not null',
    totalCents: 'bigint not null',
    paidCents:
      'bigint not null default 0 check (paid_cents between 0 and total_cents)',
    status: 'text not null',
    createdAt: 'text not null',
  });
  await index('invoices', ['agentId', 'seq', 'number']);
  await index('invoices', ['status', 'agentId', 'totalCents', 'paidCents']);

  await table('invoiceLines', {
    invoiceId: 'text not null references invoices (id)',
    position: 'integer not null',
    description: 'text not null',
    qty: 'double precision not null',
    unitPriceCents: 'bigint not null',
  });
  await index('invoiceLines', ['invoiceId', 'position'], { unique: true });

  await records('payments', {
    invoiceId: 'text not null references invoices (id)',
    amountCents: 'bigint not null',
    date: 'text not null',
    method: 'text not null',
    reversesId: 'text unique references payments (id)',
    recordedBy: 'text not null references users (id)',
    createdAt: 'text not null',
  });
  await index('payments', ['invoiceId', 'seq']);
}

async function attachments({ records, index }) {
  await records('attachments', {
    parentType: 'text not null',
    // No foreign key: a signature arrives before its movement.
    parentId: 'text not null',
    kind: 'text not null',
    fileKey: 'text not null',
    mime: 'text not null',
    uploadedBy: 'text not null references users (id)',
    // Null for staff. Keeps an agent's uploads from a receipt's next agent.
    uploaderAgentId: 'text references agents (id)',
    createdAt: 'text not null',
  });
  await index('attachments', ['parentId', 'parentType']);
}
