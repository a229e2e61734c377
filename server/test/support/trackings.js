import { ok } from './caller.js';

export const register = (admin, serial, more) =>
  admin.post('/trackings', { serial, status: 'Arrived', ...more });

export const registered = (admin, serial, more) =>
  ok(register(admin, serial, more));

// A lookup's matches as "how number", best first.
export async function lookedUp(admin, value) {
  const { matches } = await ok(admin.get('/lookup', { value }));
  return matches.map(
    ({ how, record }) => `${how} ${record.number ?? record.serial}`,
  );
}

export const listed = async (caller, query) =>
  (await ok(caller.get('/trackings', query))).items.map(
    tracking => tracking.serial,
  );
