import { object } from 'yup';
import { DISPATCH_STATUSES, PACKING_FORMS } from '../shipping.js';
import { editOf } from './edits.js';
import { choice, choices, longText, recordId, text } from './fields.js';
import { listQuery } from './paging.js';

const details = {
  packingForm: choice(PACKING_FORMS).required('Choose a packing form.'),
  reference: text(),
  destination: text().required('Enter the destination.'),
};

export const newDispatchSchema = object({ id: recordId(), ...details });

export const dispatchEditSchema = editOf(details);

export const packingSchema = object({
  receiptId: recordId().required('Choose a receipt.'),
});

export const dispatchStepSchema = object({
  fromStatus: choice(DISPATCH_STATUSES),
});

export const reopeningSchema = dispatchStepSchema.shape({
  note: longText().required('Say why the dispatch is reopened.'),
});

export const dispatchListSchema = listQuery({
  status: choices(DISPATCH_STATUSES),
});
