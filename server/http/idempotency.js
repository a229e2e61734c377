import { hash } from 'node:crypto';
import { now } from '../clock.js';
import { precompiled } from '../db/precompiled.js';
import { MAX_KEY_LENGTH } from './limits.js';
import { keyReused, malformed } from './refusals/general.js';

const isSecret = field => /password/i.test(field);

const withoutSecrets = (field, value) => (isSecret(field) ? undefined : value);

// The same request gives the same text, whatever the order of its fields.
function canonical(value) {
  if (Buffer.isBuffer(value)) {
    return hash('sha256', value);
  }
  if (Array.isArray(value)) {
    return value.map(canonical);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  return Object.keys(value)
    .filter(field => !isSecret(field))
    .sort()
    .map(field => [field, canonical(value[field])]);
}

// What identifies a write that may be sent again, or null if it has no key.
export function claimOf(request, body) {
  const key = request.headers['idempotency-key'];
  if (!key || !request.user) {
    return null;
  }
  if (key.length > MAX_KEY_LENGTH) {
    throw malformed(
      `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const content = JSON.stringify([
    request.method,
    request.url,
    canonical(body),
  ]);
  return { userId: request.user.id, key, fingerprint: hash('sha256', content) };
}

const ofClaim = slot => eb =>
  eb.and({ userId: slot('userId'), key: slot('key') });

const selectAnswer = precompiled((db, slot) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'status', 'body'])
    .where(ofClaim(slot)),
);

const insertClaim = precompiled((db, slot) =>
  db
    .insertInto('idempotencyKeys')
    .values({
      userId: slot('userId'),
      key: slot('key'),
      fingerprint: slot('fingerprint'),
      createdAt: slot('createdAt'),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('key'),
);

const storeAnswer = precompiled((db, slot) =>
  db
    .updateTable('idempotencyKeys')
    .set({ status: slot('status'), body: slot('body') })
    .where(ofClaim(slot)),
);

export async function earlierAnswer(db, claim) {
  const [stored] = await selectAnswer(db, claim);
  if (!stored) {
    return null;
  }
  if (stored.fingerprint !== claim.fingerprint) {
    throw keyReused();
  }
  const body = stored.body === null ? undefined : JSON.parse(stored.body);
  return { status: stored.status, body, replayed: true };
}

// The key goes in first, so that a twin request waits for this transaction and
// then replays it. A refusal rolls the key back with everything else.
export async function onlyOnce(trx, claim, work) {
  const [claimed] = await insertClaim(trx, { ...claim, createdAt: now() });
  if (!claimed) {
    return earlierAnswer(trx, claim);
  }
  const answer = await work();
  const body = JSON.stringify(answer.body, withoutSecrets);
  await storeAnswer(trx, { ...claim, status: answer.status, body });
  return answer;
}
