import { readSerial } from './readSerial.js';
import { readReceiptNumber } from './receiptNumber.js';

// Labels that carry two unrelated numbers for one box: [the box's own, the other].
const LABEL_PAIRS = [
  [
    ({ serial }) => /^1Z.{6}Y/.test(serial),
    ({ carrier, format }) => carrier === 'USPS' && format !== 'USPS 20',
  ],
  [({ format }) => format === 'DHL piece', ({ shared }) => shared],
];

const sharesLabel = (own, other) =>
  LABEL_PAIRS.some(
    ([isOwn, isOther]) => isOwn(own.reading) && isOther(other.reading),
  );

function asChoice({ value, symbology }) {
  const receiptNumber = readReceiptNumber(value);
  const reading = readSerial(value, { symbology });
  return {
    id: receiptNumber ?? reading.key,
    kind: receiptNumber ? 'receipt' : reading.kind,
    value,
    symbology,
    receiptNumber,
    reading,
    alsoSerials: [],
  };
}

// Lower is likelier to be what the admin is aiming at.
function rankOf({ kind, reading }, prefer) {
  if (kind === 'receipt') {
    return prefer === 'receipt' ? 0 : 4;
  }
  if (kind !== 'tracking') {
    return { doubtful: 3, unknown: 5, other: 6 }[kind];
  }
  return reading.checkDigit === 'invalid' || reading.looksLike ? 2 : 1;
}

// Two numbers are one box only when neither could belong with anything else in view.
function joinLabels(choices) {
  const partnersOf = choice =>
    choices.filter(
      other => sharesLabel(choice, other) || sharesLabel(other, choice),
    );
  return choices.flatMap(choice => {
    const [partner, ...more] = partnersOf(choice);
    if (!partner || more.length > 0 || partnersOf(partner).length > 1) {
      return [choice];
    }
    return sharesLabel(choice, partner)
      ? [{ ...choice, alsoSerials: [partner.reading.serial] }]
      : [];
  });
}

/*
 * The boxes that the barcodes `{ value, symbology }` of one frame or picture stand for: one to take,
 * or several to ask about. `prefer` settles a box that bears both our label and a carrier's.
 */
export function boxesInFrame(codes, { prefer = 'receipt' } = {}) {
  const choices = codes
    .filter(code => code.value)
    .map(asChoice)
    .filter(choice => choice.id);
  const best = Math.min(...choices.map(choice => rankOf(choice, prefer)));
  const likeliest = choices.filter(choice => rankOf(choice, prefer) === best);
  return joinLabels(
    likeliest.filter(
      (choice, index) =>
        likeliest.findIndex(other => other.id === choice.id) === index,
    ),
  );
}
