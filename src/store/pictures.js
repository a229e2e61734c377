import {
  fileExists,
  listFiles,
  moveFile,
  removeFile,
  writeBytes,
} from '../device/files';
import { cacheFile } from './cacheFolder';
import { currentUser } from './session';

// The attachments that were taken or opened on this phone, so that they open
// offline. `size` is 'file' or 'thumbnail', as in the API's paths.

const FOLDER = 'pictures';
const MOST_FILES = 600;
const MOST_BYTES = 100 * 1024 * 1024;

const nameOf = (id, size) => cacheFile(`${FOLDER}/${id}-${size}.jpg`);

async function removeOldest(folder, spared) {
  const files = await listFiles(folder);
  let bytes = 0;
  const surplus = files
    .sort((a, b) => b.modifiedAt - a.modifiedAt)
    .filter(({ name, size }, index) => {
      bytes += size;
      return name !== spared && (index >= MOST_FILES || bytes > MOST_BYTES);
    });
  await Promise.all(surplus.map(({ name }) => removeFile(name)));
}

/**
 * Has `put(name)` fill a file of the user's cache, and gives its name. A file
 * that lands after they have signed out is removed again.
 */
export async function fillCacheFile(name, put) {
  const { id } = currentUser();
  await put(name);
  if (currentUser()?.id !== id) {
    await removeFile(name);
  }
  return name;
}

async function keep(id, size, put) {
  const folder = cacheFile(FOLDER);
  const name = await fillCacheFile(nameOf(id, size), put);
  await removeOldest(folder, name);
  return name;
}

export const keepUploaded = (id, file) =>
  keep(id, 'file', name => moveFile(file, name));

export const keepDownloaded = (id, size, download) =>
  keep(id, size, async name => writeBytes(name, await download()));

/** The name of a copy on this phone that is good for `size`, or null. */
export async function findPicture({ id, file }, size) {
  // In this order, since an upload's file moves into the cache when accepted.
  for (const name of new Set([file, nameOf(id, 'file'), nameOf(id, size)])) {
    if (name && (await fileExists(name))) {
      return name;
    }
  }
  return null;
}

export const forgetPicture = id =>
  Promise.all(['file', 'thumbnail'].map(size => removeFile(nameOf(id, size))));
