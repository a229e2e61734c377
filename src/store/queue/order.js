/** Photos have a lane of their own, so a slow one holds up nothing else. */
export const LANES = ['records', 'photos'];

/**
 * Yields each action with what it waits for. A parked action holds the later
 * ones that share a record with it, and they hold theirs. A photo also waits
 * behind earlier work on its record, and never holds anything itself.
 */
function* standings(actions) {
  const heldRecords = new Set();
  const busyRecords = new Set();
  for (const action of actions) {
    const touches = records => action.records.some(id => records.has(id));
    const held = Boolean(action.refusal) || touches(heldRecords);
    const isPhoto = action.lane === 'photos';
    yield { action, held, behind: isPhoto && touches(busyRecords) };
    if (!isPhoto) {
      action.records.forEach(id => (held ? heldRecords : busyRecords).add(id));
    }
  }
}

export function nextInLane(actions, lane) {
  for (const { action, held, behind } of standings(actions)) {
    if (action.lane === lane && !held && !behind) {
      return action;
    }
  }
  return null;
}

/** The actions that cannot go until a parked one has been reviewed. */
export const heldIds = actions =>
  new Set(
    Array.from(standings(actions))
      .filter(({ held }) => held)
      .map(({ action }) => action.id),
  );

export const actionsBy = (actions, user) =>
  actions.filter(action => action.author.id === user?.id);
