import { foldLookalikes } from '../../../rules/lookup/nearMisses.js';
import { readSerial } from '../../../rules/serials/readSerial.js';
import { contains } from '../../db/contains.js';
import { among } from '../../db/lists.js';
import { fewContaining } from '../../db/trigrams.js';
import { pageOf } from '../../http/paging.js';
import { presentTracking, selectTrackings } from './queries.js';

async function holdingNumber(db, q) {
  const term = foldLookalikes(readSerial(q).key);
  const seqs = term
    ? await fewContaining(db, 'tracking_serials', 'search_text', term)
    : [];
  const serials = db
    .selectFrom('trackingSerials as own')
    .select('own.trackingId');
  if (seqs) {
    return eb =>
      eb(
        'trackings.id',
        'in',
        serials.where(among(db, 'own.seq', seqs, 'bigint')),
      );
  }
  return eb =>
    eb.exists(
      serials
        .whereRef('own.trackingId', '=', 'trackings.id')
        .where(contains('own.searchText', term)),
    );
}

export async function listTrackings(
  db,
  user,
  { q, status, unlinked, ...page },
) {
  let query = selectTrackings(db, user);
  if (q) {
    query = query.where(await holdingNumber(db, q));
  }
  if (status) {
    query = query.where('trackings.status', 'in', status.split(','));
  }
  if (unlinked != null) {
    query = query.where(
      'trackings.receiptId',
      unlinked ? 'is' : 'is not',
      null,
    );
  }
  return pageOf(query, page, {
    by: ['trackings.seq'],
    present: rows => rows.map(row => presentTracking(user, row)),
  });
}
