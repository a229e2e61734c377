import { readReceiptSearch } from '../../../rules/lookup/receiptSearch.js';
import { contains } from '../../db/contains.js';
import { among } from '../../db/lists.js';
import { FEW, fewContaining } from '../../db/trigrams.js';
import { isAdmin, selectVisible } from '../../http/scope.js';

const meetsAny = ways => eb =>
  eb.or(
    ways.map(({ number, serial, tempCode }) =>
      eb.and(
        [
          number && contains('receipts.number', number),
          serial && contains('receipts.searchText', serial),
          tempCode && eb('receipts.tempCode', '=', tempCode),
        ].filter(Boolean),
      ),
    ),
  );

async function seqsOf(query) {
  const rows = await query.select('receipts.seq').limit(FEW).execute();
  return rows.length < FEW ? rows.map(row => row.seq) : null;
}

function candidatesFor(db, user, { number, serial, tempCode }) {
  if (tempCode) {
    return seqsOf(
      selectVisible(db, user, 'receipts').where('tempCode', '=', tempCode),
    );
  }
  return serial
    ? fewContaining(db, 'receipts', 'search_text', serial)
    : fewContaining(db, 'receipts', 'number', number);
}

// The few receipts that can match, or null when there are many. Staff search by trigram; an agent's own
// receipts are quicker to read through, in an index that holds their numbers.
async function candidates(db, user, ways) {
  if (!isAdmin(user)) {
    return seqsOf(selectVisible(db, user, 'receipts').where(meetsAny(ways)));
  }
  const found = await Promise.all(
    ways.map(way => candidatesFor(db, user, way)),
  );
  return found.includes(null) ? null : found.flat();
}

// The condition on `receipts` for a search by receipt number, tracking number or both.
export async function matchingReceipts(db, user, q) {
  const ways = readReceiptSearch(q);
  const seqs = await candidates(db, user, ways);
  const conditions = [
    meetsAny(ways),
    ...(seqs ? [among(db, 'receipts.seq', seqs, 'bigint')] : []),
  ];
  return eb => eb.and(conditions.map(condition => condition(eb)));
}
