import { sql } from 'kysely';
import { foldLookalikes } from '../../../rules/lookup/nearMisses.js';
import { readSerial } from '../../../rules/serials/readSerial.js';
import { holds } from '../../db/holds.js';
import { among } from '../../db/lists.js';
import { search } from '../../db/search.js';
import { pageOf, whereAnyOf } from '../../http/paging.js';
import { isAdmin, selectVisible } from '../../http/scope.js';
import { presentTracking, selectTrackings } from './queries.js';

// With more of the warehouse's boxes than this, a page fills sooner from the newest.
const FEW = 1500;

// Pages by the matching number, which is read in order. A box that matches by two comes once.
async function searching(db, numbers, q, mayBeFew) {
  const term = foldLookalikes(readSerial(q).key);
  const { query, by } = await search(db, 'trackingSerials', numbers, {
    ways: term ? [{ searchText: term }] : [],
    mayBeFew,
  });
  const earlierMatch = db
    .selectFrom('trackingSerials as earlier')
    .select('earlier.seq')
    .whereRef('earlier.trackingId', '=', 'trackingSerials.trackingId')
    .whereRef('earlier.seq', '<', 'trackingSerials.seq')
    .where(holds(db, 'earlier.searchText', term));
  return {
    query: query
      .where(eb => eb.not(eb.exists(earlierMatch)))
      .select('trackingSerials.trackingId as id'),
    by,
  };
}

// Most agents have so few boxes that it is quicker to start from their receipts.
// Answers the `seq` of each, or null for staff and for an agent with many.
async function fewOwnTrackings(db, user) {
  if (isAdmin(user)) {
    return null;
  }
  const own = selectVisible(db, user, 'receipts')
    .innerJoin('trackings', 'trackings.receiptId', 'receipts.id')
    .select('trackings.seq')
    .limit(FEW);
  const { rows } =
    await sql`select count(*) as count, string_agg(cast(seq as text), ',') as seqs from ${own} as own`.execute(
      db,
    );
  const [{ count, seqs }] = rows;
  return count < FEW ? JSON.parse(`[${seqs ?? ''}]`) : null;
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
  const few = await fewOwnTrackings(db, user);
  const trackings = selectVisible(db, user, 'trackings')
    .where('trackings.undoneAt', 'is', null)
    .$if(Boolean(few), all =>
      all.where(among(db, 'trackings.seq', few, 'bigint')),
    )
    .$call(whereAnyOf('trackings.status', status))
    .$if(unlinked != null, all =>
      all.where('trackings.receiptId', unlinked ? 'is' : 'is not', null),
    );
  // An undone tracking has no numbers, so only a filter needs the trackings themselves.
  const numbers =
    isAdmin(user) && !status && unlinked == null
      ? db.selectFrom('trackingSerials')
      : trackings.innerJoin(
          'trackingSerials',
          'trackingSerials.trackingId',
          'trackings.id',
        );
  const { query, by } = q
    ? await searching(db, numbers, q, Boolean(few || status || unlinked))
    : { query: trackings.select('trackings.id'), by: 'trackings.seq' };
  return pageOf(query.select(by), page, {
    by: [by],
    present: rows => presentPage(db, user, rows),
  });
}
