import { UNREADABLE_PICTURE } from '../common/sentences';

/** Decodes a picture, upright by its EXIF orientation. */
export async function openPicture(uri) {
  try {
    const response = await fetch(uri);
    return await createImageBitmap(await response.blob());
  } catch (cause) {
    throw new Error(UNREADABLE_PICTURE, { cause });
  }
}
