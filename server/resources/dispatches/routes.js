import {
  dispatchEditSchema,
  dispatchListSchema,
  dispatchStepSchema,
  newDispatchSchema,
  packingSchema,
  reopeningSchema,
} from '../../../rules/schemas/dispatches.js';
import { resource } from '../../http/resource.js';
import {
  closeDispatch,
  createDispatch,
  editDispatch,
  reopenDispatch,
  sendDispatch,
} from './operations.js';
import { packReceipt, unpackReceipt } from './packing.js';
import { getDispatch, listDispatches } from './view.js';

export default resource('Dispatches', {
  'GET /dispatches': {
    access: 'admin',
    summary: 'List dispatches, newest first',
    input: dispatchListSchema,
    answer: 'DispatchList',
    run: listDispatches,
  },
  'GET /dispatches/:id': {
    access: 'admin',
    summary: 'Read a dispatch, with its receipts and its reopenings',
    answer: 'DispatchDetail',
    run: getDispatch,
  },
  'POST /dispatches': {
    access: 'admin',
    summary: 'Open a dispatch',
    input: newDispatchSchema,
    status: 201,
    answer: 'Dispatch',
    run: createDispatch,
  },
  'PATCH /dispatches/:id': {
    access: 'admin',
    summary: 'Edit a dispatch that has not left',
    input: dispatchEditSchema,
    answer: 'Dispatch',
    run: editDispatch,
  },
  'POST /dispatches/:id/receipts': {
    access: 'admin',
    summary: 'Pack a Located receipt into an Open dispatch',
    description:
      'If either has another status, answers 409 with that record as current.',
    input: packingSchema,
    answer: 'Dispatch',
    run: packReceipt,
  },
  'DELETE /dispatches/:id/receipts/:receiptId': {
    access: 'admin',
    summary: 'Take a receipt out of an Open dispatch; it is Located again',
    answer: 'Dispatch',
    run: unpackReceipt,
  },
  'POST /dispatches/:id/close': {
    access: 'admin',
    summary: 'Close an Open dispatch',
    input: dispatchStepSchema,
    answer: 'Dispatch',
    run: closeDispatch,
  },
  'POST /dispatches/:id/reopen': {
    access: 'admin',
    summary: 'Reopen a Closed dispatch, with a note for the log',
    input: reopeningSchema,
    answer: 'Dispatch',
    run: reopenDispatch,
  },
  'POST /dispatches/:id/dispatch': {
    access: 'admin',
    summary: 'Send a Closed dispatch; all its receipts become Shipped',
    input: dispatchStepSchema,
    answer: 'Dispatch',
    run: sendDispatch,
  },
});
