import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupSerial, groupedRuns } from '../serials/grouping.js';
import { readSerial } from '../serials/readSerial.js';
import { readReceiptNumber } from '../serials/receiptNumber.js';
import {
  SEEDED,
  characters,
  digits,
  fedex,
  gs1,
  post,
  ups,
  waybill,
} from './support/numbers.js';

const GS = '\x1d';
const envelope = (...fields) => `[)>\x1e01${GS}${fields.join(GS)}\x1e\x04`;
const UPS = ups('5AMP1E030000042');

const upsNumbers = service =>
  fc
    .tuple(characters(6), digits(7))
    .map(([shipper, box]) => ups(shipper + service + box));
const uspsNumbers = (start, length) =>
  digits(length - start.length - 1).map(rest => gs1(start + rest));
const fedexNumbers = digits(10).map(rest => fedex(`7${rest}`));
const maxiCode = serviceClass => number =>
  envelope(
    '96100010000',
    '840',
    serviceClass,
    `1Z${number.slice(10)}`,
    'UPSN',
    number.slice(2, 8),
    '006',
  );

// [shape, carrier, the number that the customer has, what the barcode or label gives]
// prettier-ignore
const SHAPES = [
  ['UPS with a scanner prefix', 'UPS', upsNumbers('03'), number => `]C0${number}`],
  ['UPS as printed, lower case', 'UPS', upsNumbers('03'), number => groupSerial(number).toLowerCase()],
  ['UPS MaxiCode', 'UPS', upsNumbers('03'), maxiCode('003')],
  ['UPS SurePost MaxiCode', 'UPS', upsNumbers('YW'), maxiCode('988')],
  ['UPS link', 'UPS', upsNumbers('01'), number => `https://www.ups.com/track?at=1799230000&tracknum=${number}&x=1`],
  ['USPS after a ZIP and GS', 'USPS', uspsNumbers('9400', 22), (number, more) => `]C1420${more.slice(0, 5)}${GS}${number}`],
  ['USPS after a ZIP+4 and GS', 'USPS', uspsNumbers('9361', 26), (number, more) => `]d2420${more.slice(0, 9)}${GS}${number}`],
  ['USPS straight after a ZIP', 'USPS', uspsNumbers('9205', 22), (number, more) => `420${more.slice(0, 5)}${number}`],
  ['USPS straight after a ZIP+4', 'USPS', uspsNumbers('9505', 22), (number, more) => `420${more.slice(0, 9)}${number}`],
  ['USPS 26 straight after a ZIP', 'USPS', uspsNumbers('9202', 26), (number, more) => `C1420${more.slice(0, 5)}${number}`],
  ['USPS in brackets', 'USPS', uspsNumbers('9114', 22), number => `(91)${number.slice(2)}`],
  ['USPS from abroad', 'USPS', digits(8).map(body => post('EC', body, 'US')), groupSerial],
  ['SmartPost', 'USPS', uspsNumbers('92612', 22).map(number => number.slice(2)), (number, more) => `420${more.slice(0, 5)}92${number}`],
  ['FedEx 34', 'FedEx', fedexNumbers, (number, more) => `1${more.slice(0, 19)}00${number}`],
  ['FedEx Ground 34', 'FedEx', fedexNumbers, (number, more) => `96${more.slice(0, 18)}00${number}`],
  ['FedEx 32', 'FedEx', fedexNumbers, (number, more) => `3${more.slice(0, 15)}${number}${more.slice(16)}`],
  ['FedEx Ground 22', 'FedEx', digits(14).map(gs1), (number, more) => `96${more.slice(0, 5)}${number}`],
  ['FedEx 16', 'FedEx', fedexNumbers, number => `${number}0430`],
  ['FedEx Codabar', 'FedEx', fedexNumbers, (number, more) => `c${number}${more.slice(0, 4)}d`],
  ['FedEx Express PDF417', 'FedEx', fedexNumbers, (number, more) => envelope('0210001', '840', '01', `${number}0201`, 'FDE', more.slice(0, 9))],
  ['FedEx Ground PDF417', 'FedEx', fedexNumbers, (number, more) => envelope('0210001', '840', '019', number, 'FDEG', more.slice(0, 7))],
  ['FedEx in a sentence', 'FedEx', fedexNumbers, number => `Order 5521 shipped. Tracking #: ${groupSerial(number)}, due 8 Jan`],
  ['DHL piece', 'DHL', digits(18).map(rest => `JD${rest}`), number => `J${number}`],
  ['DHL piece as printed', 'DHL', digits(18).map(rest => `JD${rest}`), number => `(J) ${groupSerial(number)}`],
  ['DHL waybill', 'DHL', digits(8).map(rest => waybill(`6${rest}`)), number => `WAYBILL ${groupSerial(number)}`],
  ['Amazon link', 'Amazon', digits(12).map(rest => `TBA${rest}`), number => `https://track.amazon.com/tracking/${number}?ref=x`],
];

