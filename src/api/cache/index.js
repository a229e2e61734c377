import { hashKey, QueryCache, QueryClient } from '@tanstack/react-query';

export const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

const askedAt = new WeakMap();

// An answer is as old as its question. Work that the server accepted while the
// answer was on its way may be missing from it, and must still be laid over it.
const queryCache = new QueryCache({
  onSuccess: (_, query) =>
    askedAt.has(query) && query.setState({ dataUpdatedAt: askedAt.get(query) }),
});

export const noteAsking = queryKey =>
  askedAt.set(queryCache.get(hashKey(queryKey)), Date.now());

export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    // The client knows when the server is away, and fails such calls at once.
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS },
  },
});

/** Calls `listener(type)` when data that is worth keeping arrives. */
export const onFetched = listener =>
  queryCache.subscribe(({ action, query }) => {
    if (action?.type === 'success' && !query.meta?.passing) {
      listener(query.queryKey[0]);
    }
  });
