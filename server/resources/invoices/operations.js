import {
  agentObstacle,
  INVOICE_PREFIX,
  standingStatus,
  totalObstacle,
  totalOf,
  voidObstacle,
} from '../../../rules/invoices.js';
import { toCents } from '../../../rules/money.js';
import { happenedAt } from '../../clock.js';
import { insertRecord, nextNumber } from '../../db/records.js';
import {
  cannotChangeAgent,
  cannotVoid,
  invoiceIsVoid,
  totalBelowPaid,
} from '../../http/refusals/invoices.js';
import { chosenAgent } from '../agents/operations.js';
import { findInvoice, lockInvoice } from './view.js';

function refuseOn(obstacle, refusal) {
  if (obstacle) {
    throw refusal(obstacle);
  }
}

const insertLines = (trx, invoiceId, lines) =>
  trx
    .insertInto('invoiceLines')
    .values(
      lines.map(({ description, qty, unitPrice }, position) => ({
        invoiceId,
        position,
        description,
        qty,
        unitPriceCents: toCents(unitPrice),
      })),
    )
    .execute();

async function updateInvoice(trx, user, id, changes) {
  await trx.updateTable('invoices').set(changes).where('id', '=', id).execute();
  return findInvoice(trx, user, id);
}

export async function createInvoice(trx, user, { lines, ...details }) {
  await chosenAgent(trx, details.agentId);
  const total = totalOf(lines);
  const { id } = await insertRecord(trx, 'invoices', {
    ...details,
    number: await nextNumber(trx, INVOICE_PREFIX),
    totalCents: toCents(total),
    status: standingStatus({ total, paid: 0 }),
    createdAt: happenedAt(user),
  });
  await insertLines(trx, id, lines);
  return findInvoice(trx, user, id);
}

export async function editInvoice(trx, user, { id, date, lines, ...changes }) {
  const invoice = await lockInvoice(trx, user, id);
  if (invoice.status === 'Void') {
    throw invoiceIsVoid(invoice);
  }
  const { agentId = invoice.agentId } = changes;
  const total = lines ? totalOf(lines) : invoice.total;
  await chosenAgent(trx, agentId);
  refuseOn(agentObstacle(invoice, agentId), cannotChangeAgent);
  refuseOn(totalObstacle(invoice, total), totalBelowPaid);

  if (lines) {
    await trx.deleteFrom('invoiceLines').where('invoiceId', '=', id).execute();
    await insertLines(trx, id, lines);
  }
  return updateInvoice(trx, user, id, {
    agentId,
    date,
    totalCents: toCents(total),
    status: standingStatus({ total, paid: invoice.paid }),
  });
}

export async function voidInvoice(trx, user, { id }) {
  refuseOn(voidObstacle(await lockInvoice(trx, user, id)), cannotVoid);
  return updateInvoice(trx, user, id, { status: 'Void' });
}
