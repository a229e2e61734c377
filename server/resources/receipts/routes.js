import {
  newReceiptSchema,
  reassignSchema,
  receiptEditSchema,
  receiptListSchema,
  transitionSchema,
} from '../../../rules/schemas/receipts.js';
import { resource } from '../../http/resource.js';
import { getReceipt } from './detail.js';
import { listReceipts } from './list.js';
import { createReceipt, editReceipt } from './operations.js';
import { reassignReceipt } from './reassign.js';
import { transitionReceipt } from './transition.js';

export default resource('Receipts', {
  'GET /receipts': {
    access: 'signedIn',
    summary: 'List receipts; q searches receipt and tracking numbers',
    description:
      '`status` takes several, with commas. With `tab`, the answer also counts both tabs.',
    input: receiptListSchema,
    answer: 'ReceiptList',
    run: listReceipts,
  },
  'GET /receipts/:id': {
    access: 'signedIn',
    summary:
      'Read a receipt with its trackings, movements, attachments and instruction',
    answer: 'ReceiptDetail',
    run: getReceipt,
  },
  'POST /receipts': {
    access: 'admin',
    summary: 'Register a receipt',
    input: newReceiptSchema,
    status: 201,
    answer: 'ReceiptDetail',
    run: createReceipt,
  },
  'PATCH /receipts/:id': {
    access: 'admin',
    summary: "Edit a receipt's details; trackingIds replaces its trackings",
    input: receiptEditSchema,
    answer: 'ReceiptDetail',
    run: editReceipt,
  },
  'POST /receipts/:id/transition': {
    access: 'admin',
    summary: "Change a receipt's status",
    description:
      'Received and Delivered need a signer, and a signature uploaded for movementId. Located needs a location. A step outside the normal flow needs a note. Answers 409 with the current receipt if it is no longer in fromStatus.',
    input: transitionSchema,
    answer: 'ReceiptDetail',
    run: transitionReceipt,
  },
  'POST /receipts/:id/reassign': {
    access: 'admin',
    summary: 'Give a receipt to another agent, and cancel its open instruction',
    description:
      'An InstructionGiven receipt goes back to Received. A Packed one leaves its dispatch.',
    input: reassignSchema,
    answer: 'ReceiptDetail',
    run: reassignReceipt,
  },
});
