import { existsSync, rmSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { claimDataFolder, sqliteFileIn } from './db/open.js';
import { OperatorError } from './operator-error.js';

const SCRATCH = /^\.cargo-tracker-(\d+)$/;
const INTERRUPTIONS = ['SIGINT', 'SIGTERM'];

export const picturesIn = dataDir => path.join(dataDir, 'files');

const sampleMarkIn = dataDir => path.join(dataDir, 'SAMPLE.txt');

// The database comes last, so a folder that has it has the rest.
const partsOf = dataDir => [
  sampleMarkIn(dataDir),
  picturesIn(dataDir),
  ...['-shm', '-wal', ''].map(suffix => sqliteFileIn(dataDir) + suffix),
];

export const hasDatabase = dataDir => existsSync(sqliteFileIn(dataDir));

// A warehouse on PostgreSQL keeps only its pictures here.
export const holdsWarehouse = dataDir =>
  hasDatabase(dataDir) || existsSync(picturesIn(dataDir));

export const isSample = dataDir => existsSync(sampleMarkIn(dataDir));

export const markAsSample = dataDir =>
  writeFile(
    sampleMarkIn(dataDir),
    'This is the sample warehouse of `cargo-tracker demo`. Its passwords are public.\n',
  );

async function moveParts(parts, folder) {
  for (const part of parts.filter(existsSync)) {
    await rename(part, path.join(folder, path.basename(part)));
  }
}

// Moves a warehouse into a folder of its own, and answers that folder.
export async function setAside(dataDir) {
  const time = new Date().toISOString().replaceAll(':', '-');
  const folder = path.join(dataDir, `replaced-${time}`);
  await mkdir(folder, { mode: 0o700 });
  await moveParts(partsOf(dataDir).reverse(), folder);
  return folder;
}

function isRunning(pid) {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

async function clearAbandonedScratch(parent) {
  for (const name of await readdir(parent)) {
    if (SCRATCH.test(name) && !isRunning(Number(SCRATCH.exec(name)[1]))) {
      await rm(path.join(parent, name), { recursive: true, force: true });
    }
  }
}

// Lends `work` a folder inside `parent`, from which a finished result can be
// renamed into place. What a killed process leaves, the next one clears.
export async function withScratch(parent, work) {
  const scratch = path.join(parent, `.cargo-tracker-${process.pid}`);
  const clear = () => rmSync(scratch, { recursive: true, force: true });
  const interrupt = signal => {
    clear();
    process.kill(process.pid, signal);
  };
  await clearAbandonedScratch(parent);
  await mkdir(scratch, { mode: 0o700 });
  INTERRUPTIONS.forEach(signal => process.once(signal, interrupt));
  try {
    return await work(scratch);
  } finally {
    INTERRUPTIONS.forEach(signal => process.off(signal, interrupt));
    clear();
  }
}

// `fill(folder)` makes a warehouse, which reaches `dataDir` only once whole.
export async function buildWarehouseIn(dataDir, fill) {
  await claimDataFolder(dataDir);
  return withScratch(dataDir, async scratch => {
    const result = await fill(scratch);
    if (holdsWarehouse(dataDir)) {
      throw new OperatorError(
        `Another warehouse was started in ${dataDir} meanwhile, and is left as it is.`,
      );
    }
    await moveParts(partsOf(scratch), dataDir);
    return result;
  });
}
