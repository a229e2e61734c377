import { array, number, object } from 'yup';
import {
  MAX_PIECES,
  MAX_SIDE_IN,
  MAX_TRACKINGS,
  MAX_WEIGHT_LB,
} from '../limits.js';
import { MAX_SCAN_LENGTH } from '../serials/readSerial.js';
import { RECEIPT_STATUSES, RECEIPT_TABS } from '../statuses.js';
import { editOf } from './edits.js';
import {
  choice,
  choices,
  decimal,
  flag,
  longText,
  recordId,
  text,
  wholeNumber,
} from './fields.js';
import { listQuery } from './paging.js';

const SIDES = ['lengthIn', 'widthIn', 'heightIn'];
const PIECES = `Enter 1 to ${MAX_PIECES} pieces.`;

export const TOO_MANY_TRACKINGS = `A receipt holds at most ${MAX_TRACKINGS} trackings.`;

const side = () =>
  decimal()
    .moreThan(0, 'A side must be more than 0 in.')
    .max(MAX_SIDE_IN, `A side can be at most ${MAX_SIDE_IN} in.`);

const details = {
  shipperName: text().required("Enter the shipper's name."),
  description: longText().required('Describe the goods.'),
  pieces: wholeNumber().required(PIECES).min(1, PIECES).max(MAX_PIECES, PIECES),
  weightLb: decimal()
    .required('Enter the weight.')
    .moreThan(0, 'The weight must be more than 0 lb.')
    .max(MAX_WEIGHT_LB, 'The weight can be at most 10,000 lb.'),
  lengthIn: side(),
  widthIn: side(),
  heightIn: side(),
  trackingIds: array(recordId().required('Choose a tracking.'))
    .max(MAX_TRACKINGS, TOO_MANY_TRACKINGS)
    .nullable(),
};

export const ALL_SIDES_OR_NONE =
  'Enter length, width and height, or none of them.';

/** The first side left empty although another is given. */
export function missingSide(receipt) {
  const missing = SIDES.filter(name => receipt[name] == null);
  return missing.length < SIDES.length ? missing[0] : undefined;
}

const agentId = () => recordId().required('Choose an agent.');

export const newReceiptSchema = object({
  id: recordId(),
  tempCode: text()
    .uppercase()
    .matches(/^NEW-[A-Z\d]{4}$/, 'A temporary code looks like NEW-7K2Q.'),
  agentId: agentId(),
  ...details,
}).test('sides', (receipt, { createError }) => {
  const path = missingSide(receipt);
  return !path || createError({ path, message: ALL_SIDES_OR_NONE });
});

// `trackingIds` replaces the whole set. A phone that may be out of date adds
// and removes instead, which leaves a colleague's links alone.
export const receiptEditSchema = editOf({
  ...details,
  addTrackingIds: details.trackingIds,
  removeTrackingIds: details.trackingIds,
});

const degrees = limit => {
  const range = `A coordinate lies between -${limit} and ${limit}.`;
  return number()
    .typeError(range)
    .min(-limit, range)
    .max(limit, range)
    .nullable();
};

/** Where the phone was, if it may say. */
export const positionFields = { lat: degrees(90), lon: degrees(180) };

export const transitionSchema = object({
  status: choice(RECEIPT_STATUSES).required('Choose a status.'),
  fromStatus: choice(RECEIPT_STATUSES),
  movementId: recordId(),
  note: longText(),
  signer: text(),
  location: text(40),
  emailAgent: flag().nullable(),
  ...positionFields,
});

export const reassignSchema = object({
  agentId: agentId(),
  note: longText().required('Say why the receipt changes hands.'),
});

export const receiptListSchema = listQuery({
  tab: choice(Object.keys(RECEIPT_TABS)),
  q: text(MAX_SCAN_LENGTH),
  agentId: recordId(),
  status: choices(RECEIPT_STATUSES),
  order: choice(['newest', 'oldest']),
});
