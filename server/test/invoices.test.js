import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNKNOWN_AGENT } from '../../rules/schemas/agents.js';
import { bill, draftOf, lineOf, pay, reverse } from './support/invoices.js';
import { attach } from './support/pictures.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

async function officeFor(t) {
  const warehouse = await warehouseFor(t);
  return {
    admin: warehouse.admin,
    agent: await warehouse.addAgent(),
    addAgent: warehouse.addAgent,
  };
}

test('lines keep their order and round half up, however they were typed', async t => {
  const { admin, agent } = await officeFor(t);
  const description = "José O'Brien <b> 李明";
  const { status, body } = await admin.post('/invoices', {
    agentId: agent.id,
    date: '6 jan 2027',
    lines: [
      { description: ` ${description} `, qty: '0,5', unitPrice: 2.01 },
      { description: 'Freight', qty: 2, unitPrice: '$1,250.00' },
    ],
  });

  assert.equal(status, 201);
  assert.deepEqual(await ok(agent.get(`/invoices/${body.id}`)), {
    id: body.id,
    createdAt: body.createdAt,
    number: 'INV-1001',
    agentId: agent.id,
    agent: { id: agent.id, code: agent.code, name: agent.name },
    date: '2027-01-06',
    lines: [
      { description, qty: 0.5, unitPrice: 2.01 },
      { description: 'Freight', qty: 2, unitPrice: 1250 },
    ],
    total: 2501.01,
    paid: 0,
    status: 'Open',
    payments: [],
    attachments: [],
  });
});

test('a bad invoice is refused at its field, and uses no number', async t => {
  const { admin, agent } = await officeFor(t);
  const withLine = change => ({
    lines: [lineOf(1), { ...lineOf(1), ...change }],
  });
  const cases = [
    [{ agentId: randomUUID() }, 'agentId', /not on file/],
    [{ agentId: UNKNOWN_AGENT.id }, 'agentId', /can be billed/],
    [{ date: '01/02/2027' }, 'date', /month as a word/],
    [{ lines: [] }, 'lines', /at least one/],
    [{ lines: null }, 'lines', /at least one/],
    [{ lines: [null] }, 'lines[0]', /Fill in/],
    [{ lines: Array(101).fill(lineOf(1)) }, 'lines', /100/],
    [withLine({ description: ' ' }), 'lines[1].description', /Describe/],
    [withLine({ qty: 0 }), 'lines[1].qty', /more than 0/],
    [withLine({ qty: 1e308 }), 'lines[1].qty', /too large/],
    [withLine({ unitPrice: -1 }), 'lines[1].unitPrice', /negative/],
    [withLine({ unitPrice: 0.005 }), 'lines[1].unitPrice', /2 decimals/],
    [withLine({ unitPrice: '1,250' }), 'lines[1].unitPrice', /two ways/],
    [withLine({ qty: 1e6, unitPrice: 1e7 }), 'lines', /\$10,000,000\.00/],
  ];
  for (const [change, field, sentence] of cases) {
    const draft = { ...draftOf(agent, 1), ...change };
    const { fields } = await refused(admin.post('/invoices', draft), 422);
    assert.match(fields[field], sentence);
  }
  assert.equal((await bill(admin, agent, 1)).number, 'INV-1001');
});

test("the balance covers every page, and only the agent's own", async t => {
  const { admin, agent, addAgent } = await officeFor(t);
  const other = await addAgent();
  const first = await bill(admin, agent, 0.1);
  const second = await bill(admin, agent, 0.2);
  const foreign = await bill(admin, other, 70);

  const page = await ok(agent.get('/invoices', { limit: 1 }));
  assert.deepEqual([page.items, page.balance], [[second], 0.3]);
  const rest = await ok(agent.get('/invoices', { cursor: page.nextCursor }));
  assert.deepEqual([rest.items, rest.nextCursor], [[first], null]);

  assert.equal((await ok(admin.get('/invoices'))).balance, 70.3);
  const filter = { agentId: other.id };
  const theirs = await ok(admin.get('/invoices', filter));
  assert.deepEqual([theirs.items, theirs.balance], [[foreign], 70]);
  const hidden = await ok(agent.get('/invoices', filter));
  assert.deepEqual([hidden.items, hidden.balance], [[], 0]);
  await refused(agent.get(`/invoices/${foreign.id}`), 404);
});