for (const [shape, carrier, numbers, scanOf] of SHAPES) {
  test(`${shape}: the scan and the typed number are one box`, () => {
    fc.assert(
      fc.property(numbers, digits(20), (typed, more) => {
        const reading = readSerial(scanOf(typed, more));
        assert.equal(reading.kind, 'tracking');
        assert.equal(reading.carrier, carrier);
        assert.notEqual(reading.checkDigit, 'invalid');
        assert.ok(reading.forms.includes(typed));
        assert.equal(reading.key, readSerial(typed).key);
        assert.equal(reading.key, readSerial(reading.serial).key);
      }),
      SEEDED,
    );
  });
}

test('a barcode that splits both ways after its ZIP code answers to both numbers', () => {
  const short = gs1('920559000042000000001');
  const reading = readSerial(`420100019300${short}`);
  assert.equal(reading.serial, short);
  assert.equal(readSerial(`9300${short}`).key, reading.key);
});

test('a mistyped last digit is never passed in silence', () => {
  const numbers = fc.oneof(
    upsNumbers('03'),
    uspsNumbers('9400', 22),
    fedexNumbers,
  );
  fc.assert(
    fc.property(numbers, fc.integer({ min: 1, max: 9 }), (number, slip) => {
      const { kind, checkDigit } = readSerial(
        number.slice(0, -1) + ((Number(number.at(-1)) + slip) % 10),
      );
      assert.ok(checkDigit === 'invalid' || kind === 'other');
    }),
    SEEDED,
  );
});

test('pasted text loses its caption, its odd spaces and its quotes', () => {
  const spaced = UPS.replace(/(.{4})/g, '$1\u00a0\u200b');
  for (const text of [
    spaced,
    `Tracking #: ${spaced}\r\n`,
    `UPS tracking no. ${UPS}.`,
    `${UPS} (UPS)`,
    `"${UPS}"`,
    UPS.replace('1Z', '１Ｚ–'),
  ]) {
    assert.equal(readSerial(text).serial, UPS, text);
  }
});

test('ZIP, product and carton codes are never plain tracking numbers', () => {
  const codes = fc.oneof(
    digits(5).map(zip => [`420${zip}`]),
    digits(9).map(zip => [`]C1420${zip}`]),
    digits(7).map(place => [`421${place}`]),
    digits(11).map(body => [gs1(body), { symbology: 'upc-a' }]),
    digits(11).map(body => [`]E0${gs1(body)}`]),
    digits(12).map(body => [gs1(body)]),
    digits(13).map(body => [gs1(body)]),
    digits(16).map(body => [gs1(`001${body}`)]),
    characters(7).map(rest => [`X00${rest}`]),
    digits(10).map(page => [`https://example.com/offer/${page}`]),
  );
  fc.assert(
    fc.property(codes, code => {
      const { kind, looksLike } = readSerial(...code);
      assert.ok(looksLike && ['other', 'doubtful'].includes(kind));
    }),
    SEEDED,
  );
});

test('any text gives a reading, whose serial reads as the same box', () => {
  const pieces = fc.constantFrom(
    GS,
    '[)>',
    ']C1',
    '420',
    '1Z',
    '92',
    'FDE',
    'UPSN',
    'https://',
    'track',
    '=',
    '%',
    ' ',
    '\0',
    'Tracking',
  );
  const texts = fc
    .array(fc.oneof(pieces, digits(6), fc.string({ unit: 'binary' })))
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(texts, text => {
      const { kind, serial, key, forms } = readSerial(text);
      assert.ok(forms.includes(key) && !serial.includes('\0'));
      if (kind === 'tracking') {
        assert.equal(readSerial(serial).key, key);
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  assert.equal(readSerial('9'.repeat(10_000)).serial, '');
});

test('receipt numbers are read however they are typed', () => {
  for (const text of ['wr 1042', 'WR-1042', ' WR#1042\n', ']C0WR1042']) {
    assert.equal(readReceiptNumber(text), 'WR1042');
  }
  assert.equal(readReceiptNumber('new 7k2q'), 'NEW-7K2Q');
  for (const text of ['1042', 'WR', post('WR', '12345678', 'GB')]) {
    assert.equal(readReceiptNumber(text), null);
  }
});

test('a serial is grouped as printed, with the matched part marked', () => {
  assert.equal(groupSerial('1Z5AMP1E0300000421'), '1Z 5AM P1E 03 0000 0421');
  assert.deepEqual(groupedRuns('770000001234', [4, 10]), [
    { text: '7700 ', marked: false },
    { text: '0000 12', marked: true },
    { text: '34', marked: false },
  ]);
});
