import { useCallback, useEffect } from 'react';
import { queryClient } from './index';
import { itemsOf, listQuery, recordQuery, useList } from './queries';

// Dispatches and delivery notes. Those of a `kind` that have not reached its
// `lastStatus` are fetched in full, so that they can be finished offline.

const MOST_AHEAD = 10;
const FRESH_MS = 60_000;

function fetchUnfinished({ type, path, lastStatus }, records = []) {
  const unfinished = records.filter(
    record => record.status !== lastStatus && !record.waiting,
  );
  for (const { id } of unfinished.slice(0, MOST_AHEAD)) {
    queryClient.prefetchQuery({
      ...recordQuery(type, id, path(id)),
      staleTime: FRESH_MS,
    });
  }
}

/** The records of one `status`, or of several with commas between. */
export function useWorkList(kind, status) {
  const belongs = useCallback(
    record => status.split(',').includes(record.status),
    [status],
  );
  const { type, path } = kind;
  const list = useList({ type, url: path(), params: { status }, belongs });
  const items = list.data?.items;
  useEffect(() => fetchUnfinished(kind, items), [kind, items]);
  return list;
}

export async function fetchWorkList(kind, status) {
  const list = listQuery(kind.type, kind.path(), { status });
  fetchUnfinished(kind, itemsOf(await queryClient.fetchInfiniteQuery(list)));
}
