import { useMemo } from 'react';
import { changed, created, withEffects } from '../store/queue/effects';
import { useEffectsSince } from '../store/queue/hooks';
import { paths } from './http/paths';
import { useRecord } from './cache/queries';
import { receiptName, statusEffect } from './receipts';
import { waitingMovement } from './receipts/waitingMovement';
import { fetchWorkList, useWorkList } from './cache/workList';

const NO_LISTS = { receipts: [], movements: [] };

const DISPATCHES = {
  type: 'dispatch',
  path: paths.dispatches,
  lastStatus: 'Dispatched',
};

export const AT_WAREHOUSE = 'Open,Closed';

export const useDispatches = status => useWorkList(DISPATCHES, status);

export const fetchDispatchesAhead = () =>
  fetchWorkList(DISPATCHES, AT_WAREHOUSE);

/** A queued correction takes a receipt out with no effect on its dispatch. */
function withReceiptEffects(dispatch, effects) {
  const receipts = dispatch.receipts
    .map(receipt => withEffects(receipt, effects.get(receipt.id)))
    .filter(({ dispatchId }) => dispatchId === dispatch.id);
  const hasAll = dispatch.receipts.length >= dispatch.receiptCount;
  const receiptCount = hasAll ? receipts.length : dispatch.receiptCount;
  return { ...dispatch, receipts, receiptCount };
}

export function useDispatch(id) {
  const url = paths.dispatches(id);
  const query = useRecord({ type: 'dispatch', id, url, empty: NO_LISTS });
  const effects = useEffectsSince(query.dataUpdatedAt, 'receipt');
  const data = useMemo(
    () => query.data && withReceiptEffects(query.data, effects),
    [query.data, effects],
  );
  return { ...query, data };
}

/** A dispatch made offline has no number until the server gives it one. */
export const dispatchName = ({ number }) => number ?? 'New dispatch';

const inSentence = ({ number, destination }) =>
  number ?? `the dispatch to ${destination}`;

export const createDispatch = details => ({
  title: `New dispatch to ${details.destination}`,
  requests: [{ url: paths.dispatches(), data: details }],
  effects: [
    created('dispatch', {
      ...details,
      status: 'Open',
      receiptCount: 0,
      createdAt: new Date().toISOString(),
    }),
  ],
});

export const editDispatch = (dispatch, changes) => ({
  title: `Edit ${inSentence(dispatch)}`,
  requests: [
    { method: 'patch', url: paths.dispatches(dispatch.id), data: changes },
  ],
  effects: [changed('dispatch', dispatch, { set: changes })],
});

/** One write a receipt, so that each is accepted or reviewed by itself. */
export const packReceipts = (dispatch, receipts) =>
  receipts.map((receipt, index) => {
    const packed = { status: 'Packed', dispatchId: dispatch.id };
    return {
      title: `Pack ${receiptName(receipt)} into ${inSentence(dispatch)}`,
      requests: [
        {
          url: paths.dispatches(dispatch.id, 'receipts'),
          data: { receiptId: receipt.id },
        },
      ],
      effects: [
        statusEffect(receipt, { status: 'Packed', set: packed }),
        changed('dispatch', dispatch, {
          set: { receiptCount: dispatch.receiptCount + index + 1 },
          add: { receipts: [{ ...receipt, ...packed }] },
        }),
      ],
    };
  });

export const unpackReceipt = (dispatch, receipt) => ({
  title: `Take ${receiptName(receipt)} out of ${inSentence(dispatch)}`,
  requests: [
    {
      method: 'delete',
      url: paths.dispatches(dispatch.id, 'receipts', receipt.id),
    },
  ],
  effects: [
    statusEffect(receipt, {
      status: 'Located',
      location: receipt.location,
      set: { dispatchId: null },
    }),
    changed('dispatch', dispatch, {
      set: { receiptCount: dispatch.receiptCount - 1 },
      remove: { receipts: [receipt.id] },
    }),
  ],
});

const step = (dispatch, verb, data) => [
  {
    url: paths.dispatches(dispatch.id, verb),
    data: { ...data, fromStatus: dispatch.status },
  },
];

export const closeDispatch = dispatch => ({
  title: `Close ${inSentence(dispatch)}`,
  requests: step(dispatch, 'close'),
  effects: [changed('dispatch', dispatch, { set: { status: 'Closed' } })],
});

export const reopenDispatch = (dispatch, note) => ({
  title: `Reopen ${inSentence(dispatch)}`,
  requests: step(dispatch, 'reopen', { note }),
  effects: [
    changed('dispatch', dispatch, {
      set: { status: 'Open' },
      add: {
        movements: [
          waitingMovement(dispatch, 'Open', { type: 'StatusChanged', note }),
        ],
      },
    }),
  ],
});

export function sendDispatch(dispatch) {
  const now = new Date().toISOString();
  return {
    title: `Dispatch ${dispatch.number ?? `to ${dispatch.destination}`}`,
    requests: step(dispatch, 'dispatch'),
    effects: [
      changed('dispatch', dispatch, {
        set: { status: 'Dispatched', dispatchedAt: now },
      }),
      ...dispatch.receipts.map(receipt =>
        statusEffect(receipt, { status: 'Shipped', set: { shippedAt: now } }),
      ),
    ],
  };
}
