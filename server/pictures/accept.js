import { JPEG_QUALITY, MAX_PICTURE_PX } from '../../rules/limits.js';
import {
  blankSignature,
  damagedPicture,
  oversizedPicture,
} from '../http/refusals/pictures.js';
import {
  decode,
  fitted,
  greyPixels,
  proveWhole,
  readHeader,
} from './decoding.js';
import { withoutMetadata } from './jpeg-segments.js';
import { hasStrokes } from './strokes.js';

const THUMBNAIL_PX = 320;

// Optimised coding holds the whole picture, which costs about 70 MB in a burst.
const ENCODING = { quality: JPEG_QUALITY, optimiseCoding: false };

const compressed = (bytes, longSide) =>
  decode(() => fitted(bytes, longSide).jpeg(ENCODING).toBuffer());

const withThumbnail = async file => ({
  file,
  thumbnail: await compressed(file, THUMBNAIL_PX),
});

/** The JPEG to store for a photo or document, and its thumbnail. */
export async function acceptPhoto(bytes) {
  const header = await readHeader(bytes, ['JPEG']);
  const oversized = Math.max(header.width, header.height) > MAX_PICTURE_PX;
  // EXIF marks a camera's original, which the server prepares as the app would.
  if (oversized && !header.exif) {
    throw oversizedPicture(header);
  }
  const stripped = withoutMetadata(bytes);
  if (!stripped) {
    throw damagedPicture();
  }
  await proveWhole(stripped, header);
  const mustRedraw = oversized || header.orientation > 1;
  return withThumbnail(
    mustRedraw ? await compressed(bytes, MAX_PICTURE_PX) : stripped,
  );
}

/** The same for a signature, which comes from a canvas of any size. */
export async function acceptSignature(bytes) {
  await readHeader(bytes, ['PNG', 'JPEG']);
  const file = await compressed(bytes, MAX_PICTURE_PX);
  if (!hasStrokes(await greyPixels(file, THUMBNAIL_PX))) {
    throw blankSignature();
  }
  return withThumbnail(file);
}
