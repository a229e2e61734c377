import {
  day,
  dollars,
  extended,
  id,
  listOf,
  named,
  noted,
  number,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
  time,
} from './shapes.js';

const Invoice = record({
  id,
  number: text,
  agentId: id,
  agent: named('AgentSummary'),
  date: day,
  lines: listOf(record({ description: text, qty: number, unitPrice: dollars })),
  total: dollars,
  paid: dollars,
  status: oneOf(['Open', 'Paid', 'Void']),
  createdAt: time,
});

export const INVOICES = {
  Invoice,
  InvoiceDetail: extended(Invoice, {
    payments: noted(listOf(named('Payment')), 'Newest first'),
    attachments: listOf(named('Attachment')),
  }),
  InvoiceList: extended(pageOf('Invoice'), { balance: dollars }),
  Payment: record({
    id,
    invoiceId: id,
    amount: dollars,
    date: day,
    method: text,
    reversesId: noted(orNull(id), 'The payment that this one undoes'),
    createdAt: time,
  }),
};
