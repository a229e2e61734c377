import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { fileUri } from '../../src/device/files';
import { findPicture, keepDownloaded } from '../../src/store/pictures';
import { useSession } from '../../src/store/session';

const MEGABYTE = 1024 * 1024;

test('past 100 MB, the oldest pictures make room', async () => {
  useSession.setState({ user: { id: 'sample' } });
  const ids = ['oldest', 'older', 'recent', 'newest'];
  for (const [age, id] of ids.entries()) {
    const name = await keepDownloaded(id, 'file', () => new ArrayBuffer(8));
    const path = fileURLToPath(await fileUri(name));
    fs.truncateSync(path, 40 * MEGABYTE);
    fs.utimesSync(path, age, age);
  }

  const found = await Promise.all(ids.map(id => findPicture({ id }, 'file')));
  expect(found.map(Boolean)).toEqual([false, true, true, true]);
});
