import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import storage from '../../device/storage';
import { currentUser } from '../../store/session';

/** Android cannot read back a stored value over 2 MB, and the queue needs room. */
const MOST_CHARACTERS = 600_000;
const MOST_PAGES = 4;
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The client knows when the server is away, and fails such calls at once.
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS },
  },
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
  let room = MOST_CHARACTERS;
  const queries = clientState.queries
    .map(lastGoodState)
    .sort((a, b) => rank(b) - rank(a))
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...envelope, clientState: { queries } });
}

const persister = createAsyncStoragePersister({
  storage,
  key: 'cache',
  serialize,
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

/** The library discards a cache that it cannot read, and the app starts empty. */
export const restoreCache = () =>
  persistQueryClientRestore(persistence()).catch(() => {});

export const keepCacheOnDisk = () => persistQueryClientSubscribe(persistence());

export async function eraseCache() {
  queryClient.clear();
  // Through the persister, so that it replaces a save that is still waiting.
  await persister.persistClient({ clientState: { queries: [] } });
}
