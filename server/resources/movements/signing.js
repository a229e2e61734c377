import {
  signatureNeeded,
  signatureUsed,
  signerNeeded,
} from '../../http/refusals/receipts.js';
import { hasSignature } from '../attachments/signatures.js';
import { isRecorded } from './record.js';

// Refuses a hand-over unless it has a signer, and a signature uploaded for a
// movement that has not happened yet.
export async function requireSignature(trx, user, { movementId, signer }) {
  if (!movementId || !(await hasSignature(trx, user, movementId))) {
    throw signatureNeeded();
  }
  if (!signer) {
    throw signerNeeded();
  }
  if (await isRecorded(trx, movementId)) {
    throw signatureUsed();
  }
}
