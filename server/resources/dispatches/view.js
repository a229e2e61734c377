import { pageOf, whereAnyOf } from '../../http/paging.js';
import { notFound } from '../../http/refusals/general.js';
import { historyOf } from '../movements/view.js';
import { precompiledReceipts, presentReceipt } from '../receipts/view.js';
import { lockRows } from '../../db/locks.js';

const selectDispatches = db =>
  db
    .selectFrom('dispatches')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('receipts')
        .select(eb.fn.countAll().as('count'))
        .whereRef('receipts.dispatchId', '=', 'dispatches.id')
        .as('receiptCount'),
    );

const presentDispatch = row => ({
  id: row.id,
  number: row.number,
  packingForm: row.packingForm,
  reference: row.reference,
  destination: row.destination,
  status: row.status,
  receiptCount: row.receiptCount,
  dispatchedAt: row.dispatchedAt,
  createdAt: row.createdAt,
});

export function listDispatches(db, user, { status, ...page }) {
  const query = selectDispatches(db).$call(whereAnyOf('status', status));
  return pageOf(query, page, {
    by: ['seq'],
    present: rows => rows.map(presentDispatch),
  });
}

// Without its receipts. Writes answer this, since their answers are kept for
// good and a container is filled one receipt at a time.
export const findDispatch = async (db, id) =>
  presentDispatch(
    await selectDispatches(db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('dispatch')),
  );

// Every write starts here, so that those on one dispatch take turns.
export async function lockDispatch(trx, id) {
  await lockRows(trx, 'dispatches', [id]);
  return findDispatch(trx, id);
}

export const receiptsIn = precompiledReceipts((receipts, slot) =>
  receipts
    .where('receipts.dispatchId', '=', slot('id'))
    .orderBy('receipts.seq', 'desc'),
);

export async function getDispatch(db, user, { id }) {
  const dispatch = await findDispatch(db, id);
  const receipts = await receiptsIn(db, dispatch);
  const movements = await historyOf(db, user, 'dispatchId', id);
  return {
    ...dispatch,
    receipts: receipts.map(row => presentReceipt(user, row)),
    movements,
  };
}
