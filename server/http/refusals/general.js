import { Refusal } from './refusal.js';

export const malformed = (message, fields) =>
  new Refusal(400, 'malformed', message, { fields });

export const invalid = fields =>
  new Refusal(422, 'invalid', Object.values(fields)[0], { fields });

export const notSignedIn = () =>
  new Refusal(401, 'not_signed_in', 'Sign in to continue.');

export const wrongRole = role =>
  new Refusal(
    403,
    'wrong_role',
    `Only ${role === 'admin' ? 'warehouse staff' : 'agents'} can do this.`,
  );

export const notFound = thing =>
  new Refusal(404, 'not_found', `That ${thing} was not found.`);

export const changedMeanwhile = (message, current) =>
  new Refusal(409, 'changed_meanwhile', message, { current });

export const idTaken = () =>
  new Refusal(409, 'id_taken', 'A record with this id already exists.');

export const alreadyExists = () =>
  new Refusal(
    409,
    'already_exists',
    'Someone else has just saved the same record.',
  );

export const keyReused = () =>
  new Refusal(
    422,
    'key_reused',
    'This Idempotency-Key was already used for a different request.',
  );

export const tooLarge = (thing, limit) =>
  new Refusal(
    413,
    'too_large',
    `The ${thing} is too large. The limit is ${limit}.`,
  );

export const tooOften = (what, seconds) =>
  new Refusal(
    429,
    'too_often',
    `Too many ${what}. Try again in ${seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`}.`,
    { retryAfter: seconds },
  );

export const serverFault = () =>
  new Refusal(
    500,
    'server_fault',
    'Something went wrong on the server. Try again.',
  );

export const databaseAway = () =>
  new Refusal(
    503,
    'database_away',
    'The server cannot reach its database. Try again in a moment.',
    { retryAfter: 5 },
  );
