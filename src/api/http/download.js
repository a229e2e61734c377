import { transfer } from './transfer';

// Hermes has no TextDecoder.
const textOf = bytes =>
  decodeURIComponent(
    Array.from(
      new Uint8Array(bytes),
      byte => `%${byte.toString(16).padStart(2, '0')}`,
    ).join(''),
  );

/** A refusal is JSON, also when bytes were asked for. */
const readRefusal = (bytes, headers) =>
  headers['cargo-tracker'] && /json/.test(headers['content-type'])
    ? JSON.parse(textOf(bytes))
    : bytes;

/** Gives a file's bytes. A slow one does not mean that the server is away. */
export const download = url =>
  transfer({
    url,
    responseType: 'arraybuffer',
    transformResponse: readRefusal,
    mayStall: true,
  });
