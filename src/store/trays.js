import { STORAGE_FULL } from '../device/common/sentences';
import { fileUri, keepFile, removeFile } from '../device/files';
import { newId } from '../device/ids';
import { shrinkPicture } from '../device/pictures';
import { clearDraft, readDraft, useDraft, writeDraft } from './drafts';
import { newPendingFile } from './pendingFiles';
import { queuedActions } from './queue/state';

// A tray holds the pages that are being reviewed, on disk, so that they outlive
// the app. A record's tray is named by its id. A page keeps the camera's
// original for as long as it is in a tray, and is only ever compressed from it.

const draftOf = tray => `pages/${tray}`;

const filesOf = pages =>
  pages.flatMap(({ file, original }) => [file, original]).filter(Boolean);

async function compressed(uri, rotation) {
  const file = newPendingFile('jpg');
  await keepFile(file, (await shrinkPicture(uri, { rotation })).uri);
  return { id: newId(), file, rotation };
}

export async function pageFrom(photo) {
  const page = await compressed(photo.uri, 0);
  // Whatever its format: iOS reads a picture's orientation only under such a name.
  const original = newPendingFile('original.jpg');
  await keepFile(original, photo.uri);
  return { ...page, original };
}

export const turned = async page => ({
  ...page,
  ...(await compressed(
    await fileUri(page.original),
    (page.rotation + 90) % 360,
  )),
});

export const withoutOriginals = pages =>
  pages.map(({ original: _, ...page }) => page);

/** The tray's pages, or undefined when it is not in use. */
export const useTray = tray => useDraft(draftOf(tray));

export const readTray = tray => readDraft(draftOf(tray));

async function removeDropped(before = [], after) {
  const kept = filesOf(after);
  const dropped = filesOf(before).filter(name => !kept.includes(name));
  await Promise.all(dropped.map(removeFile));
}

export async function fillTray(tray, pages) {
  const before = readTray(tray);
  try {
    await writeDraft(draftOf(tray), pages);
  } catch (cause) {
    throw new Error(STORAGE_FULL, { cause });
  }
  await removeDropped(before, pages);
}

/** Removes the tray's files, but for those of the pages that were `handedOn`. */
export async function closeTray(tray, handedOn = []) {
  const before = readTray(tray);
  await clearDraft(draftOf(tray));
  await removeDropped(before, withoutOriginals(handedOn));
}

/** A kill in the middle of saving leaves pages both queued and in their tray. */
export async function settleTrays() {
  const queue = queuedActions();
  const isQueued = page => queue.some(({ id }) => id === page.id);
  for (const tray of new Set(queue.flatMap(action => action.records))) {
    const pages = readTray(tray) ?? [];
    if (pages.some(isQueued)) {
      await writeDraft(
        draftOf(tray),
        pages.filter(page => !isQueued(page)),
      );
    }
  }
}
