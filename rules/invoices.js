import { inDollars, toCents, toDollars, totalCents } from './money.js';

export const INVOICE_PREFIX = 'INV-';
export const MAX_INVOICE_LINES = 100;
export const MAX_QUANTITY = 1_000_000;

/** What a typed search must find in a number: "inv 1007" means INV-1007. */
export const numberSought = typed =>
  typed
    .toUpperCase()
    .replace(/[\s#-]/g, '')
    .replace(/^INV/, INVOICE_PREFIX);

export const totalOf = lines => toDollars(totalCents(lines));

/** An invoice's share of its agent's balance. */
export const openCents = ({ status, total, paid }) =>
  status === 'Void' ? 0 : toCents(total) - toCents(paid);

export const openAmount = invoice => toDollars(openCents(invoice));

export const standingStatus = ({ total, paid }) =>
  paid >= total ? 'Paid' : 'Open';

export const acceptsPayment = (invoice, amount) =>
  toCents(amount) <= openCents(invoice);

/** Why a payment that this invoice does not accept is refused. */
export function paymentLimit(invoice) {
  if (invoice.status === 'Open') {
    return `That is more than the ${inDollars(openAmount(invoice))} still open on this invoice.`;
  }
  return invoice.status === 'Void'
    ? 'This invoice is void, and takes no payments.'
    : 'This invoice is already paid in full.';
}

// Each obstacle is the reason that a change is not allowed, or null.

const whilePaid = ({ paid }, change) =>
  paid > 0
    ? `${inDollars(paid)} has been paid on this invoice. Reverse its payments before ${change}.`
    : null;

export const voidObstacle = invoice => whilePaid(invoice, 'voiding it');

export const agentObstacle = (invoice, agentId) =>
  agentId === invoice.agentId ? null : whilePaid(invoice, 'changing its agent');

export const totalObstacle = ({ paid }, total) =>
  total < paid
    ? `The total cannot be less than the ${inDollars(paid)} already paid. Reverse a payment first.`
    : null;

export const isReversed = (payment, payments) =>
  payments.some(other => other.reversesId === payment.id);
