import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startListening } from '../../server/test/support/command.js';

/** Lends `work` the address of a new `demo`, which is gone afterwards. */
export async function withSampleWarehouse(work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'cargo-tracker-tour-'));
  const endings = [];
  try {
    const { url } = await startListening(
      { after: end => endings.push(end) },
      ['demo', '--data', path.join(folder, 'data')],
      { env: { RATE_LIMIT: '0' } },
    );
    return await work(url);
  } finally {
    await Promise.all(endings.map(end => end()));
    await rm(folder, { recursive: true });
  }
}
