import { statusesIn } from '../../../rules/schemas/receipts.js';
import { pageOf, whereGiven } from '../../http/paging.js';
import { selectVisible } from '../../http/scope.js';
import { matchingReceipts } from '../lookup/receipt-search.js';
import { presentReceipt, selectReceipts } from './view.js';

export async function listReceipts(db, user, input) {
  const { tab, q, status, agentId, order, ...page } = input;
  const matches = q && (await matchingReceipts(db, user, q));
  const filters = query =>
    query
      .$call(whereGiven({ 'receipts.agentId': agentId }))
      .$if(Boolean(status), all =>
        all.where('receipts.status', 'in', statusesIn(status)),
      )
      .$if(Boolean(matches), all => all.where(matches));

  const list = await pageOf(
    selectReceipts(db, user).$call(filters).$call(whereGiven({ tab })),
    page,
    {
      by: ['receipts.seq'],
      direction: order === 'oldest' ? 'asc' : 'desc',
      present: rows => rows.map(row => presentReceipt(user, row)),
    },
  );
  if (!tab) {
    return list;
  }
  const counts = await countByTab(
    selectVisible(db, user, 'receipts').$call(filters),
  );
  return { ...list, counts };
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
