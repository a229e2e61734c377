import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

// A backup is a .tar.gz of a manifest and then the data folder's files, under
// their own names. The gzip checksum at its end covers every byte.

const MANIFEST = 'cargo-tracker-backup.json';
const MAX_MANIFEST_BYTES = 4096;
export const FORMAT = 1;

export class NotABackup extends Error {}

// `fill(add)` calls `await add(name, size, chunks)` for each file in turn.
export async function writeArchive(file, manifest, fill) {
  const pack = tar.pack();
  const add = (name, size, chunks) =>
    pipeline(chunks, pack.entry({ name, size, mode: 0o600 }));

  async function packAll() {
    const text = Buffer.from(JSON.stringify({ format: FORMAT, ...manifest }));
    await add(MANIFEST, text.length, [text]);
    const result = await fill(add);
    pack.finalize();
    return result;
  }

  const written = pipeline(
    pack,
    // Most of it is JPEG, on which a higher level only costs time.
    createGzip({ level: 1 }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  const packed = packAll().catch(error => pack.destroy(error));
  await written;
  return packed;
}

async function manifestIn(entries) {
  try {
    const { value: entry } = await entries.next();
    if (
      entry?.header.name === MANIFEST &&
      entry.header.size < MAX_MANIFEST_BYTES
    ) {
      return await json(entry);
    }
  } catch (error) {
    if (error.syscall) {
      throw error;
    }
  }
  throw new NotABackup();
}

// Calls `use(manifest, entries)`. An entry is a stream with a tar `header`,
// and the entries end only once the checksum has held.
export async function readArchive(file, use, onProgress) {
  const { size } = await stat(file);
  const source = createReadStream(file);
  const extract = tar.extract();
  const entries = extract[Symbol.asyncIterator]();
  // A failure also reaches `use`, through the entries.
  const read = pipeline(source, createGunzip(), extract).catch(() => {});
  source.on('data', () => onProgress?.(source.bytesRead, size));
  try {
    return await use(await manifestIn(entries), entries);
  } finally {
    extract.destroy();
    await read;
  }
}
