// An effect is what an action is expected to do to one record, as plain data.
// Screens lay effects over the server's records, so queued work shows at once.

// Android cannot read back a stored action over 2 MB, and a dispatch has an
// effect on each of up to 1,000 receipts.
const LONGEST_TEXT = 200;

const clipped = value =>
  typeof value === 'string' ? value.slice(0, LONGEST_TEXT) : value;

/** Enough of a record for a list's row. */
const inBrief = record =>
  Object.fromEntries(
    Object.entries(record)
      .filter(([field, value]) => field !== 'waiting' && !Array.isArray(value))
      .map(([field, value]) => [field, clipped(value)]),
  );

export const created = (type, record) => ({
  type,
  before: { id: record.id },
  set: record,
  creates: true,
});

/**
 * `set` gives fields new values. `add` puts records first in a list field and
 * `remove` takes them out by id: `{ remove: { attachments: [id] } }`.
 */
export const changed = (type, record, { set, add, remove }) => ({
  type,
  before: inBrief(record),
  set,
  add,
  remove,
});

/** Safe to repeat, since the server's record may show the effect already. */
export function applyEffect(record, { set, add = {}, remove = {}, waiting }) {
  const result = { ...record, ...set, waiting };
  for (const [field, items] of Object.entries(add)) {
    const known = result[field] ?? [];
    const fresh = items.filter(item => !known.some(({ id }) => id === item.id));
    result[field] = [...fresh.map(item => ({ ...item, waiting })), ...known];
  }
  for (const [field, ids] of Object.entries(remove)) {
    result[field] = result[field]?.filter(item => !ids.includes(item.id));
  }
  return result;
}

/** In order, the actions that data fetched at `fetchedAt` may lack. */
export const actionsSince = (fetchedAt, { actions, accepted }) => [
  ...accepted.filter(action => action.acceptedAt >= fetchedAt),
  ...actions.filter(action => !action.refusal),
];

/** The effects of those actions on one type of record, by record id. */
export function effectsSince(fetchedAt, type, queue) {
  const byId = new Map();
  for (const action of actionsSince(fetchedAt, queue)) {
    for (const effect of action.effects) {
      if (effect.type === type) {
        const earlier = byId.get(effect.before.id) ?? [];
        const waiting = !action.acceptedAt;
        byId.set(effect.before.id, [...earlier, { ...effect, waiting }]);
      }
    }
  }
  return byId;
}

/** `record` may be unknown; a record that an effect sets is then made from it. */
export function withEffects(record, effects = []) {
  const base = record ?? effects.find(effect => effect.set)?.before;
  return base && effects.reduce(applyEffect, base);
}

/** Queued work changes a list's records, and moves records in and out of it. */
export function listWithEffects(items, effectsById, belongs) {
  if (!effectsById.size) {
    return items;
  }
  const listed = new Set(items.map(item => item.id));
  const newcomers = [...effectsById]
    .filter(([id]) => !listed.has(id))
    .map(([, effects]) => withEffects(undefined, effects))
    .filter(Boolean)
    .reverse();
  return [
    ...newcomers,
    ...items.map(item => withEffects(item, effectsById.get(item.id))),
  ].filter(item => !effectsById.has(item.id) || belongs(item));
}
