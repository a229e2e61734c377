import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MOST_MATCHES, loneExactMatch, lookUp } from '../lookup/lookUp.js';
import { createMemoryIndex } from '../lookup/memoryIndex.js';
import { readReceiptSearch } from '../lookup/receiptSearch.js';
import { SEEDED, digits, gs1, ups } from './support/numbers.js';

const UPS = ups('5AMP1E030000042');

function indexOf(serials, numbers = []) {
  const index = createMemoryIndex();
  serials.forEach(serial =>
    index.putTracking({ id: serial, serial, alsoSerials: [] }),
  );
  numbers.forEach(number => index.putReceipt({ id: number, number }));
  return index;
}

const found = async (text, index) =>
  (await lookUp(text, index)).matches.map(
    ({ how, record }) => `${how} ${record.id}`,
  );

test('a receipt number comes first and opens by itself', async () => {
  const { matches } = await lookUp(
    'wr 1042',
    indexOf(['WR1042'], ['WR1042', 'WR10420']),
  );
  assert.equal(loneExactMatch(matches).type, 'receipt');
});

test('bare digits offer the receipt, then endings, then other parts, and open nothing', async () => {
  const index = indexOf(['BOX771042', 'BOX881042', 'BOX104299'], ['WR1042']);
  assert.deepEqual(await found('1042', index), [
    'partial WR1042',
    'partial BOX881042',
    'partial BOX771042',
    'partial BOX104299',
  ]);
  const { matches } = await lookUp('1042', indexOf([], ['WR1042']));
  assert.equal(loneExactMatch(matches), null);
  assert.deepEqual(matches[0].matched, { text: 'WR1042', mark: [2, 6] });
});

test('an unfinished receipt number offers the lowest that start so', async () => {
  const numbers = Array.from({ length: 30 }, (_, at) => `WR${1010 + at}`);
  assert.deepEqual(
    await found('wr10', indexOf([], [...numbers].reverse())),
    numbers.slice(0, MOST_MATCHES).map(number => `partial ${number}`),
  );
});

test('O for 0 and I for 1 give suggestions', async () => {
  const index = indexOf([UPS], ['WR1042']);
  assert.deepEqual(
    await found(UPS.replace(/0/g, 'o').replace(/1/g, 'I'), index),
    [`near ${UPS}`],
  );
  assert.deepEqual(await found('WRIO42', index), ['near WR1042']);
});

test('one wrong, missing, extra or swapped digit anywhere still finds the box', async () => {
  const slips = [
    (head, [a, ...rest]) => head + ((Number(a) + 1) % 10) + rest.join(''),
    (head, tail) => head + tail.slice(1),
    (head, tail) => `${head}7${tail}`,
    (head, [a, b = '', ...rest]) => head + b + a + rest.join(''),
  ];
  await fc.assert(
    fc.asyncProperty(
      digits(17),
      fc.nat(21),
      fc.constantFrom(...slips),
      async (body, at, slip) => {
        const serial = gs1(`9400${body}`);
        const { matches } = await lookUp(
          slip(serial.slice(0, at), serial.slice(at)),
          indexOf([serial, UPS]),
        );
        assert.deepEqual(
          matches.map(match => match.record.id),
          [serial],
        );
      },
    ),
    SEEDED,
  );
});

test('two slips, wildcards and overlong text are a miss', async () => {
  const index = indexOf([UPS], ['WR1042']);
  for (const text of [
    UPS.replace('5A', '77'),
    '%',
    '1Z%',
    '____',
    'WR%',
    "' OR 1=1",
    '\0',
    '',
    '1'.repeat(10_000),
  ]) {
    assert.deepEqual(await found(text, index), [], text);
  }
});

test('the index follows changes and removals', async () => {
  const index = indexOf([UPS]);
  const other = gs1('9261290000000000000000044');
  index.putTracking({ id: UPS, serial: UPS, alsoSerials: [other] });
  assert.deepEqual(await found(other, index), [`exact ${UPS}`]);
  index.removeTracking(UPS);
  assert.deepEqual(
    [await found(UPS, index), await found('5AMP', index)],
    [[], []],
  );
});

test('a search may hold a receipt number, a tracking number or both', () => {
  assert.deepEqual(readReceiptSearch('wr 104'), [
    { serial: 'WR104' },
    { number: 'WR104' },
  ]);
  const both = { number: 'WR1042', serial: UPS };
  for (const text of [
    `wr 1042 ${UPS}`,
    `${UPS}, WR1042`,
    `WR1042 tracking: ${UPS}`,
  ]) {
    const ways = readReceiptSearch(text);
    assert.deepEqual(ways.at(-1), both);
    assert.ok(!ways.some(way => way.serial === UPS && !way.number));
  }
});
