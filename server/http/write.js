import { parseISO } from 'date-fns/parseISO';
import { now } from '../clock.js';
import { inTransaction } from '../db/transaction.js';
import { readUpload } from './bodies.js';
import { claimOf, earlierAnswer, onlyOnce } from './idempotency.js';
import { malformed } from './refusals/general.js';
import { Refusal } from './refusals/refusal.js';

class Answer {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

// For a `run` whose status depends on what it found.
export const withStatus = (status, body) => new Answer(status, body);

// A write runs in one transaction, with its idempotency key. Its options:
//
//   status       200 unless given; 204 when `run` answers nothing
//   otherStatus  for /docs: one that `run` may choose instead, by withStatus
//   upload       true for multipart: `input.file` is the file's Buffer
//   prepare      (db, user, input, context) => the input for `run`. Slow work
//                (files, pictures, hashes) goes here, before the transaction.
//   discard      (prepared, context), when what was prepared went unused
//   after        (body, prepared, context), once the transaction is committed
//   transaction  false for a POST that stores nothing, or manages by itself
export function writeHandler(app, route, readInput) {
  return async (request, reply) => {
    const context = { app, request, reply };
    const user = request.user && {
      ...request.user,
      happenedAt: phoneTimeOf(request),
    };
    const { fields, ...upload } = route.upload
      ? await readUpload(request)
      : { fields: request.body ?? {} };
    const input = { ...readInput(request, fields), ...upload };
    const { status, body } =
      route.transaction === false
        ? answerOf(route, await route.run(app.db, user, input, context))
        : await commit(
            route,
            user,
            input,
            context,
            claimOf(request, { fields, upload }),
          );
    return reply.code(status).send(body);
  };
}

async function commit(route, user, input, context, claim) {
  const { db } = context.app;
  // A replay must not repeat the preparation, nor be refused by it.
  const earlier = claim && route.prepare && (await earlierAnswer(db, claim));
  if (earlier) {
    return earlier;
  }

  const prepared = (await route.prepare?.(db, user, input, context)) ?? input;
  let answer;
  try {
    answer = await inTransaction(db, trx => {
      const work = async () =>
        answerOf(route, await route.run(trx, user, prepared, context));
      return claim ? onlyOnce(trx, claim, work) : work();
    });
  } catch (error) {
    // After any other failure the commit may still have gone through.
    if (error instanceof Refusal) {
      await route.discard?.(prepared, context);
    }
    throw error;
  }
  if (answer.replayed) {
    await route.discard?.(prepared, context);
  } else {
    await route.after?.(answer.body, prepared, context);
  }
  return answer;
}

function answerOf(route, result) {
  if (result instanceof Answer) {
    return result;
  }
  return new Answer(result === undefined ? 204 : (route.status ?? 200), result);
}

function phoneTimeOf({ headers }) {
  if (!headers['happened-at']) {
    return now();
  }
  const time = parseISO(headers['happened-at']).getTime();
  if (Number.isNaN(time)) {
    throw malformed('Happened-At must be an ISO 8601 time.');
  }
  // A phone with a wrong clock still gets its work in.
  return new Date(Math.min(Math.max(time, 0), Date.now())).toISOString();
}
