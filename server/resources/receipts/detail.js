import { attachmentsOf } from '../attachments/queries.js';
import { currentInstruction } from '../instructions/view.js';
import { historyOf } from '../movements/view.js';
import { trackingsOfReceipt } from '../trackings/queries.js';
import { findReceipt, presentReceipt } from './view.js';

export async function getReceipt(db, user, { id }) {
  const receipt = await findReceipt(db, user, id);
  const attachments = await attachmentsOf(db, user, 'receipt', [id]);
  return {
    ...presentReceipt(user, receipt),
    trackings: await trackingsOfReceipt(db, user, id),
    movements: await historyOf(db, user, 'receiptId', id),
    attachments: attachments.get(id) ?? [],
    instruction: await currentInstruction(db, user, id),
  };
}
