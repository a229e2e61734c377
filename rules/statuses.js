/** Each receipt status, with the statuses that follow it in the normal flow. */
const NEXT_STATUSES = {
  Registered: ['Received'],
  Received: ['InstructionGiven'],
  InstructionGiven: ['Located', 'Missing'],
  Located: ['Packed'],
  Missing: ['Located'],
  Packed: ['Shipped'],
  Shipped: ['Delivered'],
  Delivered: [],
};

export const RECEIPT_STATUSES = Object.keys(NEXT_STATUSES);
export const TRACKING_STATUSES = ['Expected', 'Arrived', 'Damaged', 'Linked'];

export const RECEIPT_TABS = {
  pending: RECEIPT_STATUSES.slice(0, RECEIPT_STATUSES.indexOf('Shipped')),
  shipped: RECEIPT_STATUSES.slice(RECEIPT_STATUSES.indexOf('Shipped')),
};

/** A receipt keeps its last shelf on record, but once shipped it is not there. */
export const shelfOf = ({ status, location }) =>
  RECEIPT_TABS.shipped.includes(status) ? null : location;

export const AWAITING_PICK = ['InstructionGiven', 'Missing'];

export const isNextStep = (from, to) => NEXT_STATUSES[from].includes(to);

// An instruction or a dispatch normally takes these steps.
const TAKEN_ELSEWHERE = ['InstructionGiven', 'Shipped'];

/** Whether an admin who takes this step by hand must say why. */
export const isCorrection = (from, to) =>
  !isNextStep(from, to) || TAKEN_ELSEWHERE.includes(to);

export const needsSignature = status =>
  status === 'Received' || status === 'Delivered';

export const acceptsInstruction = status =>
  status === 'Received' || status === 'InstructionGiven';

/** How users read an enum: "InstructionGiven" is "Instruction given". */
export function inWords(value) {
  const words = value.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

/**
 * The former agent's instruction is cancelled, so the receipt stops waiting on
 * it, and does not leave in a dispatch that was chosen by it.
 */
export function statusAfterReassigning({ status, receivedAt }) {
  if (status === 'InstructionGiven' && receivedAt) {
    return 'Received';
  }
  return status === 'Packed' ? 'Located' : status;
}

/** The same inside a sentence: "instruction given". */
export const said = value => inWords(value).toLowerCase();
