import { QueryClient } from '@tanstack/react-query';

export const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The client knows when the server is away, and fails such calls at once.
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_MS },
  },
});

/** Calls `listener(type)` when data that is worth keeping arrives. */
export const onFetched = listener =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && !query.meta?.passing) {
      listener(query.queryKey[0]);
    }
  });
