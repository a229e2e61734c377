import { moveFile } from '../device/files';
import { cacheFile } from './cacheFolder';

/** An uploaded page stays on the phone, so that it opens offline. */
export const keepPicture = (attachmentId, name) =>
  moveFile(name, cacheFile(`pictures/${attachmentId}.jpg`));
