// The image picker and the resizer, on real files.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { folder, onAndroid, state } from './state';

function saveInCache(bytes, extension) {
  const file = path.join(folder('Caches'), `${randomUUID()}.${extension}`);
  fs.writeFileSync(file, bytes);
  return { path: file, uri: pathToFileURL(file).href };
}

async function nextPhoto({ quality = 1, maxWidth }) {
  const bytes = await state.photos.shift();
  if (!bytes) {
    return { didCancel: true };
  }
  if (quality < 1 || maxWidth) {
    state.compressions++;
  }
  const {
    width = -1,
    height = -1,
    format = 'jpeg',
  } = await Promise.resolve()
    .then(() => sharp(bytes).metadata())
    .catch(() => ({}));
  const extension = format.replace('jpeg', 'jpg');
  const { uri } = saveInCache(bytes, extension);
  const type = `image/${onAndroid() ? format : extension}`;
  return { assets: [{ uri, type, width, height, fileSize: bytes.length }] };
}

export const imagePicker = {
  launchImageLibrary: nextPhoto,
  async launchCamera(options) {
    if (!state.hasCamera) {
      return { errorCode: 'camera_unavailable' };
    }
    if (onAndroid() && state.permissions.camera !== 'granted') {
      return {
        errorCode: 'others',
        errorMessage: 'CAMERA is declared but not granted',
      };
    }
    return nextPhoto(options);
  },
};

/** The phones read 24-bit BMP files, and sharp does not. */
function openBitmap(bytes) {
  const [start, width, height] = [10, 18, 22].map(at => bytes.readInt32LE(at));
  const rowBytes = (bytes.length - start) / height;
  const rows = Array.from({ length: height }, (_, y) =>
    bytes.subarray(start + y * rowBytes).subarray(0, width * 3),
  );
  // Backwards, the rows run top down in RGB, but right to left.
  const pixels = Buffer.concat(rows).reverse();
  return sharp(pixels, { raw: { width, height, channels: 3 } }).flop();
}

/**
 * Android skips the EXIF orientation when it is given a plain path. iOS loads a
 * .jpg or .png with its orientation, which a rotation then replaces; any other
 * file is turned upright only by being scaled down.
 */
async function heedsExif(source, bytes, { side, rotation }) {
  if (onAndroid()) {
    return source.startsWith('file://');
  }
  if (/\.(jpg|png)$/.test(source)) {
    return !rotation;
  }
  const { width, height } = await sharp(bytes).metadata();
  return Math.max(width, height) > side;
}

async function openPicture(source, change) {
  const isUri = source.startsWith('file://');
  const bytes = fs.readFileSync(isUri ? fileURLToPath(source) : source);
  const isBitmap = bytes.toString('latin1', 0, 2) === 'BM';
  const picture = isBitmap
    ? openBitmap(bytes)
    : sharp(bytes, { autoOrient: await heedsExif(source, bytes, change) });
  const { data, info } = await picture
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } });
}

export const imageResizer = {
  async createResizedImage(
    source,
    width,
    height,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    options,
  ) {
    if (state.diskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    const picture = (await openPicture(source, { side: width, rotation }))
      .rotate(rotation)
      .resize(width, height, {
        fit: 'inside',
        withoutEnlargement: Boolean(options?.onlyScaleDown),
      });
    if (format === 'JPEG') {
      state.compressions++;
      picture
        .flatten({ background: 'black' })
        .jpeg({ quality: Math.max(1, Math.floor(quality)) });
    } else {
      picture.png();
    }
    const { data, info } = await picture.toBuffer({ resolveWithObject: true });
    const extension = onAndroid()
      ? format
      : { JPEG: 'jpg', PNG: 'png' }[format];
    return {
      ...saveInCache(data, extension),
      size: info.size,
      width: info.width,
      height: info.height,
    };
  },
};
