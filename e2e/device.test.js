/* global device, heard, pad, photo, show */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { buildDevicePage } from './support/device-page/build.js';
import { preparePreview } from './support/preview.js';

const startWarehouse = await preparePreview({
  previewDir: await buildDevicePage(),
});
const phoneFor = async t => (await startWarehouse(t)).openPhone();

const hear = (page, wanted) =>
  page.waitForFunction(
    json => heard.some(value => JSON.stringify(value) === json),
    JSON.stringify(wanted),
  );

/** A see-through page with a black left half. */
const halfBlack = (width, height) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="50%" height="100%"/></svg>`,
    ),
  );

async function shrunk({ page, givePhoto }, bytes, options) {
  await givePhoto(page.getByRole('button'), bytes);
  const stored = await page.evaluate(async shrinkOptions => {
    const { uri } = await device.shrinkPicture(
      (await photo).uri,
      shrinkOptions,
    );
    await device.keepFile('page.jpg', uri);
    const part = await device.filePart('page.jpg', 'image/jpeg');
    return [...new Uint8Array(await part.arrayBuffer())];
  }, options);
  const picture = sharp(Buffer.from(stored));
  const { format, width, height, exif } = await picture.metadata();
  const corners = await picture
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return {
    format,
    width,
    height,
    exif,
    dark: [...corners].map(value => Number(value < 128)).join(''),
  };
}

test('photos come out upright, within the limit, on white and without metadata', async t => {
  const phone = await phoneFor(t);
  const plain = { format: 'jpeg', exif: undefined };
  const sideways = halfBlack(2400, 1800)
    .flatten({ background: 'white' })
    .withMetadata({ orientation: 6 });
  assert.deepEqual(await shrunk(phone, await sideways.jpeg().toBuffer()), {
    ...plain,
    width: 1200,
    height: 1600,
    dark: '1100',
  });
  assert.deepEqual(
    await shrunk(phone, await halfBlack(300, 200).png().toBuffer(), {
      rotation: 270,
    }),
    { ...plain, width: 200, height: 300, dark: '0011' },
  );

  for (const [content, sentence] of [
    ['', /empty/],
    ['no picture', /could not be read/],
  ]) {
    await phone.givePhoto(phone.page.getByRole('button'), Buffer.from(content));
    assert.match(await phone.page.evaluate(() => photo), sentence);
  }
});

test('files and the secret survive a reload with no server, and a file can be shared', async t => {
  const { page, goOffline } = await phoneFor(t);
  await page.evaluate(async () => {
    await device.saveSecret('token');
    await device.writeText('a/draft', 'Nº 7');
    await device.writeText('b/kept', 'old');
    await device.moveFile('a/draft', 'b/kept');
    await device.writeBase64('bb/gone', 'AP8H');
    await device.removeFolder('bb');
    device.onNetworkChange(connected => heard.push(connected));
  });
  await goOffline();
  await hear(page, false);
  await page.reload();

  const found = await page.evaluate(async () => [
    await device.readSecret(),
    (await device.listFiles('b')).map(({ name, size }) => [name, size]),
    await device.readText('a/draft'),
    await device.fileExists('bb/gone'),
  ]);
  assert.deepEqual(found, ['token', [['b/kept', 5]], null, false]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(() =>
      device.shareFile({ name: 'b/kept', as: 'WR1001-1.txt' }),
    ),
  ]);
  assert.equal(download.suggestedFilename(), 'WR1001-1.txt');
  assert.equal(await readFile(await download.path(), 'utf8'), 'Nº 7');
});

test('the scanner reads one label after another, with no server', async t => {
  const { page, showBarcodes, goOffline } = await phoneFor(t);
  await goOffline();
  await page.evaluate(() => show('CodeCamera', { active: true, torch: true }));
  const labels = [
    ['code128', '1Z999AA10123456784', 'code-128'],
    ['qrcode', 'WR1001', 'qr'],
    ['code39', 'WR1002', 'code-39'],
    ['pdf417', 'WR1003', 'pdf-417'],
    ['datamatrix', 'WR1004', 'data-matrix'],
    ['azteccode', 'WR1005', 'aztec'],
    [
      'gs1-128',
      '(420)33101(94)00100000000000000006',
      'code-128',
      '42033101\x1d9400100000000000000006',
    ],
  ];
  for (const [format, value, symbology, read = value] of labels) {
    await showBarcodes({ value, format });
    await hear(page, [{ value: read, symbology }]);
  }
  await showBarcodes('WR2001', 'WR2002', { value: 'WR2003', format: 'qrcode' });
  await page.waitForFunction(() => heard.at(-1).length === 3);
});

test('a refused camera is reported', async t => {
  const { page, denyCamera, allowCamera } = await phoneFor(t);
  const answers = () =>
    page.evaluate(async () => [
      await device.askForCamera(),
      await device.cameraAllowed(),
    ]);
  await denyCamera();
  assert.deepEqual(await answers(), [false, false]);
  await page.evaluate(() => show('CodeCamera', { active: true }));
  await hear(page, 'Camera access is needed to scan or photograph');
  await allowCamera();
  assert.deepEqual(await answers(), [true, true]);
});

test('the pad takes a line for a signature, but not a dot', async t => {
  const { page, sign } = await phoneFor(t);
  await page.evaluate(() => show('SignaturePad'));
  await page.locator('canvas').tap();
  await sign();
  await page.waitForFunction(() => heard.length === 3);
  await page.evaluate(() => pad.current.clear());

  const [blank, dot, line, cleared] = await page.evaluate(() => heard);
  assert.deepEqual([blank, dot, cleared], [null, null, null]);
  const { channels } = await sharp(
    Buffer.from(line.split(',')[1], 'base64'),
  ).stats();
  assert.deepEqual([channels[3].min, channels[3].max], [0, 255]);
});

test('position, ids and the server address come from the browser', async t => {
  const { url, openPhone } = await startWarehouse(t);
  const { page } = await openPhone();
  assert.equal(await page.evaluate(() => device.defaultServerAddress), url);
  assert.match(await page.evaluate(() => device.newId()), /^[\da-f-]{36}$/);
  assert.deepEqual(await page.evaluate(() => device.findPosition()), {
    lat: 25.8,
    lon: -80.3,
  });
  const refused = await openPhone({ permissions: [] });
  assert.equal(await refused.page.evaluate(() => device.findPosition()), null);
});
