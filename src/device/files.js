import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { oneAtATime } from '../utils/oneAtATime';
import { FILE_MISSING, NOT_STORED } from './common/sentences';
import { pathOfUri, removePath, uriOfPath, writeFailure } from './native/disk';

// Callers hold relative names, because iOS moves this folder when the app is updated.
const pathOf = name => `${fs.DocumentDirectoryPath}/files/${name}`;
const stagingPath = () => `${fs.DocumentDirectoryPath}/files.part`;

/** A change takes several native calls, so calls take turns and none sees another half done. */
const inTurn = oneAtATime();

function store(name, prepareSource) {
  const path = pathOf(name);
  return inTurn(async () => {
    try {
      await fs.mkdir(pathOf(''), { NSURLIsExcludedFromBackupKey: true });
      await fs.mkdir(path.slice(0, path.lastIndexOf('/')));
      await replace(await prepareSource(), path);
    } catch (cause) {
      const failure = await writeFailure(cause, NOT_STORED);
      await removePath(stagingPath());
      throw failure;
    }
  });
}

async function replace(from, to) {
  // Android renames over an existing file in one step; iOS refuses to.
  if (Platform.OS === 'ios' && (await fs.exists(from))) {
    await removePath(to);
  }
  await fs.moveFile(from, to);
}

/** Writes beside the store and then renames, so a kill never leaves half a file. */
const write = (name, content, encoding) =>
  store(name, async () => {
    await fs.writeFile(stagingPath(), content, encoding);
    return stagingPath();
  });

export const writeText = (name, text) => write(name, text, 'utf8');
export const writeBase64 = (name, base64) => write(name, base64, 'base64');
export const writeBytes = (name, arrayBuffer) =>
  writeBase64(name, fromByteArray(new Uint8Array(arrayBuffer)));

export const keepFile = (name, uri) => store(name, () => pathOfUri(uri));
export const moveFile = (from, to) => store(to, () => pathOf(from));
export const copyFile = (from, to) =>
  store(to, async () => {
    await removePath(stagingPath());
    await fs.copyFile(pathOf(from), stagingPath());
    return stagingPath();
  });

export const removeFile = name => inTurn(() => removePath(pathOf(name)));
export const removeFolder = removeFile;

export const fileExists = name => inTurn(() => fs.exists(pathOf(name)));

export const readText = name =>
  inTurn(async () =>
    (await fs.exists(pathOf(name))) ? fs.readFile(pathOf(name), 'utf8') : null,
  );

async function filesUnder(folder) {
  const found = await Promise.all(
    (await fs.readDir(pathOf(folder))).map(entry => {
      const name = `${folder}/${entry.name}`;
      return entry.isDirectory()
        ? filesUnder(name)
        : { name, size: entry.size, modifiedAt: entry.mtime.getTime() };
    }),
  );
  return found.flat();
}

export const listFiles = folder =>
  inTurn(async () =>
    (await fs.exists(pathOf(folder))) ? filesUnder(folder) : [],
  );

export async function fileUri(name) {
  // Checked here, because an upload of a missing file fails exactly as being offline does.
  if (!(await fileExists(name))) {
    throw new Error(FILE_MISSING);
  }
  return uriOfPath(pathOf(name));
}

export async function filePart(name, type) {
  return { uri: await fileUri(name), name: name.split('/').pop(), type };
}
