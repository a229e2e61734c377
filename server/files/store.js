import { randomUUID } from 'node:crypto';
import disk from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { diskFull } from '../http/refusals/pictures.js';

/** Longer than any request, so a sweep never meets another process's upload. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const KEY = /^[0-9a-f-]{36}$/;

function explain(error) {
  throw ['ENOSPC', 'EDQUOT'].includes(error.code) ? diskFull() : error;
}

const makeFolder = path =>
  disk.mkdir(path, { recursive: true, mode: 0o700 }).catch(explain);

export async function flushFolder(path) {
  // Windows cannot flush a folder, and journals its entries by itself.
  if (process.platform !== 'win32') {
    const folder = await disk.open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
}

/**
 * Pictures on disk, each with its thumbnail, under a random key.
 *
 * Files are flushed before their record is written and removed after it is
 * deleted, so no record points at a missing or partial file. Meanwhile the key
 * has a marker in `unsettled/`. Only marked keys are ever removed: a server
 * started on the wrong database cannot erase a warehouse's pictures.
 */
export function openFileStore(root, isRecorded) {
  const markers = join(root, 'unsettled');

  const pathOf = (key, part = 'file') =>
    join(root, key.slice(0, 2), `${key}${part === 'file' ? '' : '.small'}.jpg`);

  async function unsettle(key) {
    await makeFolder(markers);
    await disk.writeFile(join(markers, key), '').catch(explain);
  }

  /** Keeps a key's files if a record points at them, and removes them if not. */
  async function settle(key) {
    if (!(await isRecorded(key))) {
      await disk.rm(pathOf(key), { force: true });
      await disk.rm(pathOf(key, 'thumbnail'), { force: true });
    }
    await disk.rm(join(markers, key), { force: true });
  }

  /** Writes a picture durably and gives its key, to be settled once recorded. */
  async function write({ file, thumbnail }) {
    const key = randomUUID();
    const folder = dirname(pathOf(key));
    const durably = { flag: 'wx', mode: 0o600, flush: true };
    try {
      await unsettle(key);
      await makeFolder(folder);
      await disk.writeFile(pathOf(key), file, durably);
      await disk.writeFile(pathOf(key, 'thumbnail'), thumbnail, durably);
      await flushFolder(folder);
      await flushFolder(root);
      return key;
    } catch (error) {
      await settle(key);
      return explain(error);
    }
  }

  /** Settles the keys that a killed server left behind. */
  async function sweep(now = Date.now()) {
    await makeFolder(markers);
    for (const key of await disk.readdir(markers)) {
      // A marker that is gone was settled since the listing.
      const marker = await disk.stat(join(markers, key)).catch(() => null);
      if (KEY.test(key) && now - marker?.mtimeMs > ABANDONED_AFTER_MS) {
        await settle(key);
      }
    }
  }

  return { pathOf, write, unsettle, settle, sweep };
}
