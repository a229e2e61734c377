import { parseISO } from 'date-fns/parseISO';
import { readDay } from '../dates.js';
import { choice, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

const ISO_TIME = /^\d{4}-\d\d-\d\dT/;

// An ISO time as it stands, or else a day, which runs by UTC.
function momentOf(typed, timeOfDay) {
  if (!ISO_TIME.test(typed)) {
    const { value } = readDay(typed);
    return value && `${value}T${timeOfDay}Z`;
  }
  // A "+" that was not escaped in the address arrives as a space.
  return parseISO(typed.replace(' ', '+')).toJSON();
}

const moment = timeOfDay =>
  text()
    .transform(typed => (typed && momentOf(typed, timeOfDay)) ?? typed)
    .test('moment', (value, { createError }) => {
      if (!value || momentOf(value, timeOfDay)) {
        return true;
      }
      return createError({ message: () => readDay(value).problem });
    });

export const movementListSchema = listQuery({
  receiptId: recordId(),
  trackingId: recordId(),
  deliveryNoteId: recordId(),
  from: moment('00:00:00.000'),
  to: moment('23:59:59.999'),
});

export const EMAIL_STATES = ['Queued', 'Sent', 'Failed'];

export const emailRequestListSchema = listQuery({
  movementId: recordId(),
  state: choice(EMAIL_STATES),
});
