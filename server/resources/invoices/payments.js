import { sql } from 'kysely';
import { dayOf } from '../../../rules/dates.js';
import { toCents } from '../../../rules/money.js';
import { happenedAt } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { notFound } from '../../http/refusals/general.js';
import {
  alreadyReversed,
  overpayment,
  reversalIsFinal,
} from '../../http/refusals/invoices.js';
import { findInvoice, lockInvoice, presentPayment } from './view.js';

// The check and the change are one statement, so racing payments cannot both
// pass a check made on the same `paid`.
async function book(trx, user, payment) {
  const paid = sql`paid_cents + ${payment.amountCents}`;
  const booked = await trx
    .updateTable('invoices')
    .set({
      paidCents: paid,
      status: sql`case when ${paid} >= total_cents then 'Paid' else 'Open' end`,
    })
    .where('id', '=', payment.invoiceId)
    .where('status', '!=', 'Void')
    .where('totalCents', '>=', paid)
    .returning('id')
    .executeTakeFirst();
  if (!booked) {
    throw overpayment(await findInvoice(trx, user, payment.invoiceId));
  }
  return presentPayment(
    await insertRecord(trx, 'payments', {
      ...payment,
      recordedBy: user.id,
      createdAt: happenedAt(user),
    }),
  );
}

export const recordPayment = (trx, user, { amount, ...payment }) =>
  book(trx, user, { ...payment, amountCents: toCents(amount) });

export async function reversePayment(trx, user, input) {
  const { invoiceId, paymentId, id, date } = input;
  await lockInvoice(trx, user, invoiceId);
  const payment = await trx
    .selectFrom('payments')
    .leftJoin('payments as reversal', 'reversal.reversesId', 'payments.id')
    .selectAll('payments')
    .select('reversal.id as reversalId')
    .where('payments.id', '=', paymentId)
    .where('payments.invoiceId', '=', invoiceId)
    .executeTakeFirstOrThrow(() => notFound('payment'));
  if (payment.reversesId) {
    throw reversalIsFinal();
  }
  if (payment.reversalId) {
    throw alreadyReversed();
  }
  return book(trx, user, {
    id,
    invoiceId,
    amountCents: -payment.amountCents,
    date: date ?? dayOf(happenedAt(user)),
    method: payment.method,
    reversesId: payment.id,
  });
}
