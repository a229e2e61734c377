export const PACKING_FORMS = [
  'container',
  'e-container',
  'd-container',
  'pallet',
  'piece',
  'box',
  'other',
];

export const DISPATCH_STATUSES = ['Open', 'Closed', 'Dispatched'];
export const NOTE_STATUSES = ['Draft', 'Signed', 'Delivered'];

export const MAX_DISPATCH_RECEIPTS = 1000;
export const MAX_NOTE_RECEIPTS = 200;

const NOT_PICKED = 'Mark it located in Processing first.';
const HAS_LEFT = 'has already left the warehouse.';

const PACKING_OBSTACLES = {
  Registered: 'has not been received yet.',
  Received: 'has no shipping instruction yet.',
  InstructionGiven: `has not been located. ${NOT_PICKED}`,
  Missing: `is marked missing. ${NOT_PICKED}`,
  Packed: 'is packed in another dispatch.',
  Shipped: HAS_LEFT,
  Delivered: HAS_LEFT,
};

/** Why a receipt cannot go into this dispatch, to follow its number; or null. */
export function packingObstacle({ status, dispatchId }, dispatch) {
  if (status === 'Packed' && dispatchId === dispatch.id) {
    return 'is already in this dispatch.';
  }
  return PACKING_OBSTACLES[status] ?? null;
}
