import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useActionsSince } from '../store/queue/hooks';
import { noteName } from './deliveryNotes';
import { dispatchName } from './dispatches';
import { paths } from './http/paths';
import { useList } from './cache/queries';
import { receiptName } from './receipts';

/** How the log names each kind of record that can move. */
const SUBJECTS = {
  receipt: receipt => ({ receiptNumber: receiptName(receipt) }),
  tracking: ({ serial }) => ({ serial }),
  dispatch: dispatch => ({ dispatchNumber: dispatchName(dispatch) }),
  deliveryNote: note => ({ deliveryNoteNumber: noteName(note) }),
};

/** A tracking shows no history on the phone, so its effects carry no row. */
function rowsOfTracking(
  { before, set, creates },
  { id, at, author, requests },
) {
  if (!set?.status || set.status === before.status) {
    return [];
  }
  const { movementId = `${id}-${before.id}`, note } = requests[0].data ?? {};
  return [
    {
      id: movementId,
      type: creates ? 'TrackingRegistered' : 'StatusChanged',
      fromStatus: before.status,
      toStatus: set.status,
      userName: author.displayName,
      at,
      note,
    },
  ];
}

const movementsOf = action =>
  action.effects.flatMap(effect => {
    const { type, before, set, add } = effect;
    const rows =
      add?.movements ??
      (type === 'tracking' ? rowsOfTracking(effect, action) : []);
    return rows.map(row => ({
      ...row,
      ...SUBJECTS[type]({ ...before, ...set }),
      waiting: !action.acceptedAt,
    }));
  });

/**
 * The log, newest first, under what this phone has still to send. `firstDay`
 * and `lastDay` are days on the phone's own clock.
 */
export function useMovements({ receiptId, firstDay, lastDay }) {
  const from = firstDay && parseISO(firstDay).toISOString();
  const to = lastDay && endOfDay(parseISO(lastDay)).toISOString();
  const log = useList({
    type: 'movement',
    url: paths.movements(),
    params: { receiptId, from, to },
  });
  const actions = useActionsSince(log.dataUpdatedAt);
  const failed = Boolean(log.error);

  const data = useMemo(() => {
    const logged = log.data?.items ?? [];
    const loggedIds = new Set(logged.map(({ id }) => id));
    const queued = [...actions]
      .reverse()
      .flatMap(movementsOf)
      .filter(
        movement =>
          !loggedIds.has(movement.id) &&
          (!receiptId || movement.receiptId === receiptId) &&
          (!from || movement.at >= from) &&
          (!to || movement.at <= to),
      );
    return log.data || (failed && queued.length)
      ? { items: [...queued, ...logged] }
      : undefined;
  }, [log.data, failed, actions, receiptId, from, to]);

  return { ...log, data };
}

export const resendEmail = ({ id }) => ({
  title: 'Resend an email',
  requests: [{ url: paths.emailRequests(id, 'resend') }],
});
