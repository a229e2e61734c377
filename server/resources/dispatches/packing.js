import {
  MAX_DISPATCH_RECEIPTS,
  packingObstacle,
} from '../../../rules/shipping.js';
import {
  cannotPack,
  dispatchFull,
  dispatchNotOpen,
  notInDispatch,
} from '../../http/refusals/shipping.js';
import { changeStatus } from '../receipts/change-status.js';
import { getReceipt } from '../receipts/detail.js';
import { findReceipt } from '../receipts/view.js';
import { findDispatch, lockDispatch } from './view.js';

async function lockOpenDispatch(trx, id) {
  const dispatch = await lockDispatch(trx, id);
  if (dispatch.status !== 'Open') {
    throw dispatchNotOpen(dispatch);
  }
  return dispatch;
}

export async function packReceipt(trx, user, { id, receiptId }) {
  const dispatch = await lockOpenDispatch(trx, id);
  const receipt = await findReceipt(trx, user, receiptId);
  const obstacle = packingObstacle(receipt, dispatch);
  if (obstacle) {
    throw cannotPack(await getReceipt(trx, user, receipt), obstacle);
  }
  if (dispatch.receiptCount >= MAX_DISPATCH_RECEIPTS) {
    throw dispatchFull(dispatch);
  }
  await changeStatus(trx, user, receipt, { status: 'Packed', dispatchId: id });
  return findDispatch(trx, id);
}

export async function unpackReceipt(trx, user, { id, receiptId }) {
  const dispatch = await lockOpenDispatch(trx, id);
  const receipt = await findReceipt(trx, user, receiptId);
  if (receipt.dispatchId !== id) {
    throw notInDispatch(await getReceipt(trx, user, receipt), dispatch);
  }
  await changeStatus(trx, user, receipt, {
    status: 'Located',
    correction: true,
    note: `Taken out of ${dispatch.number}.`,
  });
  return findDispatch(trx, id);
}
