import { useEffect, useState } from 'react';
import { receiptName } from '../../../../api/receipts';
import { useLookupIndex } from '../../../../store/lookup/state';
import { queuedActions, useQueue } from '../../../../store/queue/state';
import { joined } from '../../../../utils/format';
import { markOf, trackingOf } from './entries';

const DELAY_MS = 120;
const NEEDS_REVIEW = { label: 'Needs review', tone: 'bad' };

function rowsOf(entries) {
  const refused = queuedActions().filter(action => action.refusal);
  return entries.map(entry => {
    const { serial, carrier, receipt } =
      trackingOf(entry) ?? entry.scan.reading;
    return {
      id: entry.id,
      entry,
      serial,
      detail: joined(carrier, receipt && receiptName(receipt)),
      ...(refused.some(({ id }) => id === entry.id)
        ? NEEDS_REVIEW
        : markOf(entry)),
    };
  });
}

const same = (a, b) => Object.keys(a).every(field => a[field] === b[field]);

/**
 * The entries as rows, a moment late so that the verdict is drawn first.
 * FlashList cannot take useDeferredValue, which would do this.
 */
export function useRows(entries) {
  const [rows, setRows] = useState(() => rowsOf(entries));

  useEffect(() => {
    let timer;
    function refresh() {
      const next = rowsOf(entries);
      setRows(shown =>
        shown.length === next.length &&
        next.every((row, at) => same(row, shown[at]))
          ? shown
          : next,
      );
    }
    function refreshSoon() {
      clearTimeout(timer);
      timer = setTimeout(refresh, DELAY_MS);
    }
    refreshSoon();
    const stops = [
      useQueue.subscribe(refreshSoon),
      useLookupIndex.subscribe(refreshSoon),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach(stop => stop());
  }, [entries]);

  return rows;
}
