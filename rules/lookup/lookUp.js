import { readSerial } from '../serials/readSerial.js';
import { readReceiptNumber } from '../serials/receiptNumber.js';
import { foldLookalikes, nearEndings, withinOneSlip } from './nearMisses.js';

export const MOST_MATCHES = 20;
const MOST_NEAR_CANDIDATES = 100;
const SHORTEST = { ending: 4, part: 3, near: 8 };
const LONGEST_PART = 40;

// Every other form of a number is an ending of this one.
const longestForm = ({ forms }) =>
  forms.reduce((a, b) => (b.length > a.length ? b : a));

// What an index holds of a number for finding its parts.
export const searchTextOf = reading => foldLookalikes(longestForm(reading));

const numbersOf = tracking => [tracking.serial, ...tracking.alsoSerials];

function markIn(text, term) {
  const start = foldLookalikes(text).lastIndexOf(foldLookalikes(term));
  return { text, mark: start < 0 ? null : [start, start + term.length] };
}

const receiptMatch = (how, term) => record => ({
  type: 'receipt',
  how,
  record,
  matched: markIn(term === record.tempCode ? term : record.number, term),
});

function exactMatch(record, { key }) {
  const text =
    record.alsoSerials.find(serial => readSerial(serial).key === key) ??
    record.serial;
  const matched = { text, mark: [0, text.length] };
  return { type: 'tracking', how: 'exact', record, matched };
}

const formsOf = tracking =>
  numbersOf(tracking).flatMap(serial => readSerial(serial).forms);

function partMatch(record, term) {
  const holding = texts =>
    texts.find(text => text.includes(term)) ??
    texts.find(text => markIn(text, term).mark);
  const text =
    holding(numbersOf(record)) ?? holding(formsOf(record)) ?? record.serial;
  const how = text.includes(term) ? 'partial' : 'near';
  return { type: 'tracking', how, record, matched: markIn(text, term) };
}

async function nearMatches(term, index) {
  const candidates = await index.trackingsEnding(
    nearEndings(term),
    MOST_NEAR_CANDIDATES,
  );
  return candidates.flatMap(record => {
    const text = formsOf(record).find(form =>
      withinOneSlip(foldLookalikes(form), term),
    );
    const matched = { text, mark: null };
    return text ? [{ type: 'tracking', how: 'near', record, matched }] : [];
  });
}

// Receipts that the text may mean: "1042", a number still being typed, or "WR1O42".
async function likelyReceipts(serial, index) {
  if (/^\d{1,9}$/.test(serial)) {
    const receipts = await index.receiptsNumbered(`WR${serial}`);
    return receipts.map(receiptMatch('partial', serial));
  }
  const start = foldLookalikes(serial);
  if (!/^WR\d{1,12}$/.test(start)) {
    return [];
  }
  const receipts = await index.receiptsStarting(start, MOST_MATCHES);
  return receipts.map(
    receiptMatch(start === serial ? 'partial' : 'near', start),
  );
}

async function likelyTrackings(serial, index) {
  if (serial.length > LONGEST_PART || !/^[A-Z\d]+$/.test(serial)) {
    return [];
  }
  const term = foldLookalikes(serial);
  const found = new Map();
  const wanted = step =>
    found.size < MOST_MATCHES && term.length >= SHORTEST[step];
  const keep = match =>
    found.has(match.record.id) || found.set(match.record.id, match);
  const keepParts = records =>
    records.forEach(record => keep(partMatch(record, serial)));

  if (wanted('ending')) {
    keepParts(await index.trackingsEnding([term], MOST_MATCHES));
  }
  if (wanted('part')) {
    keepParts(await index.trackingsContaining(term, MOST_MATCHES));
  }
  if (wanted('near')) {
    (await nearMatches(term, index)).forEach(keep);
  }

  const matches = [...found.values()];
  return ['partial', 'near'].flatMap(how =>
    matches.filter(match => match.how === how),
  );
}

async function findMatches(text, reading, index) {
  const number = readReceiptNumber(text);
  const numbered = number ? await index.receiptsNumbered(number) : [];
  if (numbered.length > 0) {
    return numbered.map(receiptMatch('exact', number));
  }
  if (!reading.serial) {
    return [];
  }

  const receipts = await likelyReceipts(number ?? reading.serial, index);
  const exact = await index.trackingsWithKey(reading.key);
  if (exact.length > 0) {
    return [...receipts, ...exact.map(record => exactMatch(record, reading))];
  }

  const pictured = await index.receiptsPicturing(reading.key);
  return [
    ...receipts,
    ...pictured.map(receiptMatch('photo', reading.key)),
    ...(await likelyTrackings(reading.serial, index)),
  ].slice(0, MOST_MATCHES);
}

/*
 * Finds what was typed or scanned, best first. The order lives here; `index` only fetches, from the
 * server's database or from the phone's copy (see memoryIndex.js for what it must answer).
 */
export async function lookUp(text, index, { symbology } = {}) {
  const reading = readSerial(text, { symbology });
  const { serial, carrier, checkDigit, kind } = reading;
  return {
    matches: await findMatches(text, reading, index),
    reading:
      serial && kind !== 'other' ? { serial, carrier, checkDigit } : null,
  };
}

// The one match that opens without a tap, if there is one.
export const loneExactMatch = matches =>
  matches.length === 1 && matches[0].how === 'exact' ? matches[0] : null;
