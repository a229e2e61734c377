import { MOST_COUNTED_MATCHES } from '../../../rules/limits.js';
import { readReceiptSearch } from '../../../rules/lookup/receiptSearch.js';
import { RECEIPT_TABS } from '../../../rules/statuses.js';
import { among } from '../../db/lists.js';
import { numbersGiven } from '../../db/records.js';
import { search } from '../../db/search.js';
import { pageOf, whereAnyOf, whereGiven } from '../../http/paging.js';
import { isOfOneAgent, selectVisible } from '../../http/scope.js';
import { presentReceipt, selectReceipts } from './view.js';

const waysOf = q =>
  readReceiptSearch(q).map(({ serial, ...numbers }) => ({
    ...numbers,
    ...(serial && { searchText: serial }),
  }));

// The query for a list's receipts, and the column to order it `by`.
async function receiptsListed(db, user, { tab, q, status, agentId }) {
  const receipts = selectVisible(db, user, 'receipts')
    .$call(whereGiven({ tab, agentId }))
    .$call(whereAnyOf('status', status));
  const isPending =
    tab === 'pending' ||
    status?.split(',').every(one => RECEIPT_TABS.pending.includes(one));
  const { query, by } = await search(db, 'receipts', receipts, {
    ways: q && waysOf(q),
    mayBeFew: isPending || isOfOneAgent(user, agentId),
    agentId: user.agentId ?? agentId,
  });
  // Pending cargo is recent, which rules out years of matches unread.
  const oldest = db
    .selectFrom('receipts')
    .select('seq')
    .where('tab', '=', 'pending')
    .orderBy('seq')
    .limit(1);
  return { query: q && isPending ? query.where(by, '>=', oldest) : query, by };
}

export async function listReceipts(db, user, input) {
  const { limit, cursor, order, ...filters } = input;
  const page = pageOfReceipts(db, user, filters, { limit, cursor, order });
  if (!filters.tab) {
    return page;
  }
  const [list, counts] = await Promise.all([
    page,
    filters.q
      ? countMatches(db, user, filters, !cursor && page)
      : countTabs(db, user, filters),
  ]);
  return { ...list, counts };
}

// The page is chosen from the indexes alone. With the agents joined in,
// SQLite would sort every match of a filter on several statuses.
async function pageOfReceipts(db, user, filters, { order, ...page }) {
  const { query, by } = await receiptsListed(db, user, filters);
  const direction = order === 'oldest' ? 'asc' : 'desc';
  return pageOf(query.select(by), page, {
    by: [by],
    direction,
    present: rows => receiptsAt(db, user, rows, direction),
  });
}

async function receiptsAt(db, user, page, direction) {
  const seqs = page.map(row => row.seq);
  const rows = await selectReceipts(db, user)
    .where(among(db, 'receipts.seq', seqs, 'bigint'))
    .orderBy('receipts.seq', direction)
    .execute();
  return rows.map(row => presentReceipt(user, row));
}

const count = async query =>
  (await query.select(eb => eb.fn.countAll().as('count')).executeTakeFirst())
    .count;

// Shipped receipts pile up for years. Counting all and taking the pending ones
// away is quicker, and the warehouse has as many as it has given numbers.
async function countTabs(db, user, { status, agentId }) {
  const { query } = await receiptsListed(db, user, { status, agentId });
  const pending = await count(query.where('tab', '=', 'pending'));
  const isEverything = !status && !isOfOneAgent(user, agentId);
  const all = await (isEverything ? numbersGiven(db, 'WR') : count(query));
  return { pending, shipped: Math.max(0, all - pending) };
}

// The first page of the tab in `filters` often tells that tab's count.
async function countMatches(db, user, filters, firstPage) {
  async function countIn(tab) {
    const { items, nextCursor } =
      (tab === filters.tab && (await firstPage)) || {};
    if (items && (!nextCursor || items.length >= MOST_COUNTED_MATCHES)) {
      return Math.min(items.length, MOST_COUNTED_MATCHES);
    }
    const { query, by } = await receiptsListed(db, user, { ...filters, tab });
    const newest = query
      .select(by)
      .orderBy(by, 'desc')
      .limit(MOST_COUNTED_MATCHES);
    return count(db.selectFrom(newest.as('matches')));
  }
  const [pending, shipped] = await Promise.all([
    countIn('pending'),
    countIn('shipped'),
  ]);
  return { pending, shipped };
}
