import { openPicture } from './browser/openPicture';
import { EMPTY_PICTURE } from './common/sentences';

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

export const takePhoto = () => chooseFile('environment').then(photoFrom);
export const choosePhoto = () => chooseFile().then(photoFrom);
