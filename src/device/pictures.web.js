import { JPEG_QUALITY, MAX_PICTURE_PX } from '../../rules/limits';
import { openPicture } from './browser/openPicture';

export async function shrinkPicture(source, { rotation = 0 } = {}) {
  const picture = await openPicture(source);
  const scale = Math.min(
    1,
    MAX_PICTURE_PX / Math.max(picture.width, picture.height),
  );
  const [across, down] = [picture.width, picture.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const [width, height] = rotation % 180 ? [down, across] : [across, down];

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, -across / 2, -down / 2, across, down);
  picture.close();

  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY / 100,
  });
  return { uri: URL.createObjectURL(jpeg), size: jpeg.size, width, height };
}
