import fc from 'fast-check';
import { plainJpeg } from './pictures.js';

// prettier-ignore
const ODD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'AB\udc00CD12', '\r\nBcc: a@example.com', '\u202e\u200b', '😀'.repeat(61), 'ß'.repeat(10),
  "José O'Brien <b>", '李明', '%', '_', '\\', '"', "' or 1=1 --", '"a" OR *', '${path}', '../..', '__proto__', 'constructor',
  'null', 'true', '-0', '1e999', 'NaN', '1,250', '1.250,00', '0x10', '9'.repeat(40), '2027-02-30', '0001-01-01',
  '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z', '2027-01-06T', ',', 'Open,,', 'WR1001', 'WR 1001 1Z', 'NEW-AAAA',
  ']C1', '[)>\x1e06\x1d', 'https://example.com/track?number=', 'tracking # '.repeat(180), '1 '.repeat(1000), 'ﷺ'.repeat(2000),
];

const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.constantFrom(121, 2001, 20_001).map(length => 'A'.repeat(length)),
);

const oddNumber = fc.oneof(
  fc.constantFrom(0, -1, 0.0001, 0.005, 2 ** 31, 2 ** 53, 1e21, 1e308, 5e-324),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);

const oddValue = fc.oneof(
  { weight: 4, arbitrary: oddText },
  oddNumber,
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], [{}]),
  fc.jsonValue({ maxDepth: 3 }),
  fc.constant(Array(600).fill('x')),
);

// Shaped like the cursors of lists and of the offline feed, with anything inside.
const mark = fc.record({
  horizon: fc.oneof(fc.nat(), oddValue),
  cutoff: fc.oneof(fc.constant('2027-01-06'), oddValue),
});
const encoded = place =>
  Buffer.from(JSON.stringify(place) ?? '').toString('base64url');
const listCursor = fc
  .array(fc.oneof(fc.maxSafeInteger(), oddValue), { maxLength: 3 })
  .map(encoded);
const forgedCursor = fc.oneof(
  listCursor,
  fc
    .record(
      {
        since: mark,
        start: mark,
        step: fc.nat(3),
        page: fc.oneof(listCursor, fc.constant({ length: 2 ** 31 }), oddValue),
      },
      { requiredKeys: ['step'] },
    )
    .map(encoded),
);

// What the schema describes, which the route's rules may still refuse.
function describedValue(schema, ids) {
  const { minimum = 0, maximum = 1000, maxLength = 30 } = schema;
  const [type] = [schema.type].flat();
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.format === 'uuid') {
    return fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...ids) },
      fc.uuid(),
    );
  }
  const within = inner =>
    fc.oneof({ weight: 6, arbitrary: describedValue(inner, ids) }, oddValue);
  const makers = {
    boolean: () => fc.boolean(),
    number: () =>
      fc.oneof(
        fc.constantFrom(minimum, maximum),
        fc.integer({ min: minimum, max: maximum }),
      ),
    string: () =>
      fc.string({
        unit: 'grapheme',
        minLength: 1,
        maxLength: Math.min(maxLength, 30),
      }),
    array: () => fc.array(within(schema.items), { maxLength: 4 }),
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, inner]) => [
            name,
            within(inner),
          ]),
        ),
      ),
  };
  return makers[type]();
}

const jpeg = await plainJpeg();

// A picture cut short or with a few bytes changed, or no picture at all.
const oddFile = fc.oneof(
  fc.nat(jpeg.length).map(length => jpeg.subarray(0, length)),
  fc
    .array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { maxLength: 4 })
    .map(changes => {
      const damaged = Buffer.from(jpeg);
      changes.forEach(([at, byte]) => (damaged[at] = byte));
      return damaged;
    }),
  fc.uint8Array(),
  fc.constant(undefined),
);

function fieldValue(name, schema, ids) {
  if (name === 'file') {
    return oddFile;
  }
  return fc.oneof(
    name === 'cursor' ? forgedCursor : describedValue(schema, ids),
    oddValue,
  );
}

// Only what Node would let through in a header.
const headerText = oddText.map(text =>
  text.replace(/[^\x20-\x7e\xa0-\xff]/g, '?').slice(0, 4000),
);

const oddHeaders = fc.record(
  {
    'idempotency-key': fc.oneof(fc.uuid(), headerText),
    'happened-at': fc.oneof(
      fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
      headerText,
    ),
    'content-type': fc.constantFrom(
      'text/plain',
      'application/json; charset=utf-16',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      ';',
    ),
    'x-forwarded-for': headerText,
  },
  { requiredKeys: [] },
);

const rarely = arbitrary =>
  fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, arbitrary);

/*
 * Ways to spoil a good request for this route: a few `fields` replaced, and at
 * times odd `headers`, another `id` in the path or a `body` that is no object.
 */
export function spoilings(route, ids) {
  const fields = Object.entries(route.input.properties).map(([name, schema]) =>
    fc.tuple(fc.constant(name), fieldValue(name, schema, ids)),
  );
  const stranger = fc.tuple(
    fc.constantFrom('constructor', 'toString', 'seq', 'agentId', 'length'),
    oddValue,
  );
  return fc.record({
    fields: fc
      .array(fc.oneof(...fields, ...fields, stranger), { maxLength: 3 })
      .map(Object.fromEntries),
    headers: rarely(oddHeaders),
    id: rarely(
      fc.oneof(
        fc.constantFrom(...ids),
        oddText.map(text =>
          encodeURIComponent(text.toWellFormed().slice(0, 300)),
        ),
      ),
    ),
    body: rarely(rarely(oddValue.map(value => JSON.stringify(value) ?? '{'))),
  });
}
