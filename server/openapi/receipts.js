import { MOST_COUNTED_MATCHES } from '../../rules/limits.js';
import {
  ATTACHMENT_KINDS,
  PARENT_TYPES,
} from '../../rules/schemas/attachments.js';
import { INSTRUCTION_STATES, MODES } from '../../rules/schemas/instructions.js';
import { EMAIL_STATES } from '../../rules/schemas/movements.js';
import { RECEIPT_STATUSES } from '../../rules/statuses.js';
import { MOVEMENT_LETTERS } from '../mail/letters.js';
import {
  dollars,
  extended,
  flag,
  id,
  integer,
  listOf,
  named,
  noted,
  number,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
  time,
} from './shapes.js';

const Receipt = record(
  {
    id,
    number: text,
    tempCode: noted(
      orNull(text),
      'What the phone showed before it had a number',
    ),
    agentId: id,
    agent: named('AgentSummary'),
    shipperName: text,
    description: text,
    pieces: integer,
    weightLb: number,
    lengthIn: orNull(number),
    widthIn: orNull(number),
    heightIn: orNull(number),
    volumeCuFt: noted(orNull(number), 'Not multiplied by pieces'),
    status: oneOf(RECEIPT_STATUSES),
    dispatchId: orNull(id),
    receivedAt: orNull(time),
    shippedAt: orNull(time),
    createdAt: time,
  },
  { staffOnly: { location: orNull(text) } },
);

const Movement = record(
  {
    id,
    type: oneOf([
      'TrackingRegistered',
      'Received',
      'Located',
      'Missing',
      'Packed',
      'Dispatched',
      'Delivered',
      'NoteSigned',
      'StatusChanged',
    ]),
    receiptId: orNull(id),
    receiptNumber: orNull(text),
    trackingId: orNull(id),
    serial: orNull(text),
    fromStatus: orNull(text),
    toStatus: text,
    signer: orNull(text),
    at: noted(time, 'When it happened, by Happened-At'),
    recordedAt: noted(time, 'When it reached the server'),
    emailSent: flag,
    attachments: listOf(named('Attachment')),
  },
  {
    staffOnly: {
      userId: id,
      userName: text,
      note: orNull(text),
      location: orNull(text),
      lat: orNull(number),
      lon: orNull(number),
      dispatchId: orNull(id),
      dispatchNumber: orNull(text),
      deliveryNoteId: orNull(id),
      deliveryNoteNumber: orNull(text),
      email: orNull(
        record({ id, state: oneOf(EMAIL_STATES), error: orNull(text) }),
      ),
    },
  },
);

const attached = {
  parentType: oneOf(PARENT_TYPES),
  parentId: id,
  kind: oneOf(ATTACHMENT_KINDS),
};

const Attachment = record(
  {
    id,
    ...attached,
    mime: text,
    createdAt: time,
    addedBy: noted(
      text,
      '"You", or else "Warehouse" to an agent and a name to staff',
    ),
    canDelete: flag,
    blurry: noted(orNull(flag), 'Null until the picture is examined'),
    codes: noted(
      orNull(listOf(text)),
      'Its barcodes; null until it is examined',
    ),
  },
  { staffOnly: { uploadedBy: id, fileKey: text } },
);

export const RECEIPTS = {
  Receipt,
  ReceiptDetail: extended(Receipt, {
    trackings: listOf(named('Tracking')),
    movements: noted(listOf(named('Movement')), 'Newest first'),
    attachments: listOf(named('Attachment')),
    instruction: orNull(named('Instruction')),
  }),
  ReceiptList: extended(
    pageOf('Receipt'),
    {},
    {
      optional: {
        counts: noted(
          record({ pending: integer, shipped: integer }),
          `With \`tab\`: the receipts in each tab. With \`q\`, counting stops at ${MOST_COUNTED_MATCHES}`,
        ),
      },
    },
  ),
  Instruction: record({
    id,
    receiptId: id,
    agentId: id,
    mode: oneOf(MODES),
    consignee: text,
    city: text,
    country: noted(text, 'ISO 3166, two letters'),
    insuranceValue: orNull(dollars),
    notes: orNull(text),
    state: oneOf(INSTRUCTION_STATES),
    createdAt: time,
  }),
  InstructionList: pageOf('Instruction'),
  Movement,
  MovementList: pageOf('Movement'),
  EmailRequest: record({
    id,
    to: listOf(text),
    template: oneOf(Object.keys(MOVEMENT_LETTERS)),
    movementId: id,
    state: oneOf(EMAIL_STATES),
    error: orNull(text),
    attempts: integer,
    createdAt: time,
  }),
  EmailRequestList: pageOf('EmailRequest'),
  Attachment,
  AttachmentDeletion: record({
    id,
    attachmentId: id,
    ...attached,
    uploadedBy: id,
    uploadedAt: time,
    deletedBy: id,
    deletedAt: time,
  }),
  AttachmentDeletionList: pageOf('AttachmentDeletion'),
};
