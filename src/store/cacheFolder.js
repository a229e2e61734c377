import { removeFolder } from '../device/files';
import { currentUser } from './session';

const FOLDER = 'cache';

/** The name of a file that belongs to this user and is erased at sign-out. */
export const cacheFile = name => `${FOLDER}/${currentUser().id}/${name}`;

export const eraseCacheFolder = () => removeFolder(FOLDER);
