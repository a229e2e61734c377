/**
 * Why a call failed, with a sentence for the user. It holds nothing of the
 * request, so no token or password can reach a log or the cache through it.
 */
export class ApiError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }
}

export const noConnection = () =>
  new ApiError({ message: 'No connection', unreachable: true });

/** Why something that cannot wait in the queue has failed. */
export const reasonFor = ({ unreachable, message }) =>
  unreachable
    ? 'No connection. This needs the server, so try again when the phone is back online.'
    : message;

export const signedOut = () =>
  new ApiError({ message: 'Sign in again to go on.', status: 401 });

export const refusal = ({ status, data }) =>
  new ApiError({
    status,
    code: data?.code,
    message: data?.message ?? 'The server could not do that.',
    fields: data?.fields,
    current: data?.current,
  });
