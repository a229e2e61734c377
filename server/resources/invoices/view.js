import { INVOICE_PREFIX, numberSought } from '../../../rules/invoices.js';
import { toDollars } from '../../../rules/money.js';
import { among } from '../../db/lists.js';
import { search } from '../../db/search.js';
import { pageOf, whereGiven } from '../../http/paging.js';
import { notFound } from '../../http/refusals/general.js';
import { isOfOneAgent, selectVisible } from '../../http/scope.js';
import { agentOf, withAgent } from '../agents/summary.js';
import { attachmentsOf } from '../attachments/queries.js';
import { lockRows } from '../../db/locks.js';

const selectInvoices = (db, user) =>
  selectVisible(db, user, 'invoices').$call(withAgent('invoices'));

const presentInvoice = (row, lines) => ({
  id: row.id,
  number: row.number,
  agentId: row.agentId,
  agent: agentOf(row),
  date: row.date,
  lines,
  total: toDollars(row.totalCents),
  paid: toDollars(row.paidCents),
  status: row.status,
  createdAt: row.createdAt,
});

export const presentPayment = row => ({
  id: row.id,
  invoiceId: row.invoiceId,
  amount: toDollars(row.amountCents),
  date: row.date,
  method: row.method,
  reversesId: row.reversesId,
  createdAt: row.createdAt,
});

async function presentInvoices(db, rows) {
  const linesOf = new Map(rows.map(row => [row.id, []]));
  const lines = await db
    .selectFrom('invoiceLines')
    .selectAll()
    .where(among(db, 'invoiceId', [...linesOf.keys()]))
    .orderBy('position')
    .execute();
  for (const { invoiceId, description, qty, unitPriceCents } of lines) {
    const unitPrice = toDollars(unitPriceCents);
    linesOf.get(invoiceId).push({ description, qty, unitPrice });
  }
  return rows.map(row => presentInvoice(row, linesOf.get(row.id)));
}

// A paid invoice adds nothing, so only the open ones are read, from an index.
async function balanceOf(db, user, agentId) {
  const { cents } = await selectVisible(db, user, 'invoices')
    .select(eb =>
      eb.fn.sum(eb('totalCents', '-', eb.ref('paidCents'))).as('cents'),
    )
    .$call(whereGiven({ status: 'Open', agentId }))
    .executeTakeFirstOrThrow();
  return toDollars(cents ?? 0);
}

// What no number can hold is not looked for.
function waysOf(q) {
  const number = numberSought(q);
  return INVOICE_PREFIX.includes(number.replace(/\d/g, '')) ? [{ number }] : [];
}

export async function listInvoices(db, user, { agentId, q, ...page }) {
  const invoices = selectVisible(db, user, 'invoices').$call(
    whereGiven({ agentId }),
  );
  const { query, by } = await search(db, 'invoices', invoices, {
    ways: q && waysOf(q),
    mayBeFew: isOfOneAgent(user, agentId),
  });
  return {
    ...(await pageOf(query.$call(withAgent('invoices')), page, {
      by: [by],
      present: rows => presentInvoices(db, rows),
    })),
    balance: await balanceOf(db, user, agentId),
  };
}

export async function findInvoice(db, user, id) {
  const row = await selectInvoices(db, user)
    .where('invoices.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('invoice'));
  const [invoice] = await presentInvoices(db, [row]);
  return invoice;
}

// Holds payments off until the transaction ends, so that `paid` stays true.
export async function lockInvoice(trx, user, id) {
  await lockRows(trx, 'invoices', [id]);
  return findInvoice(trx, user, id);
}

export async function getInvoice(db, user, { id }) {
  const invoice = await findInvoice(db, user, id);
  const payments = await selectVisible(db, user, 'payments')
    .selectAll()
    .where('invoiceId', '=', id)
    .orderBy('seq', 'desc')
    .execute();
  const attachments = await attachmentsOf(db, user, 'invoice', [id]);
  return {
    ...invoice,
    payments: payments.map(presentPayment),
    attachments: attachments.get(id),
  };
}
