// Holds the serial reader against outside cases. Usage: node .ci/cases/tracking.js CASES_FOLDER
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { boxesInFrame } from '../../rules/serials/frame.js';
import { readSerial } from '../../rules/serials/readSerial.js';

const casesIn = name =>
  JSON.parse(readFileSync(path.join(process.argv[2], 'tracking', name)));

const namesCarrier = (reading, { carrier, alsoCarrier = [] }) =>
  [carrier, ...alsoCarrier].includes(reading.carrier);

test('every scan gives its typed number, and both name one box', () => {
  const wrong = casesIn('scans.json').filter(scan => {
    const reading = readSerial(scan.scanned);
    const typed = [scan.typed, ...(scan.alsoTyped ?? [])];
    return !(
      reading.kind === 'tracking' &&
      reading.checkDigit !== 'invalid' &&
      namesCarrier(reading, scan) &&
      typed.includes(reading.serial) &&
      typed.every(number => readSerial(number).key === reading.key)
    );
  });
  assert.deepEqual(wrong, []);
});

test('at least 98% of valid numbers get their carrier, without a question or a warning', t => {
  const valid = casesIn('numbers.json').filter(number => number.valid);
  const wrong = valid.filter(number => {
    const reading = readSerial(number.input);
    return (
      reading.kind !== 'tracking' ||
      reading.checkDigit === 'invalid' ||
      !namesCarrier(reading, number)
    );
  });
  t.diagnostic(`${valid.length - wrong.length} of ${valid.length}`);
  wrong.forEach(number => t.diagnostic(`missed ${number.input}`));
  assert.ok(wrong.length <= valid.length * 0.02);
});

test('a wrong check digit is never passed in silence', () => {
  const silent = casesIn('numbers.json').filter(number => {
    const { kind, checkDigit } = readSerial(number.input);
    return (
      number.checkDigit === 'wrong' &&
      kind === 'tracking' &&
      checkDigit !== 'invalid'
    );
  });
  assert.deepEqual(silent, []);
});

test('no other barcode is taken without a question', () => {
  const taken = casesIn('not-tracking.json').filter(
    ({ scanned, symbology, ambiguous }) =>
      readSerial(scanned, { symbology }).kind === 'tracking' ||
      (!ambiguous && readSerial(scanned).kind === 'tracking'),
  );
  assert.deepEqual(taken, []);
});

test('the two numbers of one label are one box, whatever else is in view', () => {
  const others = casesIn('not-tracking.json').map(code => code.scanned);
  for (const { numbers } of casesIn('same-box.json')) {
    const codes = [...others, ...numbers].map(value => ({ value }));
    const boxes = boxesInFrame(codes).map(box =>
      [box.reading.serial, ...box.alsoSerials].sort(),
    );
    assert.deepEqual(boxes, [[...numbers].sort()]);
  }
});
