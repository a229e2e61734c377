import fc from 'fast-check';

// The check digits are worked out here afresh, so that the reader is not tested against itself.
const weighted = (body, weights) =>
  [...body]
    .reverse()
    .reduce((sum, digit, at) => sum + digit * weights[at % weights.length], 0);

export const gs1 = body => body + ((10 - (weighted(body, [3, 1]) % 10)) % 10);
export const fedex = body => body + ((weighted(body, [1, 3, 7]) % 11) % 10);
export const waybill = body => body + (body % 7);

export function ups(body) {
  const folded = body.replace(
    /[A-Z]/g,
    letter => (parseInt(letter, 36) - 8) % 10,
  );
  return `1Z${body}${(10 - (weighted(folded, [1, 2]) % 10)) % 10}`;
}

export function post(service, body, country) {
  const rest = weighted(body, [7, 9, 5, 3, 2, 4, 6, 8]) % 11;
  return service + body + [5, 0, 9, 8, 7, 6, 5, 4, 3, 2, 1][rest] + country;
}

const run = (alphabet, length) =>
  fc.noBias(
    fc.string({
      unit: fc.constantFrom(...alphabet),
      minLength: length,
      maxLength: length,
    }),
  );

export const digits = length => run('0123456789', length);
export const characters = length =>
  run('0123456789ABCDEFGHJKLMNPQRSTUVWXYZ', length);

export const SEEDED = { seed: 2027, numRuns: 300 };
