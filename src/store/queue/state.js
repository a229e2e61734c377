import { create } from 'zustand';
import storage from '../../device/storage';
import { oneAtATime } from '../../utils/oneAtATime';
import { readAll } from '../stored';

const PREFIX = 'queue/';
const keyOf = action => PREFIX + action.id;

export const useQueue = create(() => ({
  /** Every user's actions that the server has not accepted yet, oldest first. */
  actions: [],
  /** The latest accepted ones, which stand in until screens have refetched. */
  accepted: [],
  /** Progress from 0 to 1, by the id of each action on its way. */
  sending: {},
  /** The lanes that are pausing before another try. */
  pausing: {},
}));

export const queuedActions = () => useQueue.getState().actions;

export async function loadQueue() {
  const actions = (await readAll(PREFIX)).map(([, action]) => action);
  useQueue.setState({ actions: actions.sort((a, b) => a.place - b.place) });
}

const inTurn = oneAtATime();

const write = (actions, alsoStore = []) =>
  storage.multiSet([
    ...actions.map(action => [keyOf(action), JSON.stringify(action)]),
    ...alsoStore,
  ]);

/** Puts actions at the end, on disk first. One that is queued already stays put. */
export const appendActions = (actions, alsoStore) =>
  inTurn(async () => {
    const queued = queuedActions();
    const next = (queued[queued.length - 1]?.place ?? 0) + 1;
    const added = actions
      .filter(action => !queued.some(({ id }) => id === action.id))
      .map((action, index) => ({ ...action, place: next + index }));
    if (added.length) {
      await write(added, alsoStore);
      useQueue.setState({ actions: [...queuedActions(), ...added] });
    }
  });

/** Replaces each action with `change(action)`, on disk first. */
export const changeActions = change =>
  inTurn(async () => {
    const changed = new Map();
    for (const action of queuedActions()) {
      const next = change(action);
      if (next !== action) {
        changed.set(action.id, next);
      }
    }
    if (changed.size) {
      await write([...changed.values()]);
      useQueue.setState({
        actions: queuedActions().map(old => changed.get(old.id) ?? old),
      });
    }
  });

export const changeAction = (id, fields) =>
  changeActions(action =>
    action.id === id ? { ...action, ...fields } : action,
  );

/** Takes actions off the screen at once, then off the disk. */
export function removeActions(actions, alsoSet) {
  const ids = new Set(actions.map(action => action.id));
  useQueue.setState({
    actions: queuedActions().filter(action => !ids.has(action.id)),
    ...alsoSet,
  });
  return inTurn(() => storage.multiRemove(actions.map(keyOf)));
}
