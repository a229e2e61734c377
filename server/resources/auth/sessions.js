import { hash, randomBytes, randomUUID } from 'node:crypto';
import { fromNow, now } from '../../clock.js';
import { batched } from '../../db/batched.js';
import { sessionEnded } from '../../http/refusals/accounts.js';

const MINUTE = 60_000;
const LIFETIME_MS = {
  access: 60 * MINUTE,
  refresh: 60 * 24 * 60 * MINUTE,
  reset: 30 * MINUTE,
};

// Tokens are long and random, so a fast hash keeps a stolen database useless.
export const hashOf = token => hash('sha256', token, 'base64url');

export async function issueToken(db, kind, { id, sessionId = randomUUID() }) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({
      hash: hashOf(token),
      kind,
      userId: id,
      sessionId,
      expiresAt: fromNow(LIFETIME_MS[kind]),
    })
    .execute();
  return token;
}

const selectToken = batched('hash', (db, hashes) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['hash', 'kind', 'expiresAt', 'sessionId'])
    .select(['users.id', 'role', 'agentId'])
    .where('hash', 'in', hashes)
    .where('active', '=', 1),
);

// The active user who holds this token, as operations receive them.
export async function holderOf(db, kind, token) {
  const [found] = await selectToken(db, hashOf(token));
  if (found?.kind !== kind || Date.parse(found.expiresAt) <= Date.now()) {
    return undefined;
  }
  const { id, role, agentId, sessionId } = found;
  return { id, role, agentId, sessionId };
}

async function grantAccess(trx, holder, refreshToken) {
  await trx
    .deleteFrom('tokens')
    .where('userId', '=', holder.id)
    .where('expiresAt', '<', now())
    .execute();
  const user = await trx
    .selectFrom('users')
    .leftJoin('agents', 'agents.id', 'users.agentId')
    .select([
      'users.id',
      'users.email',
      'role',
      'agentId',
      'code as agentCode',
      'displayName',
    ])
    .where('users.id', '=', holder.id)
    .executeTakeFirstOrThrow();
  const accessToken = await issueToken(trx, 'access', holder);
  return { accessToken, refreshToken, user };
}

export async function startSession(trx, userId) {
  const holder = { id: userId, sessionId: randomUUID() };
  return grantAccess(trx, holder, await issueToken(trx, 'refresh', holder));
}

// The refresh token stays the same, so a refresh whose answer was lost can be
// sent again. Using it keeps it alive.
export async function refreshSession(trx, nobody, { refreshToken }) {
  const renewed = await trx
    .updateTable('tokens')
    .set({ expiresAt: fromNow(LIFETIME_MS.refresh) })
    .where(eb => eb.and({ hash: hashOf(refreshToken), kind: 'refresh' }))
    .where('expiresAt', '>', now())
    .returning('hash')
    .executeTakeFirst();
  const holder = renewed && (await holderOf(trx, 'refresh', refreshToken));
  if (!holder) {
    throw sessionEnded();
  }
  return grantAccess(trx, holder, refreshToken);
}

export async function endSession(trx, nobody, { refreshToken }) {
  const session = trx
    .selectFrom('tokens')
    .select('sessionId')
    .where('hash', '=', hashOf(refreshToken));
  await trx.deleteFrom('tokens').where('sessionId', 'in', session).execute();
}

// Also spends the user's reset links.
export async function endSessionsOf(trx, userId, { except = '' } = {}) {
  await trx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('sessionId', '!=', except)
    .execute();
}
