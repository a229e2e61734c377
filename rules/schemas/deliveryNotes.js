import { array, object } from 'yup';
import { MAX_NOTE_RECEIPTS, NOTE_STATUSES } from '../shipping.js';
import { choice, choices, flag, recordId, text } from './fields.js';
import { listQuery } from './paging.js';
import { positionFields } from './receipts.js';

const AT_LEAST_ONE = 'Choose at least one receipt.';

/** The count that a note allows, for a list of receipts or of their ids. */
export const noteReceipts = entry =>
  array(entry)
    .required(AT_LEAST_ONE)
    .min(1, AT_LEAST_ONE)
    .max(
      MAX_NOTE_RECEIPTS,
      `A delivery note covers at most ${MAX_NOTE_RECEIPTS} receipts.`,
    );

export const noteEditSchema = object({
  receiptIds: noteReceipts(recordId().required('Choose a receipt.')),
});

export const newNoteSchema = noteEditSchema.shape({ id: recordId() });

export const noteStepSchema = object({
  fromStatus: choice(NOTE_STATUSES),
  fromReceiptIds: array(recordId()).max(MAX_NOTE_RECEIPTS).nullable(),
  movementId: recordId(),
  signer: text(),
  emailAgent: flag().nullable(),
  ...positionFields,
});

export const noteListSchema = listQuery({ status: choices(NOTE_STATUSES) });
