import { TOO_MANY_TRACKINGS } from '../../../rules/schemas/receipts.js';
import { fieldRefusal, Refusal } from './refusal.js';

export const twoBoxes = () =>
  fieldRefusal(
    'two_boxes',
    'alsoSerials',
    'These are the numbers of two boxes. Register each by itself.',
  );

export const carrierTaken = carrier =>
  fieldRefusal(
    'carrier_taken',
    'carrier',
    `This number is already registered for ${carrier}.`,
  );

// It names the box, so that a phone can send its receipt again without it.
const boxRefusal = (code, field, id, message) =>
  new Refusal(422, code, message, {
    fields: { [field]: message },
    current: { id },
  });

export const onAnotherReceipt = (field, { id, serial, receiptNumber }) =>
  boxRefusal(
    'on_another_receipt',
    field,
    id,
    `${serial} is already on ${receiptNumber}. Take it off that receipt first.`,
  );

export const receiptFull = field =>
  fieldRefusal('receipt_full', field, TOO_MANY_TRACKINGS);

export const unknownTracking = (field, id) =>
  boxRefusal(
    'unknown_tracking',
    field,
    id,
    'One of these trackings is no longer registered. Scan the box again.',
  );

export const linkedButExpected = () =>
  fieldRefusal(
    'linked_but_expected',
    'status',
    'A box on a receipt cannot be Expected. Take it off the receipt first.',
  );
