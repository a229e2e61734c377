import { readReceiptSearch } from '../../../rules/lookup/receiptSearch.js';
import { isPostgres } from '../../db/dialect.js';
import { holds } from '../../db/holds.js';
import { among } from '../../db/lists.js';
import { FEW, fewContaining, ifFew } from '../../db/trigrams.js';
import { isAdmin, selectVisible } from '../../http/scope.js';

// A shorter text is in so many of the warehouse's numbers that an agent's own receipts are fewer to read.
// That holds on SQLite only: PostgreSQL cannot fit a receipt's numbers into an index row.
const TELLING_LENGTH = 5;

const meetsAny = (db, ways) => eb =>
  eb.or(
    ways.map(({ number, serial, tempCode }) =>
      eb.and(
        [
          number && holds(db, 'receipts.number', number),
          serial && holds(db, 'receipts.searchText', serial),
          tempCode && eb('receipts.tempCode', '=', tempCode),
        ].filter(Boolean),
      ),
    ),
  );

const fewAmong = (db, receipts) =>
  ifFew(db, receipts.select('receipts.seq').limit(FEW));

function fewByIndex(db, { number, serial, tempCode }) {
  if (tempCode) {
    return fewAmong(
      db,
      db.selectFrom('receipts').where('tempCode', '=', tempCode),
    );
  }
  return serial
    ? fewContaining(db, 'receipts', 'search_text', serial)
    : fewContaining(db, 'receipts', 'number', number);
}

const isTelling = ({ serial, number, tempCode }) =>
  (serial ?? number ?? tempCode).length >= TELLING_LENGTH;

// The receipts that match, or null when it is as quick to test each receipt in turn.
async function fewMatches(db, user, ways) {
  if (!isAdmin(user)) {
    const own = selectVisible(db, user, 'receipts');
    const hasMany = await own
      .select('receipts.seq')
      .limit(1)
      .offset(FEW)
      .executeTakeFirst();
    if (!hasMany) {
      return null;
    }
    if (!isPostgres(db) && !ways.every(isTelling)) {
      return fewAmong(db, own.where(meetsAny(db, ways)));
    }
  }
  const candidates = [];
  for (const way of ways) {
    const seqs = await fewByIndex(db, way);
    if (!seqs) {
      return null;
    }
    candidates.push(...seqs);
  }
  // An index answers for one text, so a search for two is checked here.
  return ways.some(way => way.number && way.serial)
    ? fewAmong(
        db,
        db
          .selectFrom('receipts')
          .where(among(db, 'receipts.seq', candidates, 'bigint'))
          .where(meetsAny(db, ways)),
      )
    : candidates;
}

// The condition on `receipts` for a search by receipt number, tracking number or both.
export async function matchingReceipts(db, user, q) {
  const ways = readReceiptSearch(q);
  const seqs = await fewMatches(db, user, ways);
  return seqs ? among(db, 'receipts.seq', seqs, 'bigint') : meetsAny(db, ways);
}
