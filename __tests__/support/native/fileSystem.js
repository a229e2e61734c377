// @dr.pogodin/react-native-fs, on a real folder.
import fs from 'node:fs';
import path from 'node:path';
import { folder, onAndroid, state } from './state';

// The library strips the scheme but does not decode percent escapes.
const plain = name => name.replace(/^file:\/\//, '');

function needSpace(file) {
  if (state.diskFull) {
    throw new Error(
      onAndroid()
        ? 'write failed: ENOSPC (No space left on device)'
        : `ENOENT: no such file or directory, open '${file}'`,
    );
  }
}

function needVacancy(file) {
  if (!onAndroid() && fs.existsSync(plain(file))) {
    throw new Error('An item with the same name already exists.');
  }
}

function describeEntry(entry) {
  const stats = fs.statSync(entry);
  return {
    name: path.basename(entry),
    path: entry,
    size: stats.size,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

export const fileSystem = {
  __esModule: true,
  get DocumentDirectoryPath() {
    return folder('Documents');
  },
  get CachesDirectoryPath() {
    return folder('Caches');
  },
  getFSInfo: async () => ({
    totalSpace: 64e9,
    // Android counts the blocks that it reserves for itself as free.
    freeSpace: state.diskFull ? Number(onAndroid()) * 128e6 : 8e9,
  }),
  exists: async file => fs.existsSync(plain(file)),
  mkdir: async name => void fs.mkdirSync(plain(name), { recursive: true }),
  unlink: async file => fs.rmSync(plain(file), { recursive: true }),
  readFile: async (file, encoding = 'utf8') =>
    fs.readFileSync(plain(file), encoding),
  readDir: async name =>
    fs
      .readdirSync(plain(name))
      .map(entry => describeEntry(path.join(plain(name), entry))),
  async writeFile(file, content, encoding = 'utf8') {
    const bytes = Buffer.from(content, encoding);
    // A write that runs out of space has already replaced the file with its first part.
    fs.writeFileSync(
      plain(file),
      state.diskFull ? bytes.subarray(0, bytes.length >> 1) : bytes,
    );
    needSpace(file);
  },
  async copyFile(from, to) {
    needSpace(to);
    needVacancy(to);
    fs.copyFileSync(plain(from), plain(to));
  },
  async moveFile(from, to) {
    needVacancy(to);
    fs.renameSync(plain(from), plain(to));
  },
};
