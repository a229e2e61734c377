import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../..');

/** Builds the page in `source` into a new folder, so that test runs never share one. */
export async function buildPreview(source = 'web') {
  const outDir = await mkdtemp(path.join(tmpdir(), 'cargo-preview-'));
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      source,
      '--config',
      'web/vite.config.js',
      '--outDir',
      outDir,
    ],
    { cwd: ROOT },
  );
  return outDir;
}
