import { object } from 'yup';
import { text, wholeNumber } from './fields.js';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_CURSOR_LENGTH = 400;

/** The query of a list: its own filters, plus `limit` and `cursor`. */
export function listQuery(filters = {}, { maxLimit = MAX_PAGE_SIZE } = {}) {
  const range = `Ask for 1 to ${maxLimit} records at a time.`;
  return object({
    ...filters,
    limit: wholeNumber()
      .transform(limit => limit ?? PAGE_SIZE)
      .min(1, range)
      .max(maxLimit, range)
      .default(PAGE_SIZE),
    cursor: text(MAX_CURSOR_LENGTH),
  });
}
