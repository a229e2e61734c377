import { finished } from 'node:stream/promises';
import { isDatabaseAway, isDuplicate } from '../db/failures.js';
import { API_HEADERS } from './headers.js';
import { MAX_BODY_KB } from './limits.js';
import {
  alreadyExists,
  databaseAway,
  malformed,
  notFound,
  serverFault,
  tooLarge,
} from './refusals/general.js';
import { Refusal } from './refusals/refusal.js';

const DRAIN_MS = 2000;

function refusalFor(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return tooLarge('request', `${MAX_BODY_KB} KB`);
  }
  if (error.statusCode === 404) {
    return notFound('address');
  }
  if (error.statusCode < 500) {
    return malformed('The request could not be read.');
  }
  if (isDuplicate(error)) {
    return alreadyExists();
  }
  return isDatabaseAway(error) ? databaseAway() : serverFault();
}

// A client that is cut off while sending sees a network failure instead of the
// refusal, so the rest of its body is read and dropped.
async function drain(request, reply) {
  reply.removeHeader('connection');
  request.raw.unpipe();
  request.raw.resume();
  const signal = AbortSignal.timeout(DRAIN_MS);
  await finished(request.raw, { signal }).catch(() => {});
}

// Sets the reply's status for an error, and answers what the user is told.
export async function explain(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) {
    // Only the stack: a database error's other fields can quote stored values.
    request.log.error({ route: request.routeOptions.url }, error.stack);
  }
  if (request.raw.complete === false) {
    await drain(request, reply);
  }
  if (refusal.retryAfter) {
    reply.header('retry-after', refusal.retryAfter);
  }
  reply.code(refusal.status).headers(API_HEADERS);
  return refusal.body;
}

export async function answerError(error, request, reply) {
  const body = await explain(error, request, reply);
  return reply.type('application/json').send(body);
}

export function answerUnknownAddress() {
  throw notFound('address');
}

// For what Node could not parse. Only an overlong address or header is refused:
// a request that timed out or was cut short should be sent again.
export function answerUnreadable(error, socket) {
  if (!socket.writable || error.code !== 'HPE_HEADER_OVERFLOW') {
    return socket.destroy();
  }
  const { body } = malformed('The address or headers are too long.');
  const headers = {
    ...API_HEADERS,
    'content-type': 'application/json',
    connection: 'close',
  };
  const lines = Object.entries(headers).map(header => header.join(': '));
  socket.write(
    ['HTTP/1.1 400 Bad Request', ...lines, '', JSON.stringify(body)].join(
      '\r\n',
    ),
  );
  return socket.destroySoon();
}
