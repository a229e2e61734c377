const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MAX_SEGMENTS = 500;

/** The application segments that a decoder needs, by marker and label. */
const DRAWING_LABELS = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

function isMetadata(segment) {
  const marker = segment[1];
  const label = DRAWING_LABELS[marker];
  if (label) {
    return segment.toString('latin1', 4, 4 + label.length) !== label;
  }
  return (marker >= 0xe0 && marker <= 0xef) || marker === 0xfe;
}

/**
 * The same compressed picture without EXIF, XMP, comments or anything after
 * its end, so that stripping costs no quality. Null unless the JPEG is whole.
 */
export function withoutMetadata(jpeg) {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  for (let count = 0; count < MAX_SEGMENTS; count += 1) {
    if (at + 4 > jpeg.length || jpeg[at] !== 0xff) {
      return null;
    }
    if (jpeg[at + 1] === START_OF_SCAN) {
      const end = jpeg.indexOf(END_OF_IMAGE, at);
      if (end < 0) {
        return null;
      }
      kept.push(jpeg.subarray(at, end + END_OF_IMAGE.length));
      const keptLength = kept.reduce((sum, part) => sum + part.length, 0);
      return keptLength === jpeg.length ? jpeg : Buffer.concat(kept);
    }
    const isPadding = jpeg[at + 1] === 0xff;
    const length = isPadding ? 1 : 2 + jpeg.readUInt16BE(at + 2);
    const segment = jpeg.subarray(at, at + length);
    if (!isMetadata(segment)) {
      kept.push(segment);
    }
    at += length;
  }
  return null;
}
