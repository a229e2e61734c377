import { happenedAt } from '../../clock.js';
import { insertRecord, nextNumber } from '../../db/records.js';
import { statusChanged } from '../../http/refusals/receipts.js';
import {
  dispatchEmpty,
  dispatchNotOpen,
  dispatchStepNotAllowed,
} from '../../http/refusals/shipping.js';
import { recordMovement } from '../movements/record.js';
import { changeStatus } from '../receipts/change-status.js';
import { lockRows } from '../../db/locks.js';
import { findDispatch, lockDispatch, receiptsIn } from './view.js';

async function updateDispatch(trx, dispatch, changes) {
  await trx
    .updateTable('dispatches')
    .set({ status: dispatch.status, ...changes })
    .where('id', '=', dispatch.id)
    .execute();
  return findDispatch(trx, dispatch.id);
}

export async function createDispatch(trx, user, details) {
  const { id } = await insertRecord(trx, 'dispatches', {
    ...details,
    number: await nextNumber(trx, 'DSP'),
    status: 'Open',
    createdAt: happenedAt(user),
  });
  return findDispatch(trx, id);
}

export async function editDispatch(trx, user, { id, ...changes }) {
  const dispatch = await lockDispatch(trx, id);
  if (dispatch.status === 'Dispatched') {
    throw dispatchNotOpen(dispatch);
  }
  return updateDispatch(trx, dispatch, changes);
}

async function lockForStep(trx, { id, fromStatus }, neededStatus) {
  const dispatch = await lockDispatch(trx, id);
  if (fromStatus && fromStatus !== dispatch.status) {
    throw statusChanged(dispatch);
  }
  if (dispatch.status !== neededStatus) {
    throw dispatchStepNotAllowed(dispatch);
  }
  return dispatch;
}

export async function closeDispatch(trx, user, input) {
  const dispatch = await lockForStep(trx, input, 'Open');
  return updateDispatch(trx, dispatch, { status: 'Closed' });
}

export async function reopenDispatch(trx, user, input) {
  const dispatch = await lockForStep(trx, input, 'Closed');
  await recordMovement(trx, user, {
    type: 'StatusChanged',
    dispatchId: dispatch.id,
    fromStatus: 'Closed',
    toStatus: 'Open',
    note: input.note,
  });
  return updateDispatch(trx, dispatch, { status: 'Open' });
}

export async function sendDispatch(trx, user, input) {
  const dispatch = await lockForStep(trx, input, 'Closed');
  // A correction takes a receipt out without locking its dispatch, so the
  // contents are read only once they are locked too.
  await lockRows(
    trx,
    'receipts',
    trx.selectFrom('receipts').select('id').where('dispatchId', '=', input.id),
  );
  const receipts = await receiptsIn(trx, dispatch);
  if (!receipts.length) {
    throw dispatchEmpty(dispatch);
  }
  for (const receipt of receipts) {
    await changeStatus(trx, user, receipt, { status: 'Shipped' });
  }
  return updateDispatch(trx, dispatch, {
    status: 'Dispatched',
    dispatchedAt: happenedAt(user),
  });
}
