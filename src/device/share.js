import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileUri } from './files';
import { pathOfUri, removePath, uriOfPath, writeFailure } from './native/disk';

const folder = () => `${CachesDirectoryPath}/shared`;

export const forgetShared = () => removePath(folder());

export async function shareFile({ name, as, type }) {
  const source = pathOfUri(await fileUri(name));
  // Android shares only from the cache. The copy stays until the next share,
  // because the receiving app may read it after the sheet has closed.
  const copy = `${folder()}/${as.replace(/[^\w.-]+/g, '-')}`;
  try {
    await forgetShared();
    await mkdir(folder());
    await copyFile(source, copy);
    await Share.open({ url: uriOfPath(copy), type, failOnCancel: false });
  } catch (cause) {
    throw await writeFailure(cause, 'The file could not be shared. Try again.');
  }
}
