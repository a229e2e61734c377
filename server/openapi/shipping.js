import {
  DISPATCH_STATUSES,
  NOTE_STATUSES,
  PACKING_FORMS,
} from '../../rules/shipping.js';
import {
  extended,
  id,
  integer,
  listOf,
  named,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
  time,
} from './shapes.js';

const Dispatch = record({
  id,
  number: text,
  packingForm: oneOf(PACKING_FORMS),
  reference: orNull(text),
  destination: text,
  status: oneOf(DISPATCH_STATUSES),
  receiptCount: integer,
  dispatchedAt: orNull(time),
  createdAt: time,
});

const DeliveryNote = record({
  id,
  number: text,
  agentId: id,
  agent: named('AgentSummary'),
  receiptIds: listOf(id),
  status: oneOf(NOTE_STATUSES),
  signerName: orNull(text),
  createdAt: time,
});

const contents = {
  receipts: listOf(named('Receipt')),
  movements: listOf(named('Movement')),
};

export const SHIPPING = {
  Dispatch,
  DispatchDetail: extended(Dispatch, contents),
  DispatchList: pageOf('Dispatch'),
  DeliveryNote,
  DeliveryNoteDetail: extended(DeliveryNote, {
    ...contents,
    attachments: listOf(named('Attachment')),
  }),
  DeliveryNoteList: pageOf('DeliveryNote'),
};
