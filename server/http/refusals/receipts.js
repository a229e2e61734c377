import {
  SIGNATURE_NEEDED,
  SIGNER_NEEDED,
} from '../../../rules/schemas/handOver.js';
import { SHELF_NEEDED } from '../../../rules/schemas/receiptForms.js';
import { ALL_SIDES_OR_NONE } from '../../../rules/schemas/receipts.js';
import { said } from '../../../rules/statuses.js';
import { changedMeanwhile } from './general.js';
import { fieldRefusal, Refusal } from './refusal.js';

export const statusChanged = current =>
  changedMeanwhile(
    `${current.number} is now ${said(current.status)}. Review it before you go on.`,
    current,
  );

export const correctionNeedsNote = (from, to) =>
  fieldRefusal(
    'note_needed',
    'note',
    from === to
      ? `This receipt is already ${said(to)}. Add a note to record it again.`
      : `Going from ${said(from)} to ${said(to)} here is a correction. Add a note that says why.`,
  );

export const packedByDispatchOnly = () =>
  fieldRefusal(
    'dispatch_needed',
    'status',
    'To pack a receipt, add it to an open dispatch.',
  );

export const shelfNeeded = () =>
  fieldRefusal('shelf_needed', 'location', SHELF_NEEDED);

export const signerNeeded = () =>
  fieldRefusal('signer_needed', 'signer', SIGNER_NEEDED);

export const signatureNeeded = () =>
  fieldRefusal('signature_needed', 'signature', SIGNATURE_NEEDED);

export const signatureUsed = () =>
  fieldRefusal(
    'signature_used',
    'signature',
    'That signature was already used. Ask for a new one.',
  );

export const sideMissing = side =>
  fieldRefusal('invalid', side, ALL_SIDES_OR_NONE);

export const sameAgent = () =>
  fieldRefusal(
    'same_agent',
    'agentId',
    'The receipt already belongs to this agent.',
  );

export const onDeliveryNote = number =>
  new Refusal(
    422,
    'on_delivery_note',
    `This receipt is on delivery note ${number}, which its agent has signed.`,
  );
