import { resetLinkSpent } from '../../http/refusals/accounts.js';
import { enqueueJob } from '../../jobs/runner.js';
import { resetLetter } from '../../mail/letters.js';
import { hashPassword } from './passwords.js';
import { hashOf, holderOf, issueToken } from './sessions.js';
import { setPassword, userWith } from './users.js';

export const RESET_JOB = 'passwordReset';

// The same work is done for a known and an unknown email, so that neither the
// answer nor its timing tells them apart.
export async function requestReset(db, nobody, { email }, { app, request }) {
  await app.throttles.reset(request);
  await enqueueJob(db, RESET_JOB, email);
}

// The link is made at the moment of sending, so it is never stored.
export const resetWorker = app => ({
  retryDelaysMs: app.settings.emailRetryDelaysMs,

  async perform(email) {
    const user = await userWith(app.db, 'email', email);
    if (!user?.active) {
      return;
    }
    const token = await issueToken(app.db, 'reset', user);
    const origin = app.settings.publicUrl ?? app.listeningOrigin;
    await app.sendMail(
      [email],
      resetLetter(`${origin}/auth/reset?token=${token}`),
    );
  },

  failed(trx, { error, final }) {
    if (final) {
      app.log.warn(`A password reset email was not sent: ${error.message}`);
    }
  },
});

export async function holderOfLink(db, token) {
  const holder = token && (await holderOf(db, 'reset', token));
  if (!holder) {
    throw resetLinkSpent();
  }
  return holder;
}

export async function checkReset(db, nobody, { token, newPassword }) {
  await holderOfLink(db, token);
  return { token, passwordHash: await hashPassword(newPassword) };
}

export async function resetPassword(trx, { token, passwordHash }) {
  const link = await trx
    .deleteFrom('tokens')
    .where('hash', '=', hashOf(token))
    .returning('userId')
    .executeTakeFirstOrThrow(resetLinkSpent);
  await setPassword(trx, link.userId, passwordHash);
}
