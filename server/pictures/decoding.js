import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  damagedPicture,
  emptyPicture,
  oversizedPicture,
  wrongPictureFormat,
} from '../http/refusals/pictures.js';

/** A phone camera's full frame. More is refused from the header, undecoded. */
const MAX_MEGAPIXELS = 17;

const MAGIC_NUMBERS = {
  JPEG: Buffer.from([0xff, 0xd8, 0xff]),
  PNG: Buffer.from([0x89, 0x50, 0x4e, 0x47]),
};

// No picture is opened twice, so libvips' cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

// One at a time bounds memory, and leaves cores and libuv threads for requests.
const inTurn = pLimit(1);

/** Waits for a turn to run sharp. What it cannot decode is a damaged picture. */
export const decode = pipeline =>
  inTurn(pipeline).catch(() => {
    throw damagedPicture();
  });

/** A picture's header, once its bytes prove to be one of `formats`. */
export async function readHeader(bytes, formats) {
  if (bytes.length === 0) {
    throw emptyPicture();
  }
  const startsWith = magic => magic.equals(bytes.subarray(0, magic.length));
  if (!formats.some(format => startsWith(MAGIC_NUMBERS[format]))) {
    throw wrongPictureFormat(formats);
  }
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw damagedPicture();
    });
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw oversizedPicture(header);
  }
  return header;
}

/** Decodes down to the last pixel, which a header or a scaled read can miss. */
export const proveWhole = (bytes, { width, height }) =>
  decode(() =>
    sharp(bytes)
      .extract({ left: width - 1, top: height - 1, width: 1, height: 1 })
      .raw()
      .toBuffer(),
  );

/** A sharp pipeline: upright, on white, and at most `longSide` pixels. */
export const fitted = (picture, longSide) =>
  sharp(picture, { autoOrient: true })
    .flatten({ background: 'white' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });

/** One byte of brightness a pixel, row by row. */
export async function greyPixels(picture, longSide) {
  const { data, info } = await decode(() =>
    fitted(picture, longSide)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  return { pixels: data, width: info.width, height: info.height };
}
