import { foldLookalikes } from '../../../rules/lookup/nearMisses';
import { readReceiptSearch } from '../../../rules/lookup/receiptSearch';
import { readSerial } from '../../../rules/serials/readSerial';

// The server's list filters, answered from the phone's catalogue.

const MOST_FOUND = 500;

const holding = (catalogue, key) =>
  key
    ? catalogue.index.trackingsContaining(foldLookalikes(key), MOST_FOUND)
    : [];

/** The test of a receipt search. `carrying(serial)` gives the test of its boxes. */
export function receiptTest(q, carrying) {
  const ways = readReceiptSearch(q).map(({ number, tempCode, serial }) => {
    const carries = serial && carrying(serial);
    return receipt =>
      (!number || receipt.number?.includes(number)) &&
      (!tempCode || receipt.tempCode === tempCode) &&
      (!carries || carries(receipt));
  });
  return receipt => ways.some(meets => meets(receipt));
}

const carryingIn = catalogue => serial => {
  const ids = new Set(holding(catalogue, serial).map(box => box.receiptId));
  return receipt => ids.has(receipt.id);
};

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
  const matches = q ? receiptTest(q, carryingIn(catalogue)) : () => true;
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
