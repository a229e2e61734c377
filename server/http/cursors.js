import { malformed } from './refusals/general.js';

export const cursorFor = place =>
  Buffer.from(JSON.stringify(place)).toString('base64url');

// The place that a cursor holds. Anyone can forge one, so it has to `fit`.
export function placeIn(cursor, fits) {
  try {
    const place = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (fits(place)) {
      return place;
    }
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw malformed('This cursor is not valid. Start again without one.');
}
