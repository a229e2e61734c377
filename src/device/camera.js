import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  CAMERA_DENIED,
  CAMERA_FAILED,
  EMPTY_PICTURE,
  NO_CAMERA,
  UNREADABLE_PICTURE,
} from './common/sentences';
import { askForCamera } from './permissions';

// Full size, full quality and no conversion from HEIC: shrinkPicture alone compresses.
const UNTOUCHED = {
  mediaType: 'photo',
  quality: 1,
  assetRepresentationMode: 'current',
  presentationStyle: 'fullScreen',
};

function photoFrom({ didCancel, errorCode, errorMessage, assets }, failure) {
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    const sentence = errorCode === 'camera_unavailable' ? NO_CAMERA : failure;
    throw new Error(sentence, { cause: errorMessage });
  }
  if (!assets?.[0]?.fileSize) {
    throw new Error(EMPTY_PICTURE);
  }
  const [{ uri, width, height }] = assets;
  return { uri, width, height };
}

export async function takePhoto() {
  // The picker never asks: Android fails without saying why and iOS shows a black view.
  if (!(await askForCamera())) {
    throw new Error(CAMERA_DENIED);
  }
  return photoFrom(await launchCamera(UNTOUCHED), CAMERA_FAILED);
}

export async function choosePhoto() {
  return photoFrom(await launchImageLibrary(UNTOUCHED), UNREADABLE_PICTURE);
}
