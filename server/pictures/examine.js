import { MAX_PICTURE_PX } from '../../rules/limits.js';
import { inWorker } from '../workers.js';
import { greyPixels, readHeader } from './decoding.js';

const FINDINGS = new URL('./findings.js', import.meta.url);

/** A picture that is not stored keeps more detail, for thin bars. */
const SCAN_PX = 2600;

/** The barcodes in a phone's picture or screenshot. */
export async function readPictureBarcodes(bytes) {
  await readHeader(bytes, ['JPEG', 'PNG']);
  return inWorker(FINDINGS, 'findBarcodes', await greyPixels(bytes, SCAN_PX));
}

/** The `blurry` verdict and the `barcodes` of a stored picture. */
export const examinePicture = async path =>
  inWorker(FINDINGS, 'findAll', await greyPixels(path, MAX_PICTURE_PX));
