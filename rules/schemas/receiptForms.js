import { object } from 'yup';
import { isCorrection, needsSignature } from '../statuses.js';
import { handOverFields } from './handOver.js';
import { transitionSchema } from './receipts.js';

export const SHELF_NEEDED = 'Enter the shelf where the goods are.';

const { status, note, location } = transitionSchema.fields;

/** What a form must hold to take a receipt from one status to another. */
export const stepSchema = (from, to) =>
  object({
    status,
    ...(to &&
      isCorrection(from, to) && {
        note: note.required('Add a note that says why.'),
      }),
    ...(to === 'Located' && {
      location: location.uppercase().required(SHELF_NEEDED),
    }),
    ...(needsSignature(to) && handOverFields),
  });
