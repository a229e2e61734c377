import {
  wrongCredentials,
  wrongCurrentPassword,
} from '../../http/refusals/accounts.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { startSession } from './sessions.js';
import { setPassword, userWith } from './users.js';

export async function checkCredentials(db, nobody, input, { app, request }) {
  const user = await userWith(db, 'email', input.email);
  const passwordHash = user?.active ? user.passwordHash : null;
  const matched = await app.throttles.guess(request, () =>
    passwordMatches(passwordHash, input.password),
  );
  if (!matched) {
    throw wrongCredentials();
  }
  return { id: user.id, passwordHash };
}

export async function signIn(trx, nobody, { id, passwordHash }) {
  // Holds the user's row, so a password changed during the check still ends this session.
  const unchanged = await trx
    .updateTable('users')
    .set({ passwordHash })
    .where(eb => eb.and({ id, passwordHash, active: 1 }))
    .returning('id')
    .executeTakeFirst();
  if (!unchanged) {
    throw wrongCredentials();
  }
  return startSession(trx, id);
}

export async function checkCurrentPassword(db, user, input, { app, request }) {
  const { passwordHash } = await userWith(db, 'id', user.id);
  const matched = await app.throttles.guess(request, () =>
    passwordMatches(passwordHash, input.currentPassword),
  );
  if (!matched) {
    throw wrongCurrentPassword();
  }
  return { passwordHash: await hashPassword(input.newPassword) };
}

export const changePassword = (trx, user, { passwordHash }) =>
  setPassword(trx, user.id, passwordHash, user.sessionId);
