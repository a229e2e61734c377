import { array, string } from 'yup';
import { flag, text } from './fields.js';

export const SIGNER_NEEDED = 'Enter the name of the person signing.';
export const SIGNATURE_NEEDED = 'A signature is required.';

/** What a form asks when goods or a note change hands. Pictures are file names. */
export const handOverFields = {
  signer: text().required(SIGNER_NEEDED),
  signature: string().required(SIGNATURE_NEEDED),
  photos: array(),
  emailAgent: flag(),
};
