import { createReadStream } from 'node:fs';
import { readFile, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { now } from '../clock.js';
import { isSample, withScratch } from '../data-folder.js';
import { sqliteFileIn } from '../db/open.js';
import { flushFolder } from '../files/store.js';
import { writeArchive } from './archive.js';
import { nameInArchive, pictureKeysIn, picturePathsIn } from './pictures.js';

const PAGES_PER_STEP = 2000;

const nullIfGone = error =>
  error.code === 'ENOENT' ? null : Promise.reject(error);

// Answers `copy(keys)`, which adds the pictures that it has not tried before,
// and tells whether all of those were there.
function pictureCopier(dataDir, add, gone) {
  const pathsOf = picturePathsIn(dataDir);
  const tried = new Set();
  return async (keys, onProgress) => {
    const goneBefore = gone.size;
    for (const key of keys.filter(untried => !tried.has(untried))) {
      tried.add(key);
      for (const file of pathsOf(key)) {
        const bytes = await readFile(file).catch(nullIfGone);
        if (bytes) {
          await add(nameInArchive(dataDir, file), bytes.length, [bytes]);
        } else {
          gone.add(key);
        }
      }
      onProgress?.(tried.size, keys.length);
    }
    return gone.size === goneBefore;
  };
}

// Leaves the database in a read transaction whose every picture is in the
// archive, without holding up the server. A picture's files outlive its record,
// so one that is gone was either just deleted, and the next try does not list
// it, or is lost for good.
async function pinMoment(database, copy) {
  for (;;) {
    database.exec('begin');
    const keys = pictureKeysIn(database);
    if (await copy(keys)) {
      return keys;
    }
    database.exec('rollback');
  }
}

async function addDatabase(database, add, snapshot, report) {
  await database.backup(snapshot, {
    progress({ totalPages, remainingPages }) {
      report('Copying records', totalPages - remainingPages, totalPages);
      return PAGES_PER_STEP;
    },
  });
  database.exec('rollback');
  report('Copying records', 1, 1);

  const { size } = await stat(snapshot);
  const source = createReadStream(snapshot);
  async function* counted() {
    for await (const chunk of source) {
      report('Packing records', source.bytesRead, size);
      yield chunk;
    }
  }
  await add(path.basename(snapshot), size, counted());
}

// Writes the warehouse as it stood at one moment near the end. Answers how
// many pictures it had, and the keys of those that the disk has lost.
export async function createBackup(dataDir, file, report) {
  const database = new Database(sqliteFileIn(dataDir), { fileMustExist: true });
  const manifest = { createdAt: now(), sample: isSample(dataDir) };

  async function fill(add, scratch) {
    const gone = new Set();
    const copy = pictureCopier(dataDir, add, gone);
    await copy(pictureKeysIn(database), (done, total) =>
      report('Packing pictures', done, total),
    );
    const keys = await pinMoment(database, copy);
    await addDatabase(database, add, sqliteFileIn(scratch), report);
    return { pictures: keys.length, lost: keys.filter(key => gone.has(key)) };
  }

  return withScratch(path.dirname(file), async scratch => {
    const unfinished = path.join(scratch, 'unfinished');
    const result = await writeArchive(unfinished, manifest, add =>
      fill(add, scratch),
    );
    await rename(unfinished, file);
    await flushFolder(path.dirname(file));
    return result;
  }).finally(() => database.close());
}
