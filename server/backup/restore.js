import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import Database from 'better-sqlite3';
import {
  buildWarehouseIn,
  hasDatabase,
  holdsWarehouse,
  markAsSample,
  setAside,
} from '../data-folder.js';
import { openDatabase, sqliteFileIn } from '../db/open.js';
import { noteRestore } from '../db/restores.js';
import { flushFolder } from '../files/store.js';
import { OperatorError } from '../operator-error.js';
import { FORMAT, NotABackup, readArchive } from './archive.js';
import { pictureKeysIn, picturePathsIn } from './pictures.js';

// Nothing else is ever written, whatever an archive names.
const PICTURE = /^files\/[0-9a-f]{2}\/([0-9a-f-]{36})(\.small)?\.jpg$/;
const DATABASE = sqliteFileIn('');

// In WAL mode every open connection keeps a shared lock, which the system
// drops if its process dies.
function isInUse(dataDir) {
  const database = new Database(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    database.pragma('locking_mode = exclusive');
    database.exec('begin exclusive; rollback');
    return false;
  } catch (error) {
    // A database that is too damaged to lock is the one to replace.
    return error.code.startsWith('SQLITE_BUSY');
  } finally {
    database.close();
  }
}

function refuseOccupied(dataDir, force) {
  if (hasDatabase(dataDir) && isInUse(dataDir)) {
    throw new OperatorError(
      `The warehouse in ${dataDir} is in use. Stop its server first.`,
    );
  }
  if (holdsWarehouse(dataDir) && !force) {
    throw new OperatorError(
      `${dataDir} already holds a warehouse. Choose another folder with --data, or add --force to replace it.`,
    );
  }
}

// Answers the keys of the pictures that it wrote.
async function unpack(entries, folder) {
  const keys = new Set();
  const folders = new Set();
  for await (const entry of entries) {
    const { name, type } = entry.header;
    if (type !== 'file' || !(name === DATABASE || PICTURE.test(name))) {
      throw new Error('it holds a file that is no part of a warehouse');
    }
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await pipeline(
      entry,
      createWriteStream(file, { mode: 0o600, flush: true }),
    );
    if (name !== DATABASE) {
      keys.add(PICTURE.exec(name)[1]);
      folders.add(path.dirname(file)).add(path.dirname(path.dirname(file)));
    }
  }
  for (const written of folders) {
    await flushFolder(written);
  }
  return keys;
}

async function makeReady(folder, unpacked) {
  if (!hasDatabase(folder)) {
    throw new Error('it holds no records');
  }
  const database = new Database(sqliteFileIn(folder));
  let keys;
  try {
    if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') {
      throw new Error("its records fail the database's own check");
    }
    keys = pictureKeysIn(database);
  } finally {
    database.close();
  }
  // Refuses the records of a newer release, and upgrades an older one's.
  const db = await openDatabase({ dataDir: folder });
  await noteRestore(db).finally(() => db.destroy());

  const pathsOf = picturePathsIn(folder);
  keys.forEach(key => unpacked.delete(key));
  // These were deleted while the backup was being made.
  for (const file of [...unpacked].flatMap(pathsOf)) {
    await rm(file, { force: true });
  }
  return {
    pictures: keys.length,
    lost: keys.filter(key => !pathsOf(key).every(existsSync)),
  };
}

function explained(file, error) {
  if (error instanceof OperatorError || error.syscall) {
    return error;
  }
  const problem =
    error instanceof NotABackup
      ? 'is not a Cargo Tracker backup, or is damaged'
      : `is damaged (${error.message})`;
  return new OperatorError(`${file} ${problem}. Nothing was changed.`);
}

// The data folder changes only after the whole backup has been unpacked and
// checked. A warehouse that `force` replaces is moved to `replacedIn`.
export async function restoreBackup(file, dataDir, { force, report }) {
  refuseOccupied(dataDir, force);

  async function restore(manifest, entries) {
    if (manifest.format > FORMAT) {
      throw new OperatorError(
        `${file} was made by a newer Cargo Tracker. Upgrade the server to restore it.`,
      );
    }
    return buildWarehouseIn(dataDir, async folder => {
      const unpacked = await unpack(entries, folder);
      report('Checking records', 0, 1);
      const contents = await makeReady(folder, unpacked);
      report('Checking records', 1, 1);
      if (manifest.sample) {
        await markAsSample(folder);
      }
      refuseOccupied(dataDir, force);
      const replacedIn = holdsWarehouse(dataDir) && (await setAside(dataDir));
      return { ...contents, createdAt: manifest.createdAt, replacedIn };
    });
  }

  return readArchive(file, restore, (done, total) =>
    report('Unpacking', done, total),
  ).catch(error => {
    throw explained(file, error);
  });
}
