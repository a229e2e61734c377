import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import UPNG from 'upng-js';
import { JPEG_QUALITY, MAX_PICTURE_PX } from '../../rules/limits';
import { STORAGE_FULL, UNREADABLE_PICTURE } from './common/sentences';
import { newId } from './ids';
import { bitmapOnWhite } from './native/bitmapOnWhite';
import { diskIsFull, removePath, uriOfPath, writeFailure } from './native/disk';

const SAMPLE_PX = 128;
const NEARLY_OPAQUE = 250;

const resize = (uri, { side, format, rotation = 0 }) =>
  ImageResizer.createResizedImage(
    uri,
    side,
    side,
    format,
    JPEG_QUALITY,
    rotation,
    null,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );

const compress = (uri, rotation) =>
  resize(uri, { side: MAX_PICTURE_PX, format: 'JPEG', rotation });

/** On iOS a rotation replaces the picture's own orientation, so that is applied first. */
async function compressUpright(uri, rotation) {
  if (!rotation || Platform.OS !== 'ios') {
    return compress(uri, rotation);
  }
  const upright = await resize(uri, { side: MAX_PICTURE_PX, format: 'PNG' });
  return compress(upright.uri, rotation).finally(() =>
    removePath(upright.path),
  );
}

/** The upright picture as RGBA, by way of a PNG, which loses nothing. */
async function readPixels(uri, side) {
  const { path } = await resize(uri, { side, format: 'PNG' });
  const file = toByteArray(await readFile(path, 'base64'));
  await removePath(path);
  const png = UPNG.decode(file.buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(png)[0]);
  return { width: png.width, height: png.height, pixels };
}

async function isSeeThrough(uri) {
  const { pixels } = await readPixels(uri, SAMPLE_PX);
  return pixels.some((value, at) => at % 4 === 3 && value < NEARLY_OPAQUE);
}

/** The resizer has no background colour, and Android's JPEG encoder makes clear pixels black. */
async function compressOnWhite(uri, rotation) {
  const bitmap = bitmapOnWhite(await readPixels(uri, MAX_PICTURE_PX));
  const path = `${CachesDirectoryPath}/${newId()}.bmp`;
  try {
    await writeFile(path, fromByteArray(bitmap), 'base64');
    return await compress(uriOfPath(path), rotation);
  } finally {
    await removePath(path);
  }
}

/** Makes the upright JPEG that is uploaded, turned a further `rotation` degrees clockwise. */
export async function shrinkPicture(source, { rotation = 0 } = {}) {
  // Asked first, because on iOS the resizer crashes the app when it cannot save.
  if (await diskIsFull()) {
    throw new Error(STORAGE_FULL);
  }
  try {
    const shrink = (await isSeeThrough(source))
      ? compressOnWhite
      : compressUpright;
    const { uri, size, width, height } = await shrink(source, rotation);
    return { uri, size, width, height };
  } catch (cause) {
    throw await writeFailure(cause, UNREADABLE_PICTURE);
  }
}
