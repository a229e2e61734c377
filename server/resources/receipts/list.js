import { among } from '../../db/lists.js';
import { pageOf, whereAnyOf, whereGiven } from '../../http/paging.js';
import { selectVisible } from '../../http/scope.js';
import { matchingReceipts } from '../lookup/receipt-search.js';
import { presentReceipt, selectReceipts } from './view.js';

export async function listReceipts(db, user, input) {
  const { tab, q, status, agentId, order, ...page } = input;
  const matches = q && (await matchingReceipts(db, user, q));
  const receipts = selectVisible(db, user, 'receipts')
    .$call(whereGiven({ agentId }))
    .$call(whereAnyOf('status', status))
    .$if(Boolean(matches), all => all.where(matches));

  // The page is chosen from the indexes alone. With the agents joined in,
  // SQLite would sort every match of a filter on several statuses.
  const direction = order === 'oldest' ? 'asc' : 'desc';
  const list = await pageOf(
    receipts.select('seq').$call(whereGiven({ tab })),
    page,
    {
      by: ['seq'],
      direction,
      present: rows =>
        receiptsAt(
          db,
          user,
          rows.map(row => row.seq),
          direction,
        ),
    },
  );
  return tab ? { ...list, counts: await countByTab(receipts) } : list;
}

async function receiptsAt(db, user, seqs, direction) {
  const rows = await selectReceipts(db, user)
    .where(among(db, 'receipts.seq', seqs, 'bigint'))
    .orderBy('receipts.seq', direction)
    .execute();
  return rows.map(row => presentReceipt(user, row));
}

// Shipped receipts pile up for years. Counting all and taking the pending ones
// away is quicker than testing each for its tab.
async function countByTab(receipts) {
  const count = async query =>
    (await query.select(eb => eb.fn.countAll().as('count')).executeTakeFirst())
      .count;
  const pending = await count(receipts.where('tab', '=', 'pending'));
  return { pending, shipped: Math.max(0, (await count(receipts)) - pending) };
}
