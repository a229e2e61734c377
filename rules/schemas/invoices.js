import { array, object } from 'yup';
import {
  acceptsPayment,
  agentObstacle,
  MAX_INVOICE_LINES,
  MAX_QUANTITY,
  paymentLimit,
  totalObstacle,
  totalOf,
} from '../invoices.js';
import { MAX_DOLLARS } from '../limits.js';
import { inDollars } from '../money.js';
import { UNKNOWN_AGENT } from './agents.js';
import { editOf } from './edits.js';
import { day, decimal, dollars, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

const MAX_DESCRIPTION_LENGTH = 300;
const AT_LEAST_ONE = 'Add at least one line.';

const linePrice = object({
  qty: decimal()
    .required('Enter a quantity.')
    .moreThan(0, 'The quantity must be more than 0.')
    .max(MAX_QUANTITY, 'The quantity is too large.'),
  unitPrice: dollars().required('Enter a price.'),
});

/** A line's quantity and price as numbers, or null until both can be read. */
function pricedLine(line) {
  const price = { qty: line?.qty, unitPrice: line?.unitPrice };
  return linePrice.isValidSync(price) ? linePrice.cast(price) : null;
}

/** The total of the lines that can be read so far. */
export const runningTotal = lines =>
  totalOf(lines.map(pricedLine).filter(Boolean));

const line = linePrice
  .shape({
    description: text(MAX_DESCRIPTION_LENGTH).required('Describe the charge.'),
  })
  .required('Fill in this line.');

const details = {
  agentId: recordId()
    .required('Choose an agent.')
    .notOneOf([UNKNOWN_AGENT.id], 'Choose an agent who can be billed.'),
  date: day().required("Enter the invoice's date."),
  lines: array(line)
    .required(AT_LEAST_ONE)
    .min(1, AT_LEAST_ONE)
    .max(MAX_INVOICE_LINES, `Use at most ${MAX_INVOICE_LINES} lines.`)
    // Also keeps every sum of cents far inside what a number holds exactly.
    .test(
      'total',
      `An invoice can total at most ${inDollars(MAX_DOLLARS)}.`,
      lines => runningTotal(lines ?? []) <= MAX_DOLLARS,
    ),
};

export const newInvoiceSchema = object({ id: recordId(), ...details });

export const invoiceEditSchema = editOf(details);

export const invoiceListSchema = listQuery({ agentId: recordId(), q: text() });

export const paymentSchema = object({
  id: recordId(),
  amount: dollars()
    .required('Enter the amount.')
    .moreThan(0, 'The amount must be more than 0.'),
  date: day().required("Enter the payment's date."),
  method: text().required('Say how it was paid.'),
});

export const reversalSchema = object({ id: recordId(), date: day() });

// A form cannot always ask the server, so it also checks what it knows of the
// invoice, by the server's rules.

const unless = obstacleTo => ({
  name: 'obstacle',
  test(value, { createError }) {
    const message = value && obstacleTo(value);
    return message ? createError({ message: () => message }) : true;
  },
});

export const editSchemaFor = invoice =>
  object({
    ...details,
    agentId: details.agentId.test(unless(id => agentObstacle(invoice, id))),
    lines: details.lines.test(
      unless(
        lines =>
          lines.every(pricedLine) &&
          totalObstacle(invoice, runningTotal(lines)),
      ),
    ),
  });

export const paymentSchemaFor = invoice =>
  paymentSchema.shape({
    amount: paymentSchema.fields.amount.test(
      unless(
        amount => !acceptsPayment(invoice, amount) && paymentLimit(invoice),
      ),
    ),
  });
