import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import storage from '../../device/storage';
import { onAccepted } from '../../store/queue/hooks';
import { useQueue } from '../../store/queue/state';
import { currentUser } from '../../store/session';
import { KEEP_MS, onFetched, queryClient } from './index';

// The server's answers are saved together with the accepted work that they may
// not show yet, so that a start with no network undoes nothing on screen.

const ACCEPTED_KEY = 'cache/accepted';
/** In characters. Android cannot read back over 2 MB, and the queue needs room. */
const ROOM = { queries: 600_000, accepted: 200_000 };
const MOST_PAGES = 4;
const SAVE_AFTER_MS = 1000;

/** The `values` that fit into `room` as JSON, favouring the first. */
const fitting = (values, room) =>
  values.filter(value => {
    const size = JSON.stringify(value).length;
    const fits = size <= room;
    room -= fits ? size : 0;
    return fits;
  });

function lastGoodState({ state, ...query }) {
  const { data } = state;
  const paged = data.pages && {
    pages: data.pages.slice(0, MOST_PAGES),
    pageParams: data.pageParams.slice(0, MOST_PAGES),
  };
  return {
    ...query,
    state: {
      ...state,
      data: paged ?? data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

const rank = ({ meta, state }) =>
  meta?.essential ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** Keeps the essential queries and the most recent ones that fit. */
function serialize({ clientState, ...envelope }) {
  const queries = fitting(
    clientState.queries.map(lastGoodState).sort((a, b) => rank(b) - rank(a)),
    ROOM.queries,
  );
  return JSON.stringify({ ...envelope, clientState: { queries } });
}

const persister = createAsyncStoragePersister({
  storage,
  key: 'cache',
  serialize,
  // The library's own throttle cannot be hurried when the app is about to stop.
  throttleTime: 0,
});

const persistence = () => ({
  queryClient,
  persister,
  // Another user's cache is never restored, even if erasing it failed.
  buster: currentUser()?.id,
  maxAge: KEEP_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_MS } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.passing,
  },
});

function saveAccepted() {
  const newestFirst = useQueue
    .getState()
    .accepted.map(({ answer: _, ...action }) => action)
    .reverse();
  const kept = fitting(newestFirst, ROOM.accepted).reverse();
  return storage.setItem(ACCEPTED_KEY, JSON.stringify(kept));
}

async function restoreAccepted() {
  const accepted = JSON.parse(await storage.getItem(ACCEPTED_KEY));
  useQueue.setState({ accepted: accepted ?? [] });
}

// A cache that cannot be written or read is only a loss of convenience.
const saveCache = () =>
  Promise.allSettled([saveAccepted(), persistQueryClientSave(persistence())]);

export const restoreCache = () =>
  Promise.allSettled([
    restoreAccepted(),
    persistQueryClientRestore(persistence()),
  ]);

/** Saves a moment after a change, and at once when the app leaves the front. */
export function keepCacheOnDisk() {
  let timer = null;
  function save() {
    clearTimeout(timer);
    timer = null;
    saveCache();
  }
  function saveSoon() {
    timer ??= setTimeout(save, SAVE_AFTER_MS);
  }

  const leaving = AppState.addEventListener(
    'change',
    state => state !== 'active' && timer && save(),
  );
  const stops = [
    () => clearTimeout(timer),
    () => leaving.remove(),
    onFetched(saveSoon),
    onAccepted(saveSoon),
  ];
  return () => stops.forEach(stop => stop());
}

export function eraseCache() {
  queryClient.clear();
  useQueue.setState({ accepted: [] });
  return saveCache();
}
