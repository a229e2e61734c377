import { MAX_SCAN_LENGTH, readSerial } from '../serials/readSerial.js';
import { readReceiptNumber } from '../serials/receiptNumber.js';
import { plainText } from '../serials/unwrap.js';
import { foldLookalikes } from './nearMisses.js';

const PART_OF_NUMBER = /^(?:W|W?R\d*|\d{1,12})$/;

// A receipt number beside something else: "WR 1042 1Z…", "1042, 1Z…" or "1Z… 1042".
const NUMBER_AMONG_WORDS = [
  /(?:^|[\s,;/])(WR[\s#-]{0,3}\d{1,12})(?:[\s,;/]|$)/,
  /^\s?(\d{4,9})[\s,;/]/,
  /[\s,;/](\d{4,9})\s?$/,
];

/*
 * The ways to read a search of receipts; a receipt is found when it meets any one in full. Each has
 * `number` (a part of the receipt number), `tempCode`, `serial` (a part of a tracking's `searchTextOf`)
 * or `number` and `serial` together. With none, nothing can match.
 */
export function readReceiptSearch(text) {
  if (text.length > MAX_SCAN_LENGTH) {
    return [];
  }
  const whole = readSerial(text);
  const number = readReceiptNumber(text) ?? whole.serial;
  const ways = whole.key ? [{ serial: whole.key }] : [];
  if (number.startsWith('NEW-')) {
    ways.push({ tempCode: number });
  }
  if (PART_OF_NUMBER.test(number)) {
    // The same receipts hold both, and an index needs three characters.
    ways.push({ number: number.replace(/^R/, 'WR') });
  }

  const plain = plainText(text).replace(/\s+/g, ' ');
  const named = NUMBER_AMONG_WORDS[0].test(plain);
  for (const pattern of named ? [NUMBER_AMONG_WORDS[0]] : NUMBER_AMONG_WORDS) {
    const match = pattern.exec(plain);
    const serial = match && readSerial(plain.replace(pattern, ' ')).key;
    if (serial) {
      // A captioned or linked number reads the same with the receipt number beside it; both must match.
      const both = { number: readReceiptNumber(match[1]) ?? match[1], serial };
      if (named && serial === whole.key) {
        return [both];
      }
      ways.push(both);
    }
  }
  return ways.map(way =>
    way.serial ? { ...way, serial: foldLookalikes(way.serial) } : way,
  );
}
