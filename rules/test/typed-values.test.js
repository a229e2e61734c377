import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readDay } from '../dates.js';
import { lineCents, totalCents } from '../money.js';
import { numberAsTyped, readNumber } from '../numbers.js';
import { choice, day, dollars, wholeNumber } from '../schemas/fields.js';
import { volumeCuFt } from '../volume.js';

test('numbers are read as people mean them', () => {
  const meanings = {
    '12,5': 12.5,
    ' 12.5 ': 12.5,
    0.125: 0.125,
    ',5': 0.5,
    '$1,250.00': 1250,
    '1.250,00': 1250,
    '1\u00a0250,50': 1250.5,
    '1,250,000': 1_250_000,
    1250.125: 1250.125,
    '20 USD': 20,
  };
  for (const [typed, value] of Object.entries(meanings)) {
    assert.deepEqual(readNumber(typed), { value }, typed);
  }
});

test('a number that can be read two ways says so', () => {
  for (const typed of ['1,250', '1.250', '$12,500']) {
    assert.match(readNumber(typed).problem, /two ways/);
  }
});

test('other text is not a number', () => {
  for (const typed of ['', 'abc', '1e3', '1,2,3', '12 5', '0x10', '1.2.3']) {
    assert.match(readNumber(typed).problem, /Enter a number/, typed);
  }
});

test('a stored number comes back from a form unchanged', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), thousandths => {
      const value = thousandths / 1000;
      assert.deepEqual(readNumber(numberAsTyped(value)), { value });
    }),
    { seed: 1 },
  );
});

test('days are read in the usual spellings', () => {
  for (const typed of [
    '2027-01-16',
    '2027/1/16',
    '20270116',
    '16 jan 2027',
    '16-Jan-27',
    'January 16th, 2027',
    '16.01.2027',
    ' 1/16/2027 ',
  ]) {
    assert.deepEqual(readDay(typed), { value: '2027-01-16' }, typed);
  }
});

test('an ambiguous or impossible day is refused with the cause', () => {
  assert.match(readDay('01/02/2027').problem, /01 Feb 2027 or 02 Jan 2027/);
  for (const typed of ['2027-02-30', '01/02/27', 'soon']) {
    assert.match(readDay(typed).problem, /Enter a date/, typed);
  }
});

test('each invoice line rounds half up', () => {
  const line = { qty: 0.5, unitPrice: 2.01 };
  assert.equal(lineCents(line), 101);
  assert.equal(totalCents([line, line]), 202);
});

test('volume is in cubic feet, and needs all three sides', () => {
  assert.equal(volumeCuFt({ lengthIn: 12, widthIn: 10, heightIn: 8 }), 0.56);
  assert.equal(volumeCuFt({ lengthIn: 12, widthIn: 10, heightIn: null }), null);
});

test('fields clean what is typed and explain what they refuse', () => {
  assert.equal(dollars().validateSync('$1,250.50'), 1250.5);
  assert.equal(dollars().validateSync('  '), null);
  assert.equal(choice(['FedEx']).validateSync(' fedex'), 'FedEx');
  assert.equal(day().validateSync('6 Jan 2027'), '2027-01-06');
  assert.throws(() => dollars().validateSync('1,250'), /two ways/);
  assert.throws(() => dollars().validateSync(0.125), /at most 2 decimals/);
  assert.throws(() => wholeNumber().validateSync('1,5'), /whole number/);
  assert.throws(() => day().validateSync('3/4/2027'), /month as a word/);
});
