import { MAX_DISPATCH_RECEIPTS } from '../../../rules/shipping.js';
import { said } from '../../../rules/statuses.js';
import { changedMeanwhile } from './general.js';
import { fieldRefusal, Refusal } from './refusal.js';

export const instructionNotAllowed = ({ number, status }) =>
  new Refusal(
    422,
    'instruction_not_allowed',
    status === 'Registered'
      ? `${number} has not been received yet. Give the instruction once it has.`
      : `${number} is already ${said(status)}, so its instruction cannot change here. Contact the warehouse.`,
  );

export const receiptNotOnFile = () =>
  fieldRefusal(
    'unknown_receipt',
    'receiptIds',
    'One of these receipts is not on file.',
  );

const DISPATCH_STANDINGS = {
  Open: 'is open. It has to be closed first.',
  Closed: 'is closed. It has to be reopened first.',
  Dispatched: 'has been dispatched, and can no longer change.',
};

const standingOf = ({ number, status }) =>
  `${number} ${DISPATCH_STANDINGS[status]}`;

export const dispatchStepNotAllowed = dispatch =>
  new Refusal(422, 'step_not_allowed', standingOf(dispatch));

export const dispatchNotOpen = current =>
  changedMeanwhile(standingOf(current), current);

export const dispatchEmpty = ({ number }) =>
  new Refusal(
    422,
    'dispatch_empty',
    `${number} holds no receipts. It needs at least one.`,
  );

export const dispatchFull = ({ number }) =>
  new Refusal(
    422,
    'dispatch_full',
    `${number} holds ${MAX_DISPATCH_RECEIPTS} receipts, which is the limit. Start another dispatch.`,
  );

export const cannotPack = (current, obstacle) =>
  changedMeanwhile(`${current.number} ${obstacle}`, current);

export const notInDispatch = (current, dispatch) =>
  changedMeanwhile(`${current.number} is not in ${dispatch.number}.`, current);

export const noteStepNotAllowed = ({ number, status }) =>
  new Refusal(422, 'step_not_allowed', `${number} is already ${said(status)}.`);

export const noteEdited = current =>
  changedMeanwhile(
    `The receipts on ${current.number} have changed. Review it before you go on.`,
    current,
  );

export const noteEmpty = ({ number }) =>
  new Refusal(
    422,
    'note_empty',
    `${number} covers no receipts. Add at least one.`,
  );

export const severalAgents = (one, other) =>
  fieldRefusal(
    'several_agents',
    'receiptIds',
    `A delivery note covers one agent's receipts. ${one.number} belongs to ${one.agentCode}, and ${other.number} to ${other.agentCode}.`,
  );

const notShipped = ({ number, status }) =>
  `${number} is ${said(status)}. A delivery note covers shipped receipts only.`;

export const cannotCover = receipt =>
  fieldRefusal('not_shipped', 'receiptIds', notShipped(receipt));

export const coveredReceiptChanged = (receipt, current) =>
  changedMeanwhile(notShipped(receipt), current);

export const signedElsewhere = ({ receiptNumber, noteNumber }) =>
  fieldRefusal(
    'signed_elsewhere',
    'receiptIds',
    `${receiptNumber} has already been signed for on ${noteNumber}.`,
  );
