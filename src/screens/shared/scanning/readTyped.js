import { newTrackingSchema } from '../../../../rules/schemas/trackings';
import { boxesInFrame } from '../../../../rules/serials/frame';

/** Why `value` can be no number at all, in a sentence, or null. */
export function faultIn(value) {
  try {
    newTrackingSchema.fields.serial.validateSync(value);
    return null;
  } catch ({ message }) {
    return message;
  }
}

/** Typed text as the scan that a camera would have made of it. */
export const readTyped = value => boxesInFrame([{ value }])[0] ?? { value };

/** A scan as a person would have typed it into a search. */
export const searchTextOf = ({ receiptNumber, reading, value }) =>
  receiptNumber ?? reading?.serial ?? value;
