import { useCallback } from 'react';
import { dayOf } from '../../rules/dates';
import {
  numberSought,
  openCents,
  standingStatus,
  totalOf,
} from '../../rules/invoices';
import { inDollars, toCents, toDollars } from '../../rules/money';
import { newId } from '../device/ids';
import { changed, created, withEffects } from '../store/queue/effects';
import { agentSummary } from './agents';
import { paths } from './http/paths';
import { useList, useRecord } from './cache/queries';

function useInvoiceList({ agentId, q }, summarise) {
  const belongs = useCallback(
    invoice =>
      (!agentId || invoice.agentId === agentId) &&
      (!q || Boolean(invoice.number?.includes(numberSought(q)))),
    [agentId, q],
  );
  return useList({
    type: 'invoice',
    url: paths.invoices(),
    params: { agentId, q },
    belongs,
    summarise,
  });
}

export const useInvoices = filters => useInvoiceList(filters);

/**
 * Moves the server's balance by what the queue does to each invoice. A listed
 * row is the truer start: the server may have done the work and not answered.
 */
function withQueuedWork({ balance }, { items, effects, belongs }) {
  const share = invoice =>
    invoice.status && belongs(invoice) ? openCents(invoice) : 0;
  let cents = toCents(balance);
  for (const [id, own] of effects) {
    const before = items.find(item => item.id === id) ?? own[0].before;
    cents += share(withEffects(before, own)) - share(before);
  }
  return { balance: toDollars(cents) };
}

/** An agent's balance, or everyone's; undefined until the server has given it. */
export function useBalance(agentId) {
  const { data } = useInvoiceList({ agentId }, withQueuedWork);
  return {
    balance: data?.balance,
    waiting: data?.items.some(invoice => invoice.waiting),
  };
}

export const useInvoice = id =>
  useRecord({ type: 'invoice', id, url: paths.invoices(id) });

/** An invoice made offline has no number until the server gives it one. */
export const invoiceName = ({ number }) => number ?? 'New invoice';

const inSentence = ({ number, agent }) =>
  number ?? `the invoice for ${agent.code}`;

const amounts = (total, paid) => ({
  total,
  paid,
  status: standingStatus({ total, paid }),
});

/** A draft can outlive its agent's place in the directory. */
function billedAgent(id) {
  const agent = agentSummary(id);
  if (!agent) {
    throw new Error('Choose the agent again.');
  }
  return agent;
}

export function createInvoice(details) {
  const agent = billedAgent(details.agentId);
  return {
    title: `New invoice for ${agent.code}`,
    requests: [{ url: paths.invoices(), data: details }],
    effects: [
      created('invoice', {
        ...details,
        ...amounts(totalOf(details.lines), 0),
        agent,
      }),
    ],
  };
}

export function editInvoice(invoice, changes) {
  const { agentId, lines } = changes;
  const set = {
    ...changes,
    ...(agentId && { agent: billedAgent(agentId) }),
    ...(lines && amounts(totalOf(lines), invoice.paid)),
  };
  return {
    title: `Edit ${inSentence(invoice)}`,
    requests: [
      { method: 'patch', url: paths.invoices(invoice.id), data: changes },
    ],
    effects: [changed('invoice', invoice, { set })],
  };
}

export const voidInvoice = invoice => ({
  title: `Void ${inSentence(invoice)}`,
  requests: [{ url: paths.invoices(invoice.id, 'void') }],
  effects: [changed('invoice', invoice, { set: { status: 'Void' } })],
});

function booking(invoice, payment) {
  const paid = toDollars(toCents(invoice.paid) + toCents(payment.amount));
  return changed('invoice', invoice, {
    set: amounts(invoice.total, paid),
    add: { payments: [payment] },
  });
}

export function recordPayment(invoice, details) {
  const payment = { ...details, id: newId() };
  return {
    title: `Payment of ${inDollars(payment.amount)} on ${inSentence(invoice)}`,
    requests: [{ url: paths.invoices(invoice.id, 'payments'), data: payment }],
    effects: [booking(invoice, payment)],
  };
}

export function reversePayment(invoice, { id, amount, method }) {
  const data = { id: newId(), date: dayOf(new Date()) };
  return {
    title: `Reverse ${inDollars(amount)} on ${inSentence(invoice)}`,
    requests: [
      { url: paths.invoices(invoice.id, 'payments', id, 'reverse'), data },
    ],
    effects: [
      booking(invoice, { ...data, amount: -amount, method, reversesId: id }),
    ],
  };
}
