import { useMemo, useState } from 'react';
import { useInSight } from '../inSight';
import { currentUser, useUser } from '../session';
import { actionsSince, effectsSince } from './effects';
import { actionsBy } from './order';
import { useQueue } from './state';

/** The signed-in user's queue. Other users' actions are never shown. */
export function useOwnActions() {
  const actions = useQueue(state => state.actions);
  const user = useUser();
  return useMemo(() => actionsBy(actions, user), [actions, user]);
}

/** A screen behind others keeps what it last saw, so a scan redraws one screen only. */
function useQueueInSight(field) {
  const inSight = useInSight();
  const current = useQueue(state => (inSight ? state[field] : null));
  const [seen, setSeen] = useState(() => useQueue.getState()[field]);
  if (current && current !== seen) {
    setSeen(current);
  }
  return current ?? seen;
}

function useOwnQueue() {
  const actions = useQueueInSight('actions');
  const accepted = useQueueInSight('accepted');
  const user = useUser();
  return useMemo(
    () => ({
      actions: actionsBy(actions, user),
      accepted: actionsBy(accepted, user),
    }),
    [actions, accepted, user],
  );
}

export function useActionsSince(fetchedAt) {
  const queue = useOwnQueue();
  return useMemo(() => actionsSince(fetchedAt, queue), [fetchedAt, queue]);
}

export function useEffectsSince(fetchedAt, type) {
  const queue = useOwnQueue();
  return useMemo(
    () => effectsSince(fetchedAt, type, queue),
    [fetchedAt, type, queue],
  );
}

/** Calls `listener(action)`, with its `answer`, whenever the server accepts one. */
export const onAccepted = listener =>
  useQueue.subscribe(({ accepted }, before) => {
    if (accepted !== before.accepted) {
      actionsBy(accepted.slice(-1), currentUser()).forEach(listener);
    }
  });
