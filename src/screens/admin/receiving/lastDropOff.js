import { copyFile, removeFile } from '../../../device/files';
import { readDraft, writeDraft } from '../../../store/drafts';
import { newPendingFile } from '../../../store/pendingFiles';

// Each hand-over owns its signature's file and deletes it once sent, so the
// last drop-off keeps a copy of its own.

const DRAFT = 'last-drop-off';
const DRIVER_GONE_MS = 30 * 60_000;

export async function withOwnSignature({ signer, signature }) {
  const copy = newPendingFile('png');
  await copyFile(signature, copy);
  return { signer, signature: copy };
}

export async function keepDropOff(values) {
  const earlier = readDraft(DRAFT);
  await writeDraft(DRAFT, {
    ...(await withOwnSignature(values)),
    at: Date.now(),
  });
  if (earlier) {
    await removeFile(earlier.signature);
  }
}

export function lastDropOff() {
  const dropOff = readDraft(DRAFT);
  return Date.now() - dropOff?.at < DRIVER_GONE_MS ? dropOff : null;
}
