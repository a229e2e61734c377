import { gs1Mod10 } from './checkDigits.js';
import { FORMATS, OTHER_CODES } from './formats.js';
import { plainText, unwrap, withoutSpacing } from './unwrap.js';

// The most that a PDF417 or a tracking link holds, and the most that is kept as a serial.
export const MAX_SCAN_LENGTH = 2000;
export const MAX_SERIAL_LENGTH = 200;

const RETAIL_SYMBOLOGY = /^(?:upc|ean)/i;
const RETAIL_PREFIX = /^\]E/;

function fitsOf(candidate) {
  const fits = [];
  for (const format of FORMATS) {
    const match = format.pattern.exec(candidate);
    if (!match) {
      continue;
    }
    const serial = match[1] ?? candidate;
    const passes = !format.check || format.check(serial);
    if (passes || !format.loose) {
      fits.push({ format, serial, passes });
    }
  }
  return fits;
}

function likeliest(candidates) {
  let failing;
  for (const candidate of candidates) {
    const fits = fitsOf(candidate);
    const passing = fits.filter(fit => fit.passes);
    if (passing.length > 0) {
      return { candidate, fits: passing };
    }
    if (fits.length > 0) {
      failing ??= { candidate, fits: [fits[0]] };
    }
  }
  return failing ?? { candidate: candidates[0], fits: [] };
}

/*
 * Shorter numbers under which the same box is known: a 26-digit USPS number may be a ZIP+4's last four
 * digits and a 22-digit one; senders leave off a leading 91 or 92, and a carton code's 00.
 */
function shorterForms(serial) {
  const shorter = /^(?:9\d{3}(9[1-5]\d{20})|9[12](\d{20})|00(\d{18}))$/.exec(
    serial,
  );
  if (!shorter || !gs1Mod10(serial)) {
    return [];
  }
  const form = shorter[1] ?? shorter[2] ?? shorter[3];
  if (shorter[1] && !gs1Mod10(form)) {
    return [];
  }
  return [form, ...shorterForms(form)];
}

function asTracking(fits) {
  const [{ format, serial, passes }] = fits;
  const shorter = shorterForms(serial);
  const carriers = fits.flatMap(fit => [
    fit.format.carrier,
    ...fit.format.also,
  ]);
  // Only the two ways to split off a ZIP code make another fit's serial the same box.
  const longer = fits
    .map(fit => (passes ? (fit.format.omits ?? '') : '') + fit.serial)
    .filter(form => shorterForms(form).includes(serial));
  return {
    kind: 'tracking',
    format: format.name,
    serial,
    forms: [...new Set([serial, ...longer, ...shorter])],
    key: shorter[shorter.length - 1] ?? serial,
    carrier: format.carrier,
    alsoCarriers: [...new Set(carriers)].slice(1),
    checkDigit: format.check ? (passes ? 'valid' : 'invalid') : 'none',
    shared: format.shared === true,
    looksLike: null,
  };
}

function asText(serial, looksLike = null) {
  const shorter = shorterForms(serial);
  return {
    kind: looksLike ? 'other' : 'unknown',
    format: null,
    serial,
    forms: [serial, ...shorter],
    key: shorter[shorter.length - 1] ?? serial,
    carrier: 'Other',
    alsoCarriers: [],
    checkDigit: 'none',
    shared: false,
    looksLike,
  };
}

const otherCodeOf = text =>
  OTHER_CODES.find(
    ({ pattern, check }) => pattern.test(text) && (!check || check(text)),
  );

/*
 * Reads whatever was typed, pasted or scanned. Two texts name one box when their `key` is equal.
 * `kind` is 'tracking', 'doubtful' (as likely the code in `looksLike`), 'other' (plainly that code)
 * or 'unknown'. The serial is empty when there is nothing to read.
 */
export function readSerial(text, { symbology } = {}) {
  if (text.length > MAX_SCAN_LENGTH) {
    return asText('');
  }
  const plain = plainText(text);
  if (RETAIL_SYMBOLOGY.test(symbology ?? '') || RETAIL_PREFIX.test(text)) {
    return asText(withoutSpacing(plain), 'product code');
  }

  const { candidates, wrapping } = unwrap(plain);
  const { candidate, fits } = likeliest(candidates);
  if (wrapping) {
    return fits.length > 0
      ? asTracking(fits)
      : asText(withoutSpacing(plain), wrapping);
  }

  const otherCode = otherCodeOf(candidate);
  if (fits.length === 0) {
    return asText(candidate, otherCode?.name);
  }
  const reading = asTracking(fits);
  if (!otherCode) {
    return reading;
  }
  if (reading.checkDigit !== 'valid') {
    return asText(candidate, otherCode.name);
  }
  if (!otherCode.byChance) {
    return { ...reading, kind: 'doubtful', looksLike: otherCode.name };
  }
  return symbology ? reading : { ...reading, looksLike: otherCode.name };
}
