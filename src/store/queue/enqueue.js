import { TIMEOUT_MS } from '../../api/http/client';
import { ApiError } from '../../api/http/errors';
import { newId } from '../../device/ids';
import { isOffline, useConnection } from '../connection';
import { clearDraft, draftErasure } from '../drafts';
import { currentUser } from '../session';
import { withServerIds } from './aliases';
import { actionsBy, heldIds } from './order';
import { appendActions, removeActions, useQueue } from './state';

const FORMAT = 1;

function stamp({ id = newId(), requests, effects = [], needs = [], ...rest }) {
  const { id: userId, displayName } = currentUser();
  return withServerIds({
    format: FORMAT,
    id,
    lane: 'records',
    author: { id: userId, displayName },
    at: new Date().toISOString(),
    records: [
      ...new Set([...effects.map(({ before }) => before.id), ...needs]),
    ],
    requests: requests.map((call, index) => ({
      method: 'post',
      key: `${id}-${index}`,
      ...call,
    })),
    effects,
    ...rest,
  });
}

/**
 * Puts writes on disk, to be sent in order, and gives them as a batch. A write
 * is `{ title, requests, effects }`; docs/architecture.md lists its options.
 * The `draft` that they came from goes in the same step, or a kill could leave
 * it to be saved twice.
 */
export async function enqueue(writes, draft) {
  const batch = writes.map(stamp);
  try {
    await appendActions(batch, draftErasure(draft));
  } catch {
    throw new Error(
      'This phone could not store the change. Free some space and try again.',
    );
  }
  await clearDraft(draft).catch(() => {});
  return batch;
}

/** How a batch stands for the form that saved it, or null while it is open. */
function outcomeOf(batch) {
  const { actions, accepted, pausing } = useQueue.getState();
  const awaited = batch.filter(({ lane }) => lane === 'records');
  const isAwaited = action => awaited.some(({ id }) => id === action.id);
  const open = actions.filter(isAwaited);
  const answers = accepted.filter(isAwaited).map(action => action.answer);

  const refusal = open.find(action => action.refusal)?.refusal;
  if (refusal || !open.length) {
    return { refusal, answers, queued: false };
  }
  const stuck =
    isOffline() ||
    pausing.records ||
    heldIds(actionsBy(actions, currentUser())).has(open[0].id);
  return stuck ? { answers, queued: true } : null;
}

/**
 * Waits for the server's verdict on a batch, photos aside, and gives
 * `{ answers, queued }`; `queued` means that it will be sent later. A refusal
 * takes the rest of the batch out of the queue and is thrown, with the
 * `answers` that came before it. After `signal` aborts, a refusal is parked.
 */
export function verdictOn(batch, signal) {
  return new Promise((resolve, reject) => {
    function finish({ refusal, answers, queued }) {
      stops.forEach(stop => stop());
      if (refusal) {
        const refuse = () => reject(new ApiError({ ...refusal, answers }));
        removeActions(batch).then(refuse, refuse);
      } else {
        resolve({ answers, queued });
      }
    }
    const giveUp = () => finish({ answers: [], queued: true });
    const check = () => {
      const outcome = outcomeOf(batch);
      return outcome && finish(outcome);
    };

    const timer = setTimeout(giveUp, TIMEOUT_MS);
    signal?.addEventListener('abort', giveUp);
    const stops = [
      () => clearTimeout(timer),
      () => signal?.removeEventListener('abort', giveUp),
      useQueue.subscribe(check),
      useConnection.subscribe(check),
    ];
    (signal?.aborted ? giveUp : check)();
  });
}
