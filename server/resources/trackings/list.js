import { foldLookalikes } from '../../../rules/lookup/nearMisses.js';
import { readSerial } from '../../../rules/serials/readSerial.js';
import { holds } from '../../db/holds.js';
import { among } from '../../db/lists.js';
import { FEW, fewContaining, ifFew } from '../../db/trigrams.js';
import { pageOf, whereAnyOf } from '../../http/paging.js';
import { isAdmin, selectVisible } from '../../http/scope.js';
import { presentTracking, selectTrackings } from './queries.js';

// Pages by the matching number, which is read in order. A box that matches by two comes once.
async function searching(db, trackings, q) {
  const term = foldLookalikes(readSerial(q).key);
  const seqs = term
    ? await fewContaining(db, 'tracking_serials', 'search_text', term)
    : [];
  const earlierMatch = db
    .selectFrom('trackingSerials as earlier')
    .select('earlier.seq')
    .whereRef('earlier.trackingId', '=', 'own.trackingId')
    .whereRef('earlier.seq', '<', 'own.seq')
    .where(holds(db, 'earlier.searchText', term));
  return trackings
    .innerJoin('trackingSerials as own', 'own.trackingId', 'trackings.id')
    .where(
      seqs
        ? among(db, 'own.seq', seqs, 'bigint')
        : holds(db, 'own.searchText', term),
    )
    .where(eb => eb.not(eb.exists(earlierMatch)));
}

// Most agents have so few of the warehouse's boxes that it is quicker to start from their receipts.
async function ownTrackings(db, user) {
  const trackings = selectVisible(db, user, 'trackings');
  if (isAdmin(user)) {
    return trackings;
  }
  const seqs = await ifFew(
    db,
    selectVisible(db, user, 'receipts')
      .innerJoin('trackings', 'trackings.receiptId', 'receipts.id')
      .select('trackings.seq')
      .limit(FEW),
  );
  return seqs
    ? trackings.where(among(db, 'trackings.seq', seqs, 'bigint'))
    : trackings;
}

async function presentPage(db, user, page) {
  const rows = await selectTrackings(db, user)
    .where(
      among(
        db,
        'trackings.id',
        page.map(({ id }) => id),
      ),
    )
    .orderBy('trackings.seq', 'desc')
    .execute();
  return rows.map(row => presentTracking(user, row));
}

// The page is chosen before anything is joined to it; otherwise SQLite joins every row and then sorts.
export async function listTrackings(
  db,
  user,
  { q, status, unlinked, ...page },
) {
  let query = (await ownTrackings(db, user))
    .where('trackings.undoneAt', 'is', null)
    .$call(whereAnyOf('trackings.status', status));
  if (unlinked != null) {
    query = query.where(
      'trackings.receiptId',
      unlinked ? 'is' : 'is not',
      null,
    );
  }
  if (q) {
    query = await searching(db, query, q);
  }
  const order = q ? 'own.seq' : 'trackings.seq';
  return pageOf(query.select(['trackings.id', order]), page, {
    by: [order],
    present: rows => presentPage(db, user, rows),
  });
}
