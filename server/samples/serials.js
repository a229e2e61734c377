import {
  dhlMod7,
  fedexMod11,
  gs1Mod10,
  upsMod10,
} from '../../rules/serials/checkDigits.js';

// Spreads a count over `length` digits without repeats: the factor shares no divisor with ten.
const spread = (count, length) =>
  String((BigInt(count + 1) * 7_368_787_319n) % 10n ** BigInt(length)).padStart(
    length,
    '0',
  );

const pick = (count, values) => values[count % values.length];

const withCheckDigit = (body, check) =>
  [...'0123456789'].map(digit => body + digit).find(check);

// As in a real warehouse, most boxes come from a few shippers, whose numbers start alike.
const MAKERS = {
  UPS: count =>
    `1Z${withCheckDigit(`${pick(count, ['5AMP1E', 'T35T00', 'DEM042'])}03${spread(count, 7)}`, upsMod10)}`,
  USPS: count =>
    withCheckDigit(
      `${pick(count, ['940011189956', '920559000042', '936128970000'])}${spread(count, 9)}`,
      gs1Mod10,
    ),
  FedEx: count =>
    withCheckDigit(
      `${pick(count, ['77', '27', '88'])}${spread(count, 9)}`,
      fedexMod11,
    ),
  DHL: count => withCheckDigit(`5${spread(count, 8)}`, dhlMod7),
  Amazon: count => `TBA3${spread(count, 11)}`,
  Other: count => `YT26${spread(count, 14)}`,
};

/** A well-formed number of that carrier, different for every count up to ten million. */
export const sampleSerial = (carrier, count) => MAKERS[carrier](count);
