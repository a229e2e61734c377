import { MAX_PICTURE_PX } from '../../rules/limits.js';
import { inWorker } from '../workers.js';
import { greyPixels, readHeader } from './decoding.js';

const BARCODES = new URL('./barcodes.js', import.meta.url);
const BLUR = new URL('./blur.js', import.meta.url);

/** A picture that is not stored keeps more detail, for thin bars. */
const SCAN_PX = 2600;

/** The barcodes in a phone's picture or screenshot. */
export async function readPictureBarcodes(bytes) {
  await readHeader(bytes, ['JPEG', 'PNG']);
  return inWorker(BARCODES, 'findBarcodes', await greyPixels(bytes, SCAN_PX));
}

/** What a stored picture shows. */
export async function examinePicture(jpeg) {
  const picture = await greyPixels(jpeg, MAX_PICTURE_PX);
  return {
    blurry: await inWorker(BLUR, 'isBlurry', picture),
    barcodes: await inWorker(BARCODES, 'findBarcodes', picture),
  };
}
