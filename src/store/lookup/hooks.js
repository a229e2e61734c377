import { useCallback, useMemo } from 'react';
import { useOffline } from '../connection';
import { useInSight } from '../inSight';
import { serverId } from '../queue/aliases';
import { useQueue } from '../queue/state';
import { receiptsIn, receiptWithTrackings, trackingsIn } from './searches';
import { phoneCatalogue, useLookupIndex } from './state';

/** Changes whenever the phone's answers may have. A screen behind others stays put. */
export function usePhoneChanges() {
  const inSight = useInSight();
  const index = useLookupIndex(state => inSight && state);
  const actions = useQueue(state => inSight && state.actions);
  return useMemo(() => ({ index, actions }), [index, actions]);
}

/** What the memoised `read(catalogue)` gives, kept up to date. */
export function useFromPhone(read) {
  const changes = usePhoneChanges();
  return useMemo(() => changes && read(phoneCatalogue()), [changes, read]);
}

export const useKnownTracking = id =>
  useFromPhone(
    useCallback(catalogue => catalogue.find('tracking', serverId(id)), [id]),
  );

export const useKnownReceipt = id =>
  useFromPhone(
    useCallback(catalogue => receiptWithTrackings(catalogue, id), [id]),
  );

/** Offline, when the index last had everything. Online, or with no index, 0. */
export function useOfflineAsOf() {
  const offline = useOffline();
  return useLookupIndex(state => (offline ? state.asOf : 0));
}

function useListOrPhone(list, search, { q, belongs, oldestFirst }) {
  const asOf = useOfflineAsOf();
  const data = useFromPhone(
    useCallback(
      catalogue =>
        asOf && { items: search(catalogue, { q, belongs, oldestFirst }) },
      [asOf, search, q, belongs, oldestFirst],
    ),
  );
  const isNewer = !q && !list.hasNextPage && list.dataUpdatedAt > asOf;
  return data && !isNewer
    ? { data, dataUpdatedAt: asOf, refetch: list.refetch }
    : list;
}

/**
 * Online these give `list` as it is. Offline they give the phone's own records
 * that match `q` and the memoised `belongs`, fetched as a list before or not,
 * unless the whole list was fetched after them.
 */
export const useReceiptsOrPhone = (list, filters) =>
  useListOrPhone(list, receiptsIn, filters);

export const useTrackingsOrPhone = (list, filters) =>
  useListOrPhone(list, trackingsIn, filters);
