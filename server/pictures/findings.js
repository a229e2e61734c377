import { findBarcodes } from './barcodes.js';
import { isBlurry } from './blur.js';

// What the worker thread does with a picture's grey pixels.

export { findBarcodes };

export const findAll = async picture => ({
  blurry: isBlurry(picture),
  barcodes: await findBarcodes(picture),
});
