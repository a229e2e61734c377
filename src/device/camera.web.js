import { openPicture } from './browser/openPicture';
import { CAMERA_DENIED, EMPTY_PICTURE } from './common/sentences';

function chooseFile(capture) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  if (capture) {
    input.setAttribute('capture', capture);
  }
  // Safari reports the choice only for an input that is in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

async function photoFrom(file) {
  if (!file) {
    return null;
  }
  if (file.size === 0) {
    throw new Error(EMPTY_PICTURE);
  }
  const uri = URL.createObjectURL(file);
  const picture = await openPicture(uri);
  const { width, height } = picture;
  picture.close();
  return { uri, width, height };
}

export async function takePhoto() {
  // No prompt here: once it was answered, the tap could no longer open a chooser.
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'denied') {
    throw new Error(CAMERA_DENIED);
  }
  return photoFrom(await chooseFile('environment'));
}

export const choosePhoto = () => chooseFile().then(photoFrom);
