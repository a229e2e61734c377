import { ACCOUNTS } from './accounts.js';
import { INVOICES } from './invoices.js';
import { RECEIPTS } from './receipts.js';
import { noted, oneOf, record, text } from './shapes.js';
import { SHIPPING } from './shipping.js';
import { TRACKINGS } from './trackings.js';

const Refusal = record(
  { code: text, message: noted(text, 'A sentence for the user') },
  {
    optional: {
      fields: {
        type: 'object',
        additionalProperties: text,
        description: 'A sentence for each field at fault',
      },
      current: {
        type: 'object',
        description:
          'On a 409, the record as it is now. For a box that cannot go on a receipt, its id',
      },
    },
  },
);

// What routes name as their `answer`. These only document: no request waits on
// them, and the tests hold every route's real answers to them.
export const ANSWERS = {
  ...ACCOUNTS,
  ...RECEIPTS,
  ...TRACKINGS,
  ...SHIPPING,
  ...INVOICES,
  Health: record({ status: oneOf(['ok']) }),
  Refusal,
};
