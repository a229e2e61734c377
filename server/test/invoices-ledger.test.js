import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { paymentSchemaFor } from '../../rules/schemas/invoices.js';
import { bill, lineOf, pay, reverse } from './support/invoices.js';
import { ok, warehouseFor } from './support/warehouse.js';

const cents = dollars => Math.round(dollars * 100);
const sum = numbers => numbers.reduce((total, number) => total + number, 0);
const accepted = answers => answers.filter(({ status }) => status < 300).length;

// Reads an invoice, and checks what must hold of it whatever came before.
async function audited(admin, { id }) {
  const invoice = await ok(admin.get(`/invoices/${id}`));
  const { total, paid, status, lines, payments } = invoice;
  assert.equal(cents(total), sum(lines.map(line => cents(line.unitPrice))));
  assert.equal(cents(paid), sum(payments.map(({ amount }) => cents(amount))));
  assert.ok(paid >= 0 && paid <= total, `${paid} paid of ${total}`);
  if (status === 'Void') {
    assert.equal(paid, 0);
  } else {
    assert.equal(status, paid === total ? 'Paid' : 'Open');
  }
  return invoice;
}

const STEPS = {
  async pay(admin, invoice, amount) {
    const typed = { amount, date: invoice.date, method: 'Cash' };
    const formAccepts = paymentSchemaFor(invoice).isValidSync(typed);
    const { status } = await pay(admin, invoice, amount);
    assert.equal(status, formAccepts ? 201 : 422);
  },
  reverse: (admin, { payments }, amount) =>
    payments.length &&
    reverse(admin, payments[cents(amount) % payments.length]),
  edit: (admin, { id }, amount) =>
    admin.patch(`/invoices/${id}`, { lines: [lineOf(amount), lineOf(0.1)] }),
  void: (admin, { id }) => admin.post(`/invoices/${id}/void`),
};

// Few and small amounts, so that payments often meet a total exactly.
const amounts = fc.integer({ min: 0, max: 9 }).map(dimes => dimes / 10);
const steps = fc.record({
  kind: fc.constantFrom('pay', 'pay', 'pay', 'reverse', 'edit', 'void'),
  place: fc.nat(),
  amount: amounts,
});

test('after any history, paid is within the total and the balance is its definition', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const agents = [await addAgent(), await addAgent()];
  const latest = new Map();
  const owed = invoices =>
    sum(
      invoices
        .filter(({ status }) => status !== 'Void')
        .map(({ total, paid }) => cents(total) - cents(paid)),
    ) / 100;

  async function holds(totals, history) {
    const ids = [];
    for (const [place, agent] of agents.entries()) {
      const invoice = await audited(
        admin,
        await bill(admin, agent, totals[place]),
      );
      latest.set(invoice.id, invoice);
      ids.push(invoice.id);
    }
    for (const { kind, place, amount } of history) {
      const invoice = latest.get(ids[place % ids.length]);
      const answer = await STEPS[kind](admin, invoice, amount);
      assert.ok(!(answer?.status >= 500));
      latest.set(invoice.id, await audited(admin, invoice));
    }
    const all = [...latest.values()];
    assert.equal((await ok(admin.get('/invoices'))).balance, owed(all));
    for (const agent of agents) {
      const own = all.filter(({ agentId }) => agentId === agent.id);
      assert.equal((await ok(agent.get('/invoices'))).balance, owed(own));
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(amounts, amounts),
      fc.array(steps, { minLength: 6, maxLength: 16 }),
      holds,
    ),
    { seed: 2027, numRuns: 25 },
  );
});

test('of twenty racing payments, exactly those that fit are taken', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const invoice = await bill(admin, await addAgent(), 100);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => pay(admin, invoice, 30)),
  );
  assert.equal(accepted(answers), 3);
  assert.equal(answers.filter(({ status }) => status === 422).length, 17);
  assert.equal((await audited(admin, invoice)).paid, 90);
});

test('a payment that races a void or a lower total leaves one winner', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const agent = await addAgent();
  for (let round = 0; round < 20; round++) {
    const invoice = await bill(admin, agent, 100);
    const rivals = [
      () => STEPS[round % 2 ? 'void' : 'edit'](admin, invoice, 10),
      () => pay(admin, invoice, 60),
    ];
    const order = round % 4 < 2 ? rivals : rivals.toReversed();
    const answers = await Promise.all(order.map(send => send()));
    assert.equal(accepted(answers), 1);
    assert.ok(answers.some(({ status }) => status === 422));
    await audited(admin, invoice);
  }
});

test('racing reversals undo a payment once', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const invoice = await bill(admin, await addAgent(), 100);
  await ok(pay(admin, invoice, 70));
  const payment = await ok(pay(admin, invoice, 10));
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => reverse(admin, payment)),
  );
  assert.equal(accepted(answers), 1);
  assert.equal(answers.filter(({ status }) => status === 422).length, 7);
  assert.equal((await audited(admin, invoice)).paid, 70);
});
