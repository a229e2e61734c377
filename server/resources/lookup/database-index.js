import { sql } from 'kysely';
import { isPostgres } from '../../db/dialect.js';
import { listed } from '../../db/lists.js';
import { precompiled } from '../../db/precompiled.js';
import { newestContaining, trigramQuery } from '../../db/trigrams.js';
import { receiptIdsShowing } from '../attachments/codes.js';
import {
  precompiledReceipts,
  presentReceipt,
  selectReceipts,
} from '../receipts/view.js';
import {
  presentTracking,
  trackingRowsWithKey,
  withTrackingFields,
} from '../trackings/queries.js';
import { reversed } from '../trackings/serials.js';

// Sorts after every letter and digit, which turns "starts with" into a range.
const LAST = '~';
// The newest are picked from this many, should thousands of numbers end alike.
const MOST_ENDING_ALIKE = 2000;

const selectNumbered = precompiledReceipts((query, slot) =>
  query
    .where(eb =>
      eb('receipts.number', '=', slot('number')).or(
        'receipts.tempCode',
        '=',
        slot('number'),
      ),
    )
    .orderBy('receipts.createdAt', 'desc'),
);

const selectStarting = precompiledReceipts((query, slot) =>
  query
    .where('receipts.number', '>=', slot('start'))
    .where('receipts.number', '<', slot('end'))
    .orderBy('receipts.number')
    .limit(slot('limit')),
);

const trackingsAmong = serialSeqs =>
  precompiled((db, slot) =>
    db
      .selectFrom('trackingSerials as found')
      .innerJoin('trackings', 'trackings.id', 'found.trackingId')
      .$call(withTrackingFields)
      .where('found.seq', 'in', serialSeqs(db, slot))
      .orderBy('found.seq', 'desc'),
  );

const selectEnding = trackingsAmong((db, slot) => {
  const endsSo = sql`reversed_text >= ending.value and reversed_text < ending.value || ${sql.lit(LAST)}`;
  // Either way, one probe of the index for each ending.
  const serials = isPostgres(db)
    ? sql`lateral (select seq from tracking_serials where ${endsSo} order by reversed_text limit ${sql.lit(MOST_ENDING_ALIKE)}) as serials`
    : sql`tracking_serials where ${endsSo}`;
  return sql`(select seq from (
      select seq from ${listed(db, slot('endings'))} as ending cross join ${serials} limit ${sql.lit(MOST_ENDING_ALIKE)}
    ) as alike order by seq desc limit ${slot('limit')})`;
});

const selectContaining = trackingsAmong((db, slot) =>
  newestContaining(db, 'trackingSerials', 'searchText', {
    text: slot('term'),
    trigrams: slot('trigrams'),
    limit: slot('limit'),
  }),
);

// What `lookUp` in rules/ asks of the database. It spans every agent's records, so it is for staff only.
export function databaseIndex(db, user) {
  const receipts = async rows =>
    (await rows).map(row => presentReceipt(user, row));
  const trackings = async rows =>
    (await rows).map(row => presentTracking(user, row));
  return {
    receiptsNumbered: number => receipts(selectNumbered(db, { number })),
    receiptsStarting: (start, limit) =>
      receipts(selectStarting(db, { start, end: start + LAST, limit })),
    async receiptsPicturing(key) {
      const ids = await receiptIdsShowing(db, key);
      if (ids.length === 0) {
        return [];
      }
      const query = selectReceipts(db, user);
      return receipts(
        query
          .where('receipts.id', 'in', ids)
          .orderBy('receipts.seq', 'desc')
          .execute(),
      );
    },
    trackingsWithKey: key => trackings(trackingRowsWithKey(db, key)),
    trackingsEnding: (endings, limit) =>
      trackings(
        selectEnding(db, {
          endings: JSON.stringify(endings.map(reversed)),
          limit,
        }),
      ),
    trackingsContaining: (term, limit) =>
      trackings(
        selectContaining(db, { term, trigrams: trigramQuery(db, term), limit }),
      ),
  };
}
