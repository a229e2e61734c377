import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { choosePhoto, takePhoto } from '../../src/device/camera';
import { fileUri } from '../../src/device/files';
import { shrinkPicture } from '../../src/device/pictures';
import { pageFrom, turned } from '../../src/store/trays';
import { offerPhotos, phone, refuse } from '../support/phone';
import { samplePage, samplePhoto } from '../support/samplePictures';

async function shrink(bytes, options) {
  offerPhotos(bytes);
  const result = await shrinkPicture((await takePhoto()).uri, options);
  return { ...result, file: fileURLToPath(result.uri) };
}

/** Top left, top right, bottom left, bottom right. */
async function cornerColours(file) {
  const { data } = await sharp(file)
    .resize(9, 9, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const names = { 100: 'red', 111: 'white' };
  return [0, 8, 72, 80].map(
    at =>
      names[
        [...data.subarray(at * 3, at * 3 + 3)].map(value => value >> 7).join('')
      ] ?? 'dark',
  );
}

describe.each(['android', 'ios'])('pictures on %s', os => {
  beforeEach(() => {
    phone.os = os;
  });

  test('a photo is turned upright, scaled, stripped and compressed once', async () => {
    const sideways = await samplePage({ width: 2400, height: 1800 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { file, width, height, size } = await shrink(sideways);
    expect([width, height, size]).toEqual([1200, 1600, fs.statSync(file).size]);
    expect(await cornerColours(file)).toEqual([
      'white',
      'red',
      'white',
      'white',
    ]);
    const { format, exif } = await sharp(file).metadata();
    expect([format, exif]).toEqual(['jpeg', undefined]);
    expect(phone.compressions).toBe(1);
  });

  test('a small picture is turned on request and never enlarged', async () => {
    const { file, width, height } = await shrink(
      await samplePhoto({ width: 300, height: 200 }),
      { rotation: 270 },
    );
    expect([width, height]).toEqual([200, 300]);
    expect(await cornerColours(file)).toEqual([
      'white',
      'white',
      'red',
      'white',
    ]);
  });

  test.each([
    [2400, 1800],
    [800, 600],
  ])(
    'a sideways photo of %i by %i turns from where it was shown',
    async (width, height) => {
      offerPhotos(
        await samplePage({ width, height })
          .withMetadata({ orientation: 6 })
          .jpeg()
          .toBuffer(),
      );
      const page = await turned(await pageFrom(await takePhoto()));
      expect(
        await cornerColours(fileURLToPath(await fileUri(page.file))),
      ).toEqual(['white', 'white', 'white', 'red']);
      expect(fs.readdirSync(`${phone.container}/Caches`)).toEqual([]);
    },
  );

  test('a see-through screenshot lands on white and leaves no working files', async () => {
    const screenshot = await samplePage({
      width: 301,
      height: 500,
      background: 'none',
    })
      .png()
      .toBuffer();
    const { file, width, height } = await shrink(screenshot, { rotation: 90 });
    expect([width, height]).toEqual([500, 301]);
    expect(await cornerColours(file)).toEqual([
      'white',
      'red',
      'white',
      'white',
    ]);
    expect(phone.compressions).toBe(1);
    expect(fs.readdirSync(`${phone.container}/Caches`)).toHaveLength(2);
  });

  test('backing out gives null', async () => {
    expect(await takePhoto()).toBeNull();
    expect(await choosePhoto()).toBeNull();
  });

  test('each failure has its own sentence', async () => {
    await expect(shrink(Buffer.alloc(0))).rejects.toThrow('came back empty');
    await expect(shrink(Buffer.from('no picture'))).rejects.toThrow(
      'could not be read',
    );
    phone.diskFull = true;
    await expect(shrink(await samplePhoto())).rejects.toThrow('out of storage');
    phone.hasCamera = false;
    await expect(takePhoto()).rejects.toThrow('No camera');
    refuse('camera');
    await expect(takePhoto()).rejects.toThrow('Camera access is needed');
  });

  test('the library needs no camera permission', async () => {
    refuse('camera');
    offerPhotos(await samplePhoto());
    expect(await choosePhoto()).toMatchObject({ width: 1200, height: 1600 });
  });
});
