import { cacheUploaded } from './api/attachments';
import { eraseCache, keepCacheOnDisk, restoreCache } from './api/cache/disk';
import { keepQueriesFresh } from './api/cache/freshness';
import { watchConnection } from './api/http/health';
import { keepLists } from './api/keptLists';
import { forgetShared } from './device/share';
import { eraseCacheFolder } from './store/cacheFolder';
import { allDrafts, loadDrafts } from './store/drafts';
import { keepLookupIndex } from './store/lookup/follow';
import { sweepPendingFiles } from './store/pendingFiles';
import { loadAliases } from './store/queue/aliases';
import { onAccepted } from './store/queue/hooks';
import { runQueue } from './store/queue/runner';
import { loadQueue, queuedActions } from './store/queue/state';
import { loadSession, onUserChange, whileSignedIn } from './store/session';
import { settleTrays } from './store/trays';

/** Reads what the phone has stored. It needs no network. */
export async function loadStored() {
  await Promise.all([loadSession(), loadQueue(), loadAliases(), loadDrafts()]);
  await restoreCache();
  // Housekeeping that fails is tried again at the next start.
  await settleTrays().catch(() => {});
  sweepPendingFiles([queuedActions(), allDrafts()]).catch(() => {});
}

const eraseCaches = () =>
  Promise.allSettled([eraseCache(), eraseCacheFolder(), forgetShared()]);

/** Starts the work that goes on behind every screen; the result stops it. */
export function runInBackground() {
  const stops = [
    watchConnection(),
    whileSignedIn(keepCacheOnDisk),
    onUserChange(user => user || eraseCaches()),
    keepQueriesFresh(),
    onAccepted(cacheUploaded),
    whileSignedIn(keepLists),
    whileSignedIn(user => user.role === 'admin' && keepLookupIndex()),
    runQueue(),
  ];
  return () => stops.forEach(stop => stop());
}
