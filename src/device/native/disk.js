import { exists, getFSInfo, unlink } from '@dr.pogodin/react-native-fs';

// Room for the largest picture that the app makes, and its working copies.
const SPARE_BYTES = 20 * 1024 * 1024;

/** The file library drops `file://` but leaves percent escapes in. */
export const pathOfUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = path => `file://${encodeURI(path)}`;

/** Asked apart from the write, because iOS reports a full disk as a missing file. */
export async function diskIsFull() {
  const { freeSpace } = await getFSInfo();
  return freeSpace < SPARE_BYTES;
}

/** Removes a file, or a folder with all that it holds. */
export async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
