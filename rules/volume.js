import { roundedProduct } from './numbers.js';

const CUBIC_INCHES_PER_FOOT = 1728;

/** Cubic feet to two decimals, or null until all three sides are known. */
export function volumeCuFt({ lengthIn, widthIn, heightIn }) {
  const sides = [lengthIn, widthIn, heightIn];
  return sides.every(side => side > 0)
    ? roundedProduct([...sides, 100], CUBIC_INCHES_PER_FOOT) / 100
    : null;
}
