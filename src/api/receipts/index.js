import { isCorrection, RECEIPT_TABS, said } from '../../../rules/statuses';
import { newId } from '../../device/ids';
import { changed } from '../../store/queue/effects';
import { paths } from '../http/paths';
import { waitingMovement } from './waitingMovement';

export { isWhole, useReceipt, useReceipts } from './queries';

export const receiptName = ({ number, tempCode }) => number ?? tempCode;

/** A receipt's new status, with the row that it will get in the history. */
export function statusEffect(receipt, { status, set, ...facts }) {
  const movement = waitingMovement(receipt, status, {
    receiptId: receipt.id,
    receiptNumber: receiptName(receipt),
    ...facts,
  });
  return changed('receipt', receipt, {
    set: { status, ...set },
    add: { movements: [movement] },
  });
}

const STEP_TITLES = {
  Received: 'Receive',
  Located: 'Locate',
  Delivered: 'Deliver',
};

function stepTitle(receipt, status) {
  const verb = !isCorrection(receipt.status, status) && STEP_TITLES[status];
  return verb
    ? `${verb} ${receiptName(receipt)}`
    : `Mark ${receiptName(receipt)} ${said(status)}`;
}

/** The fields that the server will change together with the status. */
function fieldsAfter(receipt, { status, location }) {
  const now = new Date().toISOString();
  if (RECEIPT_TABS.shipped.includes(status)) {
    return { shippedAt: receipt.shippedAt ?? now };
  }
  const receivedAt = status === 'Received' ? now : null;
  return {
    location: status === 'Located' ? location : null,
    receivedAt:
      status === 'Registered' ? null : (receipt.receivedAt ?? receivedAt),
    shippedAt: null,
    dispatchId: null,
  };
}

export function changeStatus(receipt, { movementId = newId(), ...change }) {
  const { status, note, signer, location } = change;
  return {
    title: stepTitle(receipt, status),
    requests: [
      {
        url: paths.receipts(receipt.id, 'transition'),
        data: { ...change, movementId, fromStatus: receipt.status },
      },
    ],
    effects: [
      statusEffect(receipt, {
        id: movementId,
        status,
        note,
        signer,
        location,
        set: fieldsAfter(receipt, change),
      }),
    ],
    // Taking a receipt out of its dispatch must not overtake that dispatch's work.
    needs: [receipt.dispatchId].filter(Boolean),
  };
}
