import { holderOf } from '../resources/auth/sessions.js';
import { notSignedIn, tooOften, wrongRole } from './refusals/general.js';

export const ACCESS_LEVELS = ['public', 'signedIn', 'admin', 'agent'];

// Counts a signed-in user's requests, or is null when RATE_LIMIT is 0.
export function requestCounter(app) {
  const { rateLimit } = app.settings;
  if (rateLimit === 0) {
    return null;
  }
  return app.createRateLimit({
    max: rateLimit,
    timeWindow: 60_000,
    keyGenerator: request => request.user.id,
  });
}

// The database is asked on every request, so that a deactivation or sign-out
// holds at once in every server process.
export function guardFor({ db, countRequest }, access) {
  if (access === 'public') {
    return [];
  }
  return async request => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.user = token && (await holderOf(db, 'access', token));
    if (!request.user) {
      throw notSignedIn();
    }
    if (countRequest) {
      const { isExceeded, ttlInSeconds } = await countRequest(request);
      if (isExceeded) {
        throw tooOften('requests', ttlInSeconds);
      }
    }
    if (access !== 'signedIn' && access !== request.user.role) {
      throw wrongRole(access);
    }
  };
}
