import { object } from 'yup';
import { text, wholeNumber } from './fields.js';

const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_LENGTH = 400;

/** The query of a list: its own filters, plus `limit` and `cursor`. */
export function listQuery(filters = {}) {
  const range = `Ask for 1 to ${MAX_PAGE_SIZE} records at a time.`;
  return object({
    ...filters,
    limit: wholeNumber()
      .transform(limit => limit ?? PAGE_SIZE)
      .min(1, range)
      .max(MAX_PAGE_SIZE, range)
      .default(PAGE_SIZE),
    cursor: text(MAX_CURSOR_LENGTH),
  });
}