test('a number is found however it is written', async t => {
  const { admin, agent } = await officeFor(t);
  await bill(admin, agent, 1);
  const sought = await bill(admin, agent, 2);
  for (const q of ['INV-1002', ' inv 1002 ', 'inv1002', '#1002', '02']) {
    const { items, balance } = await ok(agent.get('/invoices', { q }));
    assert.deepEqual([items, balance], [[sought], 3], q);
  }
  assert.deepEqual((await ok(agent.get('/invoices', { q: '%' }))).items, []);
});

test('payments fill an invoice and never pass its total', async t => {
  const { admin, agent } = await officeFor(t);
  const invoice = await bill(admin, agent, 150);
  const payment = await pay(admin, invoice, 50);
  assert.deepEqual([payment.status, payment.body.amount], [201, 50]);
  assert.equal((await ok(agent.get('/invoices'))).balance, 100);

  const { fields } = await refused(pay(admin, invoice, 120), 422);
  assert.match(fields.amount, /more than the \$100\.00 still open/);
  await refused(pay(admin, invoice, 0), 422, 'invalid');
  await refused(pay(admin, invoice, -5), 422, 'invalid');
  await refused(pay(admin, { id: randomUUID() }, 5), 404);
  await refused(pay(agent, invoice, 5), 403);
  await refused(pay(admin, invoice, 5, { id: payment.body.id }), 409);

  await ok(pay(admin, invoice, 100));
  const full = await ok(agent.get(`/invoices/${invoice.id}`));
  assert.deepEqual([full.status, full.paid], ['Paid', 150]);
  assert.deepEqual(
    full.payments.map(({ amount }) => amount),
    [100, 50],
  );
  assert.match(
    (await refused(pay(admin, invoice, 0.01), 422)).message,
    /paid in full/,
  );
});

test('a payment is undone once, by a reversal that stays on record', async t => {
  const { admin, agent } = await officeFor(t);
  const invoice = await bill(admin, agent, 40);
  const payment = await ok(pay(admin, invoice, 40));
  const elsewhere = { ...payment, invoiceId: (await bill(admin, agent, 9)).id };
  await refused(reverse(admin, elsewhere), 404);

  const reversal = await ok(reverse(admin, payment));
  assert.deepEqual([reversal.amount, reversal.reversesId], [-40, payment.id]);
  assert.match(reversal.date, /^\d{4}-\d\d-\d\d$/);
  await refused(reverse(admin, payment), 422, 'already_reversed');
  await refused(reverse(admin, reversal), 422, 'reversal_is_final');

  const { status, paid, payments } = await ok(
    agent.get(`/invoices/${invoice.id}`),
  );
  assert.deepEqual([status, paid, payments], ['Open', 0, [reversal, payment]]);
});

test('what has been paid holds an edit and a void', async t => {
  const { admin, agent, addAgent } = await officeFor(t);
  const other = await addAgent();
  const invoice = await bill(admin, agent, 150);
  const url = `/invoices/${invoice.id}`;
  const payment = await ok(pay(admin, invoice, 50));

  await refused(admin.post(`${url}/void`), 422, 'invoice_has_payments');
  await refused(
    admin.patch(url, { agentId: other.id }),
    422,
    'invoice_has_payments',
  );
  await refused(
    admin.patch(url, { lines: [lineOf(49.99)] }),
    422,
    'total_below_paid',
  );
  await refused(admin.patch(url, { lines: [] }), 422, 'invalid');
  const lines = [lineOf(20), lineOf(30)];
  assert.equal((await ok(admin.patch(url, { lines }))).status, 'Paid');
  const dated = await ok(admin.patch(url, { date: '2027-02-01' }));
  assert.deepEqual(
    [dated.date, dated.lines, dated.total],
    ['2027-02-01', lines, 50],
  );

  await ok(reverse(admin, payment));
  await ok(admin.patch(url, { agentId: other.id }));
  assert.equal((await ok(other.get('/invoices'))).balance, 50);
  assert.equal((await ok(admin.post(`${url}/void`))).status, 'Void');
  assert.equal((await ok(other.get('/invoices'))).balance, 0);
  await refused(admin.patch(url, { lines }), 422, 'invoice_void');
  assert.match((await refused(pay(admin, invoice, 1), 422)).message, /void/);
});

test("an agent's photo is on the invoice for them and for staff", async t => {
  const { admin, agent } = await officeFor(t);
  const invoice = await bill(admin, agent, 10);
  const photo = await ok(attach(agent, invoice, { parentType: 'invoice' }));
  for (const reader of [agent, admin]) {
    const { attachments } = await ok(reader.get(`/invoices/${invoice.id}`));
    assert.deepEqual(
      attachments.map(({ id }) => id),
      [photo.id],
    );
  }
});
