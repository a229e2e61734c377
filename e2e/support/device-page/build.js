import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../../..');

/** Builds this page as the app is built, and gives its folder. */
export async function buildDevicePage() {
  const outDir = path.join(ROOT, 'dist/device-page');
  await promisify(execFile)(
    'npm',
    ['run', 'preview', '--', import.meta.dirname, '--outDir', outDir],
    { cwd: ROOT },
  );
  return outDir;
}
