import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fill,
  gone,
  openApp,
  openTab,
  press,
  see,
  startApp,
  synced,
} from './support/app';
import { setAppState, setConnected } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();
const DATE = '2027-01-06';

const bill = (agent, unitPrice, description = 'Sample storage') =>
  server.admin.post('/invoices', {
    agentId: agent.id,
    date: DATE,
    lines: [{ description, qty: 1, unitPrice }],
  });

const pay = ({ id }, amount) =>
  server.admin.post(`/invoices/${id}/payments`, {
    amount,
    date: DATE,
    method: 'Cash',
  });

const stored = ({ id }) => server.admin.get(`/invoices/${id}`);

async function openInvoicesOf(agent) {
  await startApp(server, server.admin);
  await openTab('More');
  await press('Invoices');
  await press('Agent: All agents');
  await press(new RegExp(agent.code), 'checkbox');
}

async function openInvoice(invoice) {
  await openInvoicesOf(invoice.agent);
  await press(new RegExp(invoice.number));
  await see('0 of 10');
}

async function recordPayment(amount) {
  await press('Record payment');
  await fill({ 'Amount ($)': amount, Method: 'Check 7' });
  await press('Save payment');
}

async function fillLastLine(Description, Quantity, price) {
  const typed = { Description, Quantity, 'Unit price ($)': price };
  for (const [label, text] of Object.entries(typed)) {
    await act(async () =>
      fireEvent.changeText(screen.getAllByLabelText(label).pop(), text),
    );
  }
}

test('an agent sees their balance, finds an invoice and reads it', async () => {
  const agent = await server.addAgent();
  const invoice = await bill(agent, 150, "José O'Brien <b> 李明");
  const other = await bill(agent, 12.5);
  await pay(invoice, 50);
  await startApp(server, agent);
  await openTab('Invoices');
  await see('$112.50');

  await fill({ 'Invoice number': invoice.number.replace('INV-', 'inv ') });
  await gone(other.number);
  await press(new RegExp(invoice.number));
  await see("José O'Brien <b> 李明");
  await see('Cash');
  screen.getByRole('button', { name: 'Add photo' });
  expect(
    screen.queryAllByRole('button', {
      name: /Edit|Void|Reverse|Record payment/,
    }),
  ).toEqual([]);
});

test('a new invoice totals as it is typed, and its draft outlives the app', async () => {
  const agent = await server.addAgent();
  await openInvoicesOf(agent);
  await see('No invoices yet');
  await press('New invoice');
  await fillLastLine('Storage', '0,5', '2.01');
  await press('Add line');
  await fillLastLine('A mistake', '1', '9');
  await press('Add line');
  await fillLastLine('Freight', '2', '1,250');
  await see('$10.01');
  await press('Create invoice');
  await see(/can be read two ways/);

  await fillLastLine('Freight', '2', '$1,250.00');
  await press('Remove line 2');
  await openApp();
  await see('$2,501.01');
  await press('Create invoice');
  await see('Invoice created');
  expect((await agent.get('/invoices')).items).toMatchObject([
    {
      total: 2501.01,
      lines: [
        { description: 'Storage', qty: 0.5, unitPrice: 2.01 },
        { description: 'Freight', qty: 2, unitPrice: 1250 },
      ],
    },
  ]);
});

test("an edit stays above what is paid, and keeps a colleague's change", async () => {
  const invoice = await bill(await server.addAgent(), 150);
  await pay(invoice, 50);
  await openInvoice(invoice);
  await press('Edit');
  await fill({ 'Unit price ($)': '49.99' });
  await press('Save');
  await see(/less than the \$50\.00 already paid/);

  await server.admin.patch(`/invoices/${invoice.id}`, { date: '2027-01-02' });
  await fill({ 'Unit price ($)': '50' });
  await gone(/already paid/);
  await press('Save');
  await see('Invoice saved');
  expect(await stored(invoice)).toMatchObject({
    total: 50,
    status: 'Paid',
    date: '2027-01-02',
  });
});

test('an invoice is voided once its payment is reversed', async () => {
  const invoice = await bill(await server.addAgent(), 150);
  await pay(invoice, 50);
  await openInvoice(invoice);
  await press('Void invoice');
  await see(/Reverse its payments before voiding/);

  await press('Reverse');
  await see('Reverse this payment?');
  await press('Reverse');
  await see('-$50.00');
  await see('Payment reversed');
  await gone('Reverse');
  await press('Void invoice');
  await press('Void');
  await see('Invoice voided');
  expect(await stored(invoice)).toMatchObject({ paid: 0, status: 'Void' });
  expect(
    screen.queryAllByRole('button', { name: /Edit|Record payment/ }),
  ).toEqual([]);
});

test("a payment that a colleague's has overtaken is refused, and stays typed", async () => {
  const invoice = await bill(await server.addAgent(), 150);
  await openInvoice(invoice);
  await pay(invoice, 100);
  await recordPayment('60');

  await see(/more than the \$50\.00 still open/);
  expect(screen.getByLabelText('Amount ($)')).toHaveDisplayValue('60');
  await synced();
  expect((await stored(invoice)).paid).toBe(100);
});

test('offline, an invoice is made and paid, and the balance follows at once', async () => {
  const agent = await server.addAgent();
  await bill(agent, 7);
  await openInvoicesOf(agent);
  await see('$7.00');
  await setConnected(false);

  await press('New invoice');
  await fillLastLine('Storage', '3', '50');
  await press('Create invoice');
  await recordPayment('150.01');
  await see(/more than the \$150\.00 still open/);
  await fill({ 'Amount ($)': '50' });
  await press('Save payment');
  await see('Payments');
  await press('Back');
  await see('$107.00');
  await see(/Counts changes that are waiting/);

  await setConnected(true);
  await synced();
  await gone(/waiting/);
  await see('$107.00');
  expect((await agent.get('/invoices')).balance).toBe(107);
});

test('a payment whose answer was lost is counted once', async () => {
  const agent = await server.addAgent();
  await bill(agent, 7);
  const invoice = await bill(agent, 150);
  await openInvoice(invoice);
  await server.setSwitches({ loseAnswer: true, only: '/payments' });
  await recordPayment('50');
  await see('Payments');
  // Shows that the list on screen was fetched after the server took the payment.
  await bill(agent, 1000);
  await press('Back');
  // Coming to the front tries the server again at once.
  await setAppState('background');
  await setAppState('active');
  await see('$1,107.00');
  await see(/Counts changes that are waiting/);
  expect((await stored(invoice)).payments).toHaveLength(1);
});
