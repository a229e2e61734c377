import { useCallback, useMemo } from 'react';
import { RECEIPT_COLUMNS } from '../../../rules/lookup/feedRows';
import { searchTextOf } from '../../../rules/lookup/lookUp';
import { readSerial } from '../../../rules/serials/readSerial';
import { RECEIPT_TABS } from '../../../rules/statuses';
import {
  useFromPhone,
  useKnownReceipt,
  useOfflineAsOf,
  useReceiptsOrPhone,
} from '../../store/lookup/hooks';
import {
  receiptsIn,
  receiptTest,
  receiptWithTrackings,
} from '../../store/lookup/searches';
import { phoneCatalogue } from '../../store/lookup/state';
import { queryClient } from '../cache';
import { paths } from '../http/paths';
import { useList, useRecord } from '../cache/queries';

const INDEXED_FIELDS = [...RECEIPT_COLUMNS, 'agent', 'trackings'];

/** A list's row, or the index's, has no history, documents or instruction. */
export const isWhole = receipt => receipt.instruction !== undefined;

/** What the phone does not have yet is undefined, which is not the same as none. */
export function useReceipt(id) {
  const known = useKnownReceipt(id);
  const url = paths.receipts(id);
  const query = useRecord({ type: 'receipt', id, url, known });
  const indexIsNewer = useOfflineAsOf() > query.dataUpdatedAt;

  const data = useMemo(() => {
    if (!query.data || !known || (isWhole(query.data) && !indexIsNewer)) {
      return query.data;
    }
    const fields = indexIsNewer ? INDEXED_FIELDS : ['trackings'];
    return {
      ...query.data,
      ...Object.fromEntries(fields.map(field => [field, known[field]])),
    };
  }, [query.data, known, indexIsNewer]);
  return { ...query, data };
}

const trackingsOf = ({ id }) =>
  (
    receiptWithTrackings(phoneCatalogue(), id) ??
    queryClient.getQueryData(['receipt', 'record', id])
  )?.trackings ?? [];

/** The server's search, as far as this phone knows each receipt's trackings. */
const searchFor = q =>
  receiptTest(
    q,
    serial => receipt =>
      trackingsOf(receipt).some(box =>
        searchTextOf(readSerial(box.serial)).includes(serial),
      ),
  );

function countsOnPhone(catalogue, q) {
  const all = q
    ? receiptsIn(catalogue, { q, belongs: () => true })
    : catalogue.all('receipt');
  const shipped = all.filter(({ status }) =>
    RECEIPT_TABS.shipped.includes(status),
  ).length;
  return { pending: all.length - shipped, shipped };
}

/** With a `tab`, the list also has `counts` for both, whenever they are known. */
export function useReceipts({ tab, q, statuses, agentId, order }) {
  const status = statuses?.join(',');
  const passes = useCallback(
    receipt =>
      (!tab || RECEIPT_TABS[tab].includes(receipt.status)) &&
      (!status || status.split(',').includes(receipt.status)) &&
      (!agentId || receipt.agentId === agentId),
    [tab, status, agentId],
  );
  const belongs = useMemo(() => {
    const matches = q && searchFor(q);
    return receipt => passes(receipt) && (!matches || matches(receipt));
  }, [passes, q]);

  const list = useList({
    type: 'receipt',
    url: paths.receipts(),
    params: { tab, q, status, agentId, order },
    belongs,
  });
  const shown = useReceiptsOrPhone(list, {
    q,
    belongs: passes,
    oldestFirst: order === 'oldest',
  });

  const counting = Boolean(useOfflineAsOf() && tab);
  const onPhone = useFromPhone(
    useCallback(
      catalogue => counting && countsOnPhone(catalogue, q),
      [counting, q],
    ),
  );
  // A search that the server did not answer has the whole list's counts.
  const fromServer = q && list.error ? undefined : list.data?.counts;
  return { ...shown, counts: onPhone || fromServer };
}
