const DECORATION = /[\s\u200b'’]|^\s*(?:US\s*)?\$|USD/gi;
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST = 40;

/** The ways to write a number, each with its mark between thousands. */
const SPELLINGS = [
  { shape: /^-?(\d+[.,]?\d*|[.,]\d+)$/, thousands: '' },
  { shape: /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, thousands: ',' },
  { shape: /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, thousands: '.' },
];

/** A space or apostrophe between digits may only group thousands. */
const STRAY_GAP = /\d[\s'’]+(?!\d{3}(\D|$))\d/;

const NOT_A_NUMBER = { problem: 'Enter a number, such as 12.5.' };

/** Reads a typed number as its writer meant it: `{ value }` or `{ problem }`. */
export function readNumber(typed) {
  if (typed.length > LONGEST || STRAY_GAP.test(typed)) {
    return NOT_A_NUMBER;
  }
  const text = typed.replace(DECORATION, '');
  if (AMBIGUOUS.test(text)) {
    const [whole, rest] = text.split(/[.,]/);
    return {
      problem: `"${text}" can be read two ways. Write ${whole}${rest}, or ${numberAsTyped(Number(`${whole}.${rest}`))} for the decimal.`,
    };
  }
  const spelling = SPELLINGS.find(({ shape }) => shape.test(text));
  return spelling
    ? {
        value: Number(
          text.replaceAll(spelling.thousands, '').replace(',', '.'),
        ),
      }
    : NOT_A_NUMBER;
}

/** A stored number as text for a form, which `readNumber` reads back. */
export function numberAsTyped(value) {
  const text = String(value ?? '');
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

export const MAX_DECIMALS = 3;

/**
 * Multiplies decimals exactly and divides by a whole number, rounding half up.
 * Floating point would make 0.5 × 2.01 round down.
 */
export function roundedProduct(factors, divisor = 1) {
  const scale = 10 ** MAX_DECIMALS;
  const top = factors.reduce(
    (product, factor) => product * BigInt(Math.round(factor * scale)),
    BigInt(1),
  );
  const bottom = factors.reduce(
    product => product * BigInt(scale),
    BigInt(divisor),
  );
  return Number((top + top + bottom) / (bottom + bottom));
}
