import { foldLookalikes } from '../../../rules/lookup/nearMisses';
import { readReceiptSearch } from '../../../rules/lookup/receiptSearch';
import { readSerial } from '../../../rules/serials/readSerial';

// The server's list filters, answered from the phone's catalogue.

const MOST_FOUND = 500;

const holding = (catalogue, key) =>
  key
    ? catalogue.index.trackingsContaining(foldLookalikes(key), MOST_FOUND)
    : [];

function receiptTest(catalogue, q) {
  const ways = readReceiptSearch(q).map(({ number, tempCode, serial }) => {
    const holders =
      serial &&
      new Set(holding(catalogue, serial).map(({ receiptId }) => receiptId));
    return receipt =>
      (!number || receipt.number?.includes(number)) &&
      (!tempCode || receipt.tempCode === tempCode) &&
      (!holders || holders.has(receipt.id));
  });
  return receipt => ways.some(meets => meets(receipt));
}

/** Records made on this phone have no place yet, and are the newest. */
const newestFirst = (records, placeOf) =>
  records
    .reverse()
    .map(record => [placeOf(record) ?? Number.MAX_SAFE_INTEGER, record])
    .sort((a, b) => b[0] - a[0])
    .map(([, record]) => record);

const described = (catalogue, type, records) =>
  records.slice(0, MOST_FOUND).map(({ id }) => catalogue.find(type, id));

export function receiptsIn(catalogue, { q, belongs, oldestFirst }) {
  const matches = q ? receiptTest(catalogue, q) : () => true;
  const found = newestFirst(
    catalogue
      .all('receipt')
      .filter(receipt => belongs(receipt) && matches(receipt)),
    ({ number }) => number?.slice('WR'.length),
  );
  return described(catalogue, 'receipt', oldestFirst ? found.reverse() : found);
}

export function trackingsIn(catalogue, { q, belongs }) {
  if (q) {
    return holding(catalogue, readSerial(q).key).filter(belongs);
  }
  const found = newestFirst(
    catalogue.all('tracking').filter(belongs),
    ({ seq }) => seq,
  );
  return described(catalogue, 'tracking', found);
}

export function receiptWithTrackings(catalogue, id) {
  const receipt = catalogue.find('receipt', id);
  const own =
    receipt &&
    catalogue.all('tracking').filter(({ receiptId }) => receiptId === id);
  return (
    receipt && { ...receipt, trackings: described(catalogue, 'tracking', own) }
  );
}
