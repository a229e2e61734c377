import {
  newNoteSchema,
  noteEditSchema,
  noteListSchema,
  noteStepSchema,
} from '../../../rules/schemas/deliveryNotes.js';
import { resource } from '../../http/resource.js';
import { createNote, editNote } from './drafts.js';
import { deliverNote, signNote } from './signing.js';
import { getNote, listNotes } from './view.js';

export default resource('Delivery notes', {
  'GET /delivery-notes': {
    access: 'admin',
    summary: 'List delivery notes, newest first',
    input: noteListSchema,
    answer: 'DeliveryNoteList',
    run: listNotes,
  },
  'GET /delivery-notes/:id': {
    access: 'admin',
    summary: 'Read a note, with its receipts, movements and attachments',
    answer: 'DeliveryNoteDetail',
    run: getNote,
  },
  'POST /delivery-notes': {
    access: 'admin',
    summary: "Draft a note for one agent's Shipped receipts",
    input: newNoteSchema,
    status: 201,
    answer: 'DeliveryNoteDetail',
    run: createNote,
  },
  'PATCH /delivery-notes/:id': {
    access: 'admin',
    summary: 'Replace the receipts of a Draft',
    input: noteEditSchema,
    answer: 'DeliveryNoteDetail',
    run: editNote,
  },
  'POST /delivery-notes/:id/sign': {
    access: 'admin',
    summary: 'Sign a Draft',
    description:
      'Upload the signature for a new movement id first, then send that movementId and the signer. With fromReceiptIds, a draft that was edited meanwhile answers 409.',
    input: noteStepSchema,
    answer: 'DeliveryNoteDetail',
    run: signNote,
  },
  'POST /delivery-notes/:id/deliver': {
    access: 'admin',
    summary: 'Deliver all the receipts on a note, with one email',
    description:
      'A Draft is signed in the same step, and needs a signature and a signer.',
    input: noteStepSchema,
    answer: 'DeliveryNoteDetail',
    run: deliverNote,
  },
});
