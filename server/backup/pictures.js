import path from 'node:path';
import { picturesIn } from '../data-folder.js';
import { openFileStore } from '../files/store.js';

export const pictureKeysIn = database =>
  database.prepare('select file_key from attachments').pluck().all();

// Answers `pathsOf(key)`: where a picture and its thumbnail are.
export function picturePathsIn(dataDir) {
  const { pathOf } = openFileStore(picturesIn(dataDir));
  return key => [pathOf(key), pathOf(key, 'thumbnail')];
}

export const nameInArchive = (dataDir, file) =>
  path.relative(dataDir, file).replaceAll(path.sep, '/');
