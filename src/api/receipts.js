import { useCallback, useMemo } from 'react';
import { readReceiptSearch } from '../../rules/lookup/receiptSearch';
import { readSerial } from '../../rules/serials/readSerial';
import { inWords, isCorrection, RECEIPT_TABS } from '../../rules/statuses';
import { newId } from '../device/ids';
import { changed } from '../store/queue/effects';
import { currentUser } from '../store/session';
import { queryClient } from './cache';
import { paths } from './paths';
import { useList, useRecord } from './queries';

const NO_LISTS = { trackings: [], movements: [], attachments: [] };

export const useReceipt = id =>
  useRecord({ type: 'receipt', id, url: paths.receipts(id), empty: NO_LISTS });

/** The server's search, as far as this phone knows the receipt's trackings. */
function searchFor(q) {
  const ways = readReceiptSearch(q);
  const carries = ({ id }, serial) =>
    queryClient
      .getQueryData(['receipt', 'record', id])
      ?.trackings.some(box => readSerial(box.serial).key.includes(serial));
  return receipt =>
    ways.some(
      ({ number, tempCode, serial }) =>
        (!number || receipt.number?.includes(number)) &&
        (!tempCode || receipt.tempCode === tempCode) &&
        (!serial || carries(receipt, serial)),
    );
}

export function useReceipts({ tab, q, statuses, agentId, order }) {
  const status = statuses?.join(',');
  const matches = useMemo(() => q && searchFor(q), [q]);
  const belongs = useCallback(
    receipt =>
      (!tab || RECEIPT_TABS[tab].includes(receipt.status)) &&
      (!status || status.split(',').includes(receipt.status)) &&
      (!agentId || receipt.agentId === agentId) &&
      (!matches || matches(receipt)),
    [tab, status, agentId, matches],
  );
  return useList({
    type: 'receipt',
    url: paths.receipts(),
    params: { tab, q, status, agentId, order },
    belongs,
  });
}

export const receiptName = ({ number, tempCode }) => number ?? tempCode;

/** A receipt's new status, with the row that it will get in the history. */
export function statusEffect(receipt, { id = newId(), status, set, ...facts }) {
  const at = new Date().toISOString();
  return changed('receipt', receipt, {
    set: { status, ...set },
    add: {
      movements: [
        {
          id,
          at,
          receiptId: receipt.id,
          fromStatus: receipt.status,
          toStatus: status,
          userName: currentUser().displayName,
          attachments: [],
          ...facts,
        },
      ],
    },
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
    : `Mark ${receiptName(receipt)} ${inWords(status).toLowerCase()}`;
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
