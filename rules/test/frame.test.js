import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxesInFrame } from '../serials/frame.js';
import { fedex, gs1, ups, waybill } from './support/numbers.js';

const GROUND = ups('5AMP1E030000042');
const SUREPOST = ups('5AMP1EYW0000043');
const HAND_OFF = gs1('9261290000000000000000044');
const WAYBILL = waybill('600000045');
const PIECES = ['JD014600000000000046', 'JD014600000000000047'];
const FEDEX = fedex('77000000048');

const boxesOf = (codes, options) =>
  boxesInFrame(
    codes.map(code =>
      typeof code === 'string' ? { value: code, symbology: 'code-128' } : code,
    ),
    options,
  ).map(box => [box.receiptNumber ?? box.reading.serial, ...box.alsoSerials]);

test('the tracking barcode wins over ZIP and product codes, in any order', () => {
  const codes = [
    '42010001',
    { value: gs1('03600000001'), symbology: 'upc-a' },
    GROUND,
    { value: null },
  ];
  assert.deepEqual(boxesOf(codes), [[GROUND]]);
  assert.deepEqual(boxesOf(codes.reverse()), [[GROUND]]);
});

test('a lone ZIP code comes back, to be asked about', () => {
  assert.equal(boxesInFrame([{ value: '42010001' }])[0].kind, 'other');
  assert.deepEqual(boxesInFrame([]), []);
});

test('our own label wins, except at registration', () => {
  assert.deepEqual(boxesOf([GROUND, 'WR1042']), [['WR1042']]);
  assert.deepEqual(boxesOf([GROUND, 'WR1042'], { prefer: 'tracking' }), [
    [GROUND],
  ]);
});

test('two barcodes of one number are one box', () => {
  assert.deepEqual(boxesOf([`9622001900000000000000${FEDEX}`, FEDEX]), [
    [FEDEX],
  ]);
});

test('the two numbers of a SurePost or DHL label are one box', () => {
  assert.deepEqual(boxesOf([`42010001\x1d${HAND_OFF}`, SUREPOST]), [
    [SUREPOST, HAND_OFF],
  ]);
  assert.deepEqual(boxesOf([WAYBILL, `J${PIECES[0]}`]), [[PIECES[0], WAYBILL]]);
});

test('two boxes are a question, and are never merged', () => {
  for (const codes of [
    [GROUND, FEDEX],
    [GROUND, HAND_OFF],
    [SUREPOST, ups('5AMP1EYW0000049'), HAND_OFF],
    [...PIECES, WAYBILL],
  ]) {
    assert.deepEqual(
      boxesOf(codes),
      codes.map(code => [code]),
    );
  }
});
