import { listFiles, removeFile } from '../device/files';
import { newId } from '../device/ids';

const FOLDER = 'pending';
const GRACE_MS = 24 * 60 * 60 * 1000;

/** A name for a picture that a draft or a queued action will own. */
export const newPendingFile = extension => `${FOLDER}/${newId()}.${extension}`;

/** Removes the pictures that none of `owners` names, as a kill can leave them. */
export async function sweepPendingFiles(owners) {
  const named = JSON.stringify(owners);
  const orphans = (await listFiles(FOLDER)).filter(
    ({ name, modifiedAt }) =>
      modifiedAt < Date.now() - GRACE_MS && !named.includes(name),
  );
  await Promise.all(orphans.map(({ name }) => removeFile(name)));
}
