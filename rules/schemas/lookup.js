import { object, string } from 'yup';
import { MAX_SCAN_LENGTH } from '../serials/readSerial.js';
import { text } from './fields.js';

// Plain strings: trimming would be wasted on the busiest call, whose reader ignores spaces anyway.
export const lookupSchema = object({
  value: string()
    .defined('Type or scan a number to look up.')
    .max(
      MAX_SCAN_LENGTH,
      'That is too long to be a receipt or tracking number.',
    ),
  symbology: string(),
});

export const feedSchema = object({ cursor: text(400) });
