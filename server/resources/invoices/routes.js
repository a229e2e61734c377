import {
  invoiceEditSchema,
  invoiceListSchema,
  newInvoiceSchema,
  paymentSchema,
  reversalSchema,
} from '../../../rules/schemas/invoices.js';
import { resource } from '../../http/resource.js';
import { createInvoice, editInvoice, voidInvoice } from './operations.js';
import { recordPayment, reversePayment } from './payments.js';
import { getInvoice, listInvoices } from './view.js';

export default resource('Invoices', {
  'GET /invoices': {
    access: 'signedIn',
    summary: 'List invoices, newest first; q searches the number',
    description:
      "`balance` is what is open on all of the agent's invoices, or with no agent the whole warehouse's, whatever `q` and the page.",
    input: invoiceListSchema,
    answer: 'InvoiceList',
    run: listInvoices,
  },
  'GET /invoices/:id': {
    access: 'signedIn',
    summary: 'Read an invoice with its payments and attachments',
    answer: 'InvoiceDetail',
    run: getInvoice,
  },
  'POST /invoices': {
    access: 'admin',
    summary: 'Create an invoice',
    description: 'Each line is rounded half up to a cent before it is added.',
    input: newInvoiceSchema,
    status: 201,
    answer: 'Invoice',
    run: createInvoice,
  },
  'PATCH /invoices/:id': {
    access: 'admin',
    summary: 'Edit an invoice; `lines` replaces all of its lines',
    description:
      'The total cannot go below what has been paid, and the agent changes only while nothing has been.',
    input: invoiceEditSchema,
    answer: 'Invoice',
    run: editInvoice,
  },
  'POST /invoices/:id/void': {
    access: 'admin',
    summary: 'Void an invoice on which nothing is paid',
    answer: 'Invoice',
    run: voidInvoice,
  },
  'POST /invoices/:invoiceId/payments': {
    access: 'admin',
    summary: 'Record a payment',
    description: 'Answers 422 if paid would pass the total.',
    input: paymentSchema,
    status: 201,
    answer: 'Payment',
    run: recordPayment,
  },
  'POST /invoices/:invoiceId/payments/:paymentId/reverse': {
    access: 'admin',
    summary: 'Undo a payment, once',
    description:
      'Answers the reversal: a payment of the opposite amount, whose `reversesId` names the first.',
    input: reversalSchema,
    status: 201,
    answer: 'Payment',
    run: reversePayment,
  },
});
