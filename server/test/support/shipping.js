import { plantReceipt } from './builders.js';
import { ok } from './caller.js';

export const INSTRUCTION = {
  mode: 'air',
  consignee: 'Sample Consignee',
  city: 'Bogotá',
  country: 'CO',
};

export const PALLET = { packingForm: 'pallet', destination: 'Bogotá' };

export const plantLocated = (db, columns) =>
  plantReceipt(db, { status: 'Located', location: 'B-12', ...columns });

export const pack = (admin, dispatch, receipt) =>
  admin.post(`/dispatches/${dispatch.id}/receipts`, { receiptId: receipt.id });

export const step = (admin, dispatch, verb, body = {}) =>
  admin.post(`/dispatches/${dispatch.id}/${verb}`, body);

// Opens a dispatch, packs the receipts, and takes the steps, such as 'close'.
export async function dispatchOf(admin, receipts, ...verbs) {
  let dispatch = await ok(admin.post('/dispatches', PALLET));
  for (const receipt of receipts) {
    dispatch = await ok(pack(admin, dispatch, receipt));
  }
  for (const verb of verbs) {
    dispatch = await ok(step(admin, dispatch, verb));
  }
  return dispatch;
}

export const readReceipt = (caller, { id }) =>
  ok(caller.get(`/receipts/${id}`));
