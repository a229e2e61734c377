import { useCallback, useEffect } from 'react';
import { queryClient } from './index';
import { recordQuery, useList } from './queries';

const MOST_AHEAD = 10;
const FRESH_MS = 60_000;

/**
 * The records of one `status`, or of several with commas between. Those that
 * have not reached `lastStatus` are fetched in full, to be finished offline.
 */
export function useWorkList({ type, path, status, lastStatus }) {
  const belongs = useCallback(
    record => status.split(',').includes(record.status),
    [status],
  );
  const list = useList({ type, url: path(), params: { status }, belongs });

  const items = list.data?.items;
  useEffect(() => {
    const unfinished = (items ?? []).filter(
      record => record.status !== lastStatus && !record.waiting,
    );
    for (const { id } of unfinished.slice(0, MOST_AHEAD)) {
      queryClient.prefetchQuery({
        ...recordQuery(type, id, path(id)),
        staleTime: FRESH_MS,
      });
    }
  }, [items, type, path, lastStatus]);

  return list;
}
