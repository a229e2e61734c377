import { positionFrom } from './common/position';

// The browser asks for permission by itself.
export const findPosition = () =>
  positionFrom(navigator.geolocation, async () => true);
