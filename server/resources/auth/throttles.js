import { tooOften } from '../../http/refusals/general.js';

const MINUTE = 60_000;
const REMEMBERED_KEYS = 50_000;

// Sign-in is slowed by account, never by address alone: a whole warehouse may
// share one.
export function createThrottles(app) {
  const counter = (max, minutes, keyGenerator) =>
    app.createRateLimit({
      max,
      timeWindow: minutes * MINUTE,
      cache: REMEMBERED_KEYS,
      keyGenerator,
    });
  const accountOf = ({ user, body }) =>
    user?.id ?? `${body.email}`.trim().toLowerCase();
  // By address too, so that a stranger's guesses do not lock the owner out.
  const guesses = counter(
    10,
    5,
    request => `${request.ip} ${accountOf(request)}`,
  );
  // The second keeps one address from flooding the jobs table with made-up emails.
  const resets = [
    counter(5, 15, accountOf),
    counter(200, 15, request => request.ip),
  ];

  async function refuseIfGuessing(request) {
    const { isExceeded, ttlInSeconds } = await guesses(request, {
      increment: false,
    });
    if (isExceeded) {
      throw tooOften('wrong passwords', ttlInSeconds);
    }
  }

  return {
    // Answers what `matches` does, and counts only the misses.
    async guess(request, matches) {
      await refuseIfGuessing(request);
      const matched = await matches();
      // Again, because guesses sent together all pass the first check.
      await refuseIfGuessing(request);
      if (!matched) {
        await guesses(request);
      }
      return matched;
    },

    async reset(request) {
      for (const count of resets) {
        const { isExceeded, ttlInSeconds } = await count(request);
        if (isExceeded) {
          throw tooOften('reset requests', ttlInSeconds);
        }
      }
    },
  };
}
