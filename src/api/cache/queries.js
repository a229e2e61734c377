import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useInSight } from '../../store/inSight';
import { listWithEffects, withEffects } from '../../store/queue/effects';
import { useEffectsSince } from '../../store/queue/hooks';
import { noteAsking, queryClient } from './index';
import { get } from '../http/client';

/** Answers to typed text are not worth room on disk, or long in memory. */
export const PASSING = { gcTime: 60_000, meta: { passing: true } };

const EMAIL_CHECK_MS = 4000;

/** An email leaves after its movement is saved, so its state is asked again. */
function refetchInterval({ state: { data } }) {
  const movements = data?.pages ? itemsOf(data) : data?.movements;
  const awaited = movements?.some(({ email }) => email?.state === 'Queued');
  return awaited ? EMAIL_CHECK_MS : false;
}

/** A screen fetches when it comes to the front, and not while it is behind. */
export const useScreenQuery = options =>
  useQuery({ subscribed: useInSight(), ...options });

/** What Page and List need of a query, with `data` in place of the server's. */
const showing = (query, data, dataUpdatedAt = query.dataUpdatedAt) => ({
  data,
  dataUpdatedAt,
  error: query.error,
  isPending: !data && query.isPending,
  refetch: query.refetch,
});

const cachedLists = type =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [type, 'list'] })
    .map(query => query.state)
    .filter(state => state.data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);

export const itemsOf = ({ pages }) => pages.flatMap(page => page.items);

function listedRecord(type, id) {
  for (const { data, dataUpdatedAt } of cachedLists(type)) {
    const record = itemsOf(data).find(item => item.id === id);
    if (record) {
      return { record, dataUpdatedAt };
    }
  }
  return null;
}

export const recordQuery = (type, id, url) => ({
  queryKey: [type, 'record', id],
  queryFn({ queryKey }) {
    noteAsking(queryKey);
    return get(url);
  },
});

/**
 * One record with the queue's effects on it. Until the server has answered, a
 * list's row or `known` stands in, and `empty` gives the lists that rows lack.
 */
export function useRecord({ type, id, url, empty, known }) {
  const query = useScreenQuery({
    ...recordQuery(type, id, url),
    enabled: Boolean(id),
    refetchInterval,
  });
  const gone = query.error?.status === 404;
  const source = useMemo(() => {
    if (gone) {
      return null;
    }
    return query.data
      ? { record: query.data, dataUpdatedAt: query.dataUpdatedAt }
      : (listedRecord(type, id) ?? { record: known });
  }, [gone, query.data, query.dataUpdatedAt, type, id, known]);

  const fetchedAt = source?.dataUpdatedAt ?? 0;
  const effects = useEffectsSince(fetchedAt, type).get(id);
  const data = useMemo(() => {
    const record = withEffects(source?.record, effects);
    return record && { ...empty, ...record };
  }, [source, effects, empty]);

  const shown = showing(query, data, fetchedAt);
  // The server cannot know a record that is still in the queue.
  return gone && data ? { ...shown, error: null } : shown;
}

export const listQuery = (type, url, params = {}) => ({
  queryKey: [type, 'list', url, params],
  queryFn({ queryKey, pageParam }) {
    if (!pageParam) {
      noteAsking(queryKey);
    }
    return get(url, { ...params, cursor: pageParam ?? undefined });
  },
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
});

/**
 * A list, page by page, with the queue's effects on it. `belongs` is the
 * server's filter as a function, memoised: it places queued records, and
 * searches the cached list when `params.q` cannot reach the server. For a
 * total that comes with the list, `summarise(firstPage, { items, effects,
 * belongs })` gives its value after the queued work.
 */
export function useList({
  type,
  url,
  params = {},
  belongs = everything,
  summarise,
}) {
  const { q, ...filters } = params;
  const unsearched = listQuery(type, url, filters);
  const query = useInfiniteQuery({
    ...(q ? listQuery(type, url, params) : unsearched),
    refetchInterval,
    subscribed: useInSight(),
    ...(q && { ...PASSING, placeholderData: keepPreviousData }),
  });
  const cached =
    q && !query.data && query.error?.unreachable
      ? queryClient.getQueryState(unsearched.queryKey)
      : null;
  const { data: fetched, dataUpdatedAt } = cached ?? query;
  const effects = useEffectsSince(dataUpdatedAt, type);
  const failed = Boolean(query.error);

  const data = useMemo(() => {
    const items = fetched ? itemsOf(fetched) : [];
    const shown = listWithEffects(
      cached ? items.filter(belongs) : items,
      effects,
      belongs,
    );
    const [first] = fetched?.pages ?? [];
    const totals = first && summarise?.(first, { items, effects, belongs });
    return fetched || (failed && shown.length)
      ? { ...first, ...totals, items: shown }
      : undefined;
  }, [fetched, cached, effects, belongs, summarise, failed]);

  return {
    ...showing(query, data, dataUpdatedAt),
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    fetchNextPage: query.fetchNextPage,
  };
}

function everything() {
  return true;
}
