import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookUp } from '../../rules/lookup/lookUp.js';
import { gs1 } from '../../rules/test/support/numbers.js';
import { sampleBoxPhoto } from '../samples/pictures.js';
import { sampleSerial } from '../samples/serials.js';
import { createReceipt, plantReceipt } from './support/builders.js';
import { phoneOf } from './support/phone-index.js';
import { lookedUp, registered } from './support/trackings.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const UPS = sampleSerial('UPS', 1);
const FEDEX = sampleSerial('FedEx', 1);
const FEDEX_SCAN = `9622001900000000000000${FEDEX}`;
const HOSTILE = [
  '%',
  '_',
  '%%%%',
  '1Z5%',
  '1Z5_MP',
  "' OR '1'='1",
  '"1ZT" OR',
  'NEAR(a b)*',
  '\\',
  '\x01\x1d\x7f',
  '😀😀😀',
];

async function receiptWith(admin, serials, details) {
  const trackingIds = [];
  for (const serial of serials) {
    trackingIds.push((await registered(admin, serial)).id);
  }
  return createReceipt(admin, { trackingIds, ...details });
}

async function searched(caller, q) {
  const { items } = await ok(caller.get('/receipts', { q }));
  return items.map(receipt => receipt.number);
}

test('a match answers on the spot, and a miss still reads the value', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const receipt = await plantReceipt(db, {
    agentId: agent.id,
    status: 'Located',
    location: 'B-12',
    tempCode: 'NEW-7K2Q',
  });
  const { id } = await registered(admin, FEDEX);
  await ok(admin.patch(`/trackings/${id}`, { receiptId: receipt.id }));

  const { matches, reading } = await ok(
    admin.get('/lookup', { value: FEDEX_SCAN }),
  );
  const [{ type, how, record }] = matches;
  assert.deepEqual(
    [type, how, record.carrier, record.status],
    ['tracking', 'exact', 'FedEx', 'Linked'],
  );
  assert.deepEqual(
    [record.receipt.number, record.receipt.location, record.receipt.agent.code],
    ['WR1001', 'B-12', agent.code],
  );
  assert.deepEqual(reading, {
    serial: FEDEX,
    carrier: 'FedEx',
    checkDigit: 'valid',
  });
  for (const value of ['wr 1001', 'new-7k2q']) {
    assert.deepEqual(await lookedUp(admin, value), ['exact WR1001']);
  }

  assert.deepEqual(await ok(admin.get('/lookup', { value: UPS })), {
    matches: [],
    reading: { serial: UPS, carrier: 'UPS', checkDigit: 'valid' },
  });
  assert.equal(
    (await ok(admin.get('/lookup', { value: '42010001' }))).reading,
    null,
  );
  await refused(agent.get('/lookup', { value: FEDEX }), 403);
});

test('the server and the phone find the same matches in the same order', async t => {
  const { admin } = await warehouseFor(t);
  const smartPost = gs1('926129000000000000044').slice(2);
  await receiptWith(admin, [
    'BOX881001',
    'BOX100199',
    'BOX771001',
    UPS,
    smartPost,
  ]);
  const expected = {
    1001: [
      'partial WR1001',
      'partial BOX771001',
      'partial BOX881001',
      'partial BOX100199',
    ],
    wr10: ['partial WR1001'],
    '771OO1': ['near BOX771001'],
    926129: [`partial ${smartPost}`],
    [UPS.slice(-4)]: [`partial ${UPS}`],
    [UPS.slice(4, 13)]: [`partial ${UPS}`],
    [UPS.replace('T3', '3T')]: [`near ${UPS}`],
    [UPS.slice(0, -3) + UPS.slice(-2)]: [`near ${UPS}`],
    ...Object.fromEntries(HOSTILE.map(value => [value, []])),
  };
  const phone = phoneOf(admin);
  await phone.catchUp();
  for (const [value, matches] of Object.entries(expected)) {
    assert.deepEqual(await lookedUp(admin, value), matches, value);
    const offline = (await lookUp(value, phone.index)).matches;
    assert.deepEqual(
      offline.map(
        ({ how, record }) => `${how} ${record.number ?? record.serial}`,
      ),
      matches,
      value,
    );
  }
  for (const query of [{ value: '9'.repeat(10_000) }, { value: 'A\0B' }, {}]) {
    await refused(admin.get('/lookup', query), 400);
  }
});

test('receipts are searched by their number, a tracking number or both', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const [agent, stranger] = [await addAgent(), await addAgent()];
  await receiptWith(admin, [UPS], { agentId: agent.id });
  const second = await receiptWith(admin, [FEDEX], {
    agentId: agent.id,
    tempCode: 'NEW-7K2Q',
  });
  const expected = {
    'wr 100': ['WR1002', 'WR1001'],
    1002: ['WR1002'],
    'new 7k2q': ['WR1002'],
    '1z': ['WR1001'],
    [UPS.slice(3, 11).toLowerCase()]: ['WR1001'],
    [UPS.replaceAll('0', 'O').replaceAll('1', 'I')]: ['WR1001'],
    [FEDEX_SCAN]: ['WR1002'],
    [`wr 1002 ${FEDEX.replace(/(.{4})/g, '$1 ')}`]: ['WR1002'],
    [`${UPS} 1001`]: ['WR1001'],
    [`WR1001 ${FEDEX}`]: [],
    ...Object.fromEntries(HOSTILE.map(q => [q, []])),
  };
  for (const [q, numbers] of Object.entries(expected)) {
    const found = [
      await searched(agent, q),
      await searched(admin, q),
      await searched(stranger, q),
    ];
    assert.deepEqual(found, [numbers, numbers, []], q);
  }

  await ok(
    admin.patch(`/trackings/${second.trackings[0].id}`, { receiptId: null }),
  );
  assert.deepEqual(
    [await searched(agent, FEDEX), await searched(admin, FEDEX)],
    [[], []],
  );
});

test('a barcode in a picture is looked up, and finds the receipt whose photo shows it', async t => {
  const { admin, runJobs } = await warehouseFor(t);
  const file = await sampleBoxPhoto({ barcode: FEDEX_SCAN });
  const receipt = await createReceipt(admin);
  await ok(
    admin.upload('/attachments', {
      parentType: 'receipt',
      parentId: receipt.id,
      kind: 'photo',
      file,
    }),
  );
  await runJobs();
  assert.deepEqual(await lookedUp(admin, FEDEX), ['photo WR1001']);

  await registered(admin, FEDEX);
  const { matches, boxes } = await ok(admin.upload('/lookup/photo', { file }));
  assert.deepEqual(
    [matches[0].how, matches[0].record.serial, boxes.length],
    ['exact', FEDEX, 1],
  );
  assert.deepEqual(
    await ok(admin.upload('/lookup/photo', { file: await sampleBoxPhoto() })),
    {
      matches: [],
      reading: null,
      boxes: [],
    },
  );
  await refused(
    admin.upload('/lookup/photo', { file: Buffer.from('no picture') }),
    422,
  );
});
