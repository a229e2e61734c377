import { exists, getFSInfo, unlink } from '@dr.pogodin/react-native-fs';
import { STORAGE_FULL } from '../common/sentences';

// Room for the largest picture that the app makes, and its working copies.
const SPARE_BYTES = 20 * 1024 * 1024;

/** The file library drops `file://` but leaves percent escapes in. */
export const pathOfUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = path => `file://${encodeURI(path)}`;

export async function diskIsFull() {
  const { freeSpace } = await getFSInfo();
  return freeSpace < SPARE_BYTES;
}

/**
 * The error to show for a failed write. Android names a full disk but counts reserved
 * space as free; iOS counts rightly but reports a missing file.
 */
export async function writeFailure(cause, otherwise) {
  const full = cause.message.includes('ENOSPC') || (await diskIsFull());
  return new Error(full ? STORAGE_FULL : otherwise, { cause });
}

/** Removes a file, or a folder with all that it holds. */
export async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
