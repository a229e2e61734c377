import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { acceptPhoto, acceptSignature } from '../pictures/accept.js';
import { readPictureBarcodes } from '../pictures/examine.js';
import {
  sampleBarcode,
  sampleBoxPhoto,
  samplePage,
  sampleSignature,
} from '../samples/pictures.js';
import { padWith, plain, plainJpeg } from './support/pictures.js';

const sizeOf = async bytes => {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
};

/** The brightness of the four quarters, as 0 for dark and 1 for light. */
async function quartersOf(jpeg) {
  const pixels = await sharp(jpeg)
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return [...pixels].map(pixel => Math.round(pixel / 255));
}

describe('a photo', () => {
  test('keeps its bytes when it is ready, and gets a thumbnail', async () => {
    const page = await samplePage();
    const { file, thumbnail } = await acceptPhoto(page);
    assert.ok(file.equals(page));
    assert.deepEqual(await sizeOf(thumbnail), [247, 320]);
  });

  test('loses location, comments and trailing bytes, but no quality', async () => {
    const tagged = await sharp(await sampleBoxPhoto())
      .withExif({ IFD0: { Make: 'PRIVATE' }, IFD3: { GPSLatitudeRef: 'N' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">PRIVATE</x:xmpmeta>')
      .jpeg({ progressive: true })
      .toBuffer();
    const { file } = await acceptPhoto(
      Buffer.concat([
        tagged.subarray(0, 2),
        Buffer.from('\xff\xfe\x00\x09PRIVATE', 'latin1'),
        tagged.subarray(2),
        Buffer.from('<script>PRIVATE</script>'),
      ]),
    );
    assert.ok(!file.includes('PRIVATE'));
    assert.equal((await sharp(file).metadata()).exif, undefined);
    const pixelsOf = jpeg => sharp(jpeg).raw().toBuffer();
    assert.ok((await pixelsOf(file)).equals(await pixelsOf(tagged)));
  });

  // Where a camera stores the picture's dark top left quarter, by orientation.
  const STORED_CORNERS = [
    'northwest',
    'northeast',
    'southeast',
    'southwest',
    'northwest',
    'southwest',
    'southeast',
    'northeast',
  ];
  for (const [index, gravity] of STORED_CORNERS.entries()) {
    const orientation = index + 1;
    test(`ends upright from EXIF orientation ${orientation}`, async () => {
      for (const [sent, stored] of [
        [
          [300, 200],
          [300, 200],
        ],
        [
          [1800, 1200],
          [1600, 1067],
        ],
      ]) {
        const [width, height] = orientation > 4 ? sent.toReversed() : sent;
        const input = await plainJpeg(width / 2, height / 2, 'black');
        const { file } = await acceptPhoto(
          await plain(width, height)
            .composite([{ input, gravity }])
            .withMetadata({ orientation })
            .jpeg()
            .toBuffer(),
        );
        assert.deepEqual(await sizeOf(file), stored);
        assert.deepEqual(await quartersOf(file), [0, 1, 1, 1]);
        assert.equal((await sharp(file).metadata()).exif, undefined);
      }
    });
  }

  test('is refused wherever it is cut off, even if it is given an end', async () => {
    const photo = await sampleBoxPhoto();
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 3, max: photo.length - 10 }),
        fc.constantFrom([], [0xff, 0xd9]),
        (length, end) =>
          assert.rejects(
            acceptPhoto(
              Buffer.concat([photo.subarray(0, length), Buffer.from(end)]),
            ),
            /cut off/,
          ),
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('a signature', () => {
  test('is flattened onto white and scaled to the limit', async () => {
    const large = await sharp(await sampleSignature())
      .resize(2700)
      .toBuffer();
    const { file } = await acceptSignature(large);
    assert.equal((await sharp(file).metadata()).format, 'jpeg');
    assert.deepEqual(await sizeOf(file), [1600, 676]);
    const [red] = (await sharp(file).stats()).channels;
    assert.ok(red.mean > 230 && red.min < 60);
  });

  test('may be a JPEG, or short initials in a thin pen', async () => {
    const initials = await padWith(
      '<path d="M400 220l20-60 20 60" fill="none" stroke="#000" stroke-width="2"/>',
    );
    const jpeg = await sharp(initials)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    await assert.doesNotReject(acceptSignature(initials));
    await assert.doesNotReject(acceptSignature(jpeg));
  });

  test('is refused when blank, black or a lone dot', async () => {
    for (const pad of [
      await padWith(''),
      await plainJpeg(600, 300, 'black'),
      await padWith('<circle cx="300" cy="200" r="9"/>'),
    ]) {
      await assert.rejects(acceptSignature(pad), /blank or only a dot/);
    }
  });
});

describe('barcodes', () => {
  test('are read from a tilted, upside-down photo', async () => {
    const value = '1ZSAMPLE0312345670';
    const photo = await sharp(await sampleBoxPhoto({ barcode: value }))
      .rotate(184)
      .toBuffer();
    assert.deepEqual(await readPictureBarcodes(photo), [
      { value, symbology: 'code-128' },
    ]);
  });

  test('come as the phone would scan them', async () => {
    for (const [format, value, symbology] of [
      ['qrcode', 'WR1042', 'qr'],
      ['datamatrix', '42012345\x1d9400', 'data-matrix'],
      ['upca', '012345678905', 'upc-a'],
      ['code39', 'SAMPLE-39', 'code-39'],
    ]) {
      const screenshot = await sampleBarcode(value, format);
      assert.deepEqual(await readPictureBarcodes(screenshot), [
        { value, symbology },
      ]);
    }
  });

  test('are not imagined in a page of print', async () => {
    assert.deepEqual(await readPictureBarcodes(await samplePage()), []);
  });
});
