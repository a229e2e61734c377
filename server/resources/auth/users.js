import { now } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { emailTaken } from '../../http/refusals/accounts.js';
import { endSessionsOf } from './sessions.js';

export const userWith = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

async function refuseTakenEmail(trx, email, ownId) {
  const holder = await userWith(trx, 'email', email);
  if (holder && holder.id !== ownId) {
    throw emailTaken();
  }
}

export async function insertUser(trx, values) {
  await refuseTakenEmail(trx, values.email, values.id);
  return insertRecord(trx, 'users', { ...values, createdAt: now() });
}

export async function updateUser(trx, user, changes) {
  const { email = user.email, displayName = user.displayName } = changes;
  const active = Number(changes.active ?? user.active);
  await refuseTakenEmail(trx, email, user.id);
  const updated = await trx
    .updateTable('users')
    .set({
      email,
      displayName,
      active: changes.active == null ? undefined : active,
    })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!active) {
    await endSessionsOf(trx, user.id);
  }
  if (email !== user.email) {
    // A link sent to the old address must not open the account any more.
    await trx
      .deleteFrom('tokens')
      .where(eb => eb.and({ userId: user.id, kind: 'reset' }))
      .execute();
  }
  return updated;
}

// Ends the user's sessions, but for the one that asked.
export async function setPassword(trx, userId, passwordHash, sessionId) {
  await trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .execute();
  await endSessionsOf(trx, userId, { except: sessionId });
}
