import { array, object, string } from 'yup';
import { CARRIERS } from '../serials/formats.js';
import {
  MAX_SCAN_LENGTH,
  MAX_SERIAL_LENGTH,
  readSerial,
} from '../serials/readSerial.js';
import { TRACKING_STATUSES } from '../statuses.js';
import { choice, choices, flag, longText, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

const MOST_OTHER_NUMBERS = 3;
const TOO_LONG = 'That is too long to be a tracking number.';

// A tracking becomes Linked by joining a receipt, never by choice.
export const CHOSEN_STATUSES = TRACKING_STATUSES.filter(
  status => status !== 'Linked',
);

// Not trimmed: the raw scan is kept as it came.
const scanned = () =>
  string()
    .typeError('Enter the tracking number as text.')
    .required('Scan or type a tracking number.')
    .max(MAX_SCAN_LENGTH, TOO_LONG)
    .test('serial', (value, { createError }) => {
      if (typeof value !== 'string') {
        return true;
      }
      const { serial } = readSerial(value);
      if (serial.length > MAX_SERIAL_LENGTH || value.length > MAX_SCAN_LENGTH) {
        return createError({ message: TOO_LONG });
      }
      return (
        /[A-Z\d]/.test(serial) ||
        createError({ message: 'A tracking number has letters or digits.' })
      );
    });

export const newTrackingSchema = object({
  id: recordId(),
  movementId: recordId(),
  serial: scanned(),
  carrier: choice(CARRIERS),
  status: choice(CHOSEN_STATUSES).required('Choose a status.'),
  symbology: text(),
  alsoSerials: array(scanned())
    .max(MOST_OTHER_NUMBERS, 'A box has at most four numbers.')
    .nullable(),
});

export const trackingEditSchema = object({
  status: choice(CHOSEN_STATUSES),
  carrier: choice(CARRIERS),
  receiptId: recordId(),
  note: longText(),
});

export const undoScanSchema = object({
  movementId: recordId().required('Name the scan to undo.'),
});

export const trackingListSchema = listQuery({
  q: text(MAX_SCAN_LENGTH),
  unlinked: flag(),
  status: choices(TRACKING_STATUSES),
});
