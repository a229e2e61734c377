import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  addSecondNumber,
  planRegistration,
  undoRegistration,
} from '../../../../api/trackings';
import { clearDraft, readDraft, writeDraft } from '../../../../store/drafts';
import { enqueue } from '../../../../store/queue/enqueue';
import { onAccepted } from '../../../../store/queue/hooks';
import { oneAtATime } from '../../../../utils/oneAtATime';
import { useLatest } from '../../../../utils/useLatest';
import {
  buzzFor,
  receiptLabelVerdict,
} from '../../../shared/scanning/verdicts';
import { verdictOn } from './entries';

const ENTRIES = 'scans';
/** Only the list is cut short by a restart. Every scan is in the queue. */
const MOST_KEPT = 300;

const entryOf = (
  { movementId, outcome, tracking },
  { value, symbology, alsoSerials },
) => ({
  id: movementId,
  movementId,
  outcome,
  tracking,
  scan: { value, symbology, alsoSerials },
});

/**
 * A run of scans. Each entry has an `outcome`: new, arrived, duplicate, unsure
 * (not registered until confirmed) or undone. `shown` is the one on the card.
 */
export function useRapidEntry(status) {
  // A store, because scans can come faster than the screen renders.
  const [store] = useState(() =>
    createStore(() => ({ entries: readDraft(ENTRIES) ?? [], shown: null })),
  );
  const view = useStore(store);
  const now = store.getState;
  const [inTurn] = useState(oneAtATime);

  function update(changes) {
    store.setState(changes);
    if (changes.entries) {
      writeDraft(ENTRIES, changes.entries.slice(0, MOST_KEPT)).catch(() => {});
    }
  }

  const without = entry => now().entries.filter(({ id }) => id !== entry?.id);

  function show(shown, entries) {
    buzzFor(verdictOn(shown));
    update({ shown, ...(entries && { entries }) });
  }

  function revise(id, changes) {
    const revised = entry =>
      entry?.id === id ? { ...entry, ...changes } : entry;
    update({
      entries: now().entries.map(revised),
      shown: revised(now().shown),
    });
  }

  const inOrder =
    task =>
    (...values) =>
      inTurn(() => task(...values)).catch(({ message }) =>
        show({ verdict: { tone: 'bad', title: 'Not saved', message } }),
      );

  async function register(scan, { carrier, confirmed, chosen = status } = {}) {
    const plan = planRegistration(scan, { status: chosen, carrier });
    if (plan.outcome === 'new' && scan.kind !== 'tracking' && !confirmed) {
      const unsure = { id: scan.id, outcome: 'unsure', scan, status: chosen };
      show(unsure, [unsure, ...without(unsure)]);
      return;
    }
    const entry = entryOf(plan, scan);
    const listed = now().entries.some(
      ({ outcome, tracking }) =>
        outcome !== 'undone' && tracking?.id === plan.tracking.id,
    );
    const again = listed && plan.outcome === 'duplicate';
    if (!again || scan.alsoSerials.length) {
      await enqueue([plan.write]);
    }
    show(entry, again ? null : [entry, ...without(scan)]);
  }

  // The phone's index can lag, so the server has the last word on each scan.
  const takeAnswer = useLatest(({ id, answer }) => {
    const entry = now().entries.find(other => other.id === id);
    const { scan, ...tracking } = answer ?? {};
    if (
      entry &&
      entry.outcome !== 'undone' &&
      (scan.outcome !== entry.outcome || tracking.id !== entry.tracking.id)
    ) {
      const corrected = { ...entry, outcome: scan.outcome, tracking };
      revise(id, corrected);
      buzzFor(verdictOn(corrected));
    }
  });
  useEffect(() => onAccepted(takeAnswer), [takeAnswer]);

  return {
    ...view,

    onScan: inOrder(scan =>
      scan.receiptNumber
        ? show({ verdict: receiptLabelVerdict(scan) })
        : register(scan),
    ),
    onMoreNumbers: inOrder(scan => enqueue(addSecondNumber(scan))),
    confirm: inOrder(entry =>
      register(entry.scan, { confirmed: true, chosen: entry.status }),
    ),
    registerAs: inOrder(({ scan }, carrier) =>
      register(scan, { confirmed: true, carrier }),
    ),
    undo: inOrder(async entry => {
      await enqueue([undoRegistration(entry)]);
      revise(entry.id, { outcome: 'undone' });
    }),
    change: inOrder(async write => {
      await enqueue([write]);
      update({});
    }),
    skip: entry => update({ entries: without(entry), shown: null }),
    recall: shown => update({ shown }),
    finish: () => clearDraft(ENTRIES),
  };
}
