import { ok } from './caller.js';

const DATE = '2027-01-06';

export const lineOf = unitPrice => ({
  description: 'Sample storage',
  qty: 1,
  unitPrice,
});

export const draftOf = (agent, total) => ({
  agentId: agent.id,
  date: DATE,
  lines: [lineOf(total)],
});

export const bill = (admin, agent, total) =>
  ok(admin.post('/invoices', draftOf(agent, total)));

export const pay = (admin, invoice, amount, details) =>
  admin.post(`/invoices/${invoice.id}/payments`, {
    amount,
    date: DATE,
    method: 'Cash',
    ...details,
  });

export const reverse = (admin, { id, invoiceId }) =>
  admin.post(`/invoices/${invoiceId}/payments/${id}/reverse`);
