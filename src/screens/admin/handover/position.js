import { findPosition } from '../../../device/location';

// The phone looks while the form is being filled in, so saving never waits.

let position = null;

export async function lookForPosition() {
  position = null;
  position = await findPosition();
}

export const knownPosition = () => position;
