import { paymentLimit } from '../../../rules/invoices.js';
import { fieldRefusal, Refusal } from './refusal.js';

export const invoiceIsVoid = ({ number }) =>
  new Refusal(
    422,
    'invoice_void',
    `${number} is void, and can no longer change.`,
  );

export const cannotVoid = obstacle =>
  new Refusal(422, 'invoice_has_payments', obstacle);

export const cannotChangeAgent = obstacle =>
  fieldRefusal('invoice_has_payments', 'agentId', obstacle);

export const totalBelowPaid = obstacle =>
  fieldRefusal('total_below_paid', 'lines', obstacle);

export const overpayment = invoice =>
  fieldRefusal('overpayment', 'amount', paymentLimit(invoice));

export const alreadyReversed = () =>
  new Refusal(
    422,
    'already_reversed',
    'This payment has already been reversed.',
  );

export const reversalIsFinal = () =>
  new Refusal(
    422,
    'reversal_is_final',
    'A reversal cannot be reversed. Record the payment again instead.',
  );
