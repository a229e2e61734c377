import { confirm } from '../../../../components';
import { choosePhoto, takePhoto } from '../../../../device/camera';
import { CAMERA_DENIED } from '../../../../device/common/sentences';
import { openAppSettings } from '../../../../device/permissions';
import { pageFrom } from '../../../../store/trays';

async function offerSettings(failure) {
  if (failure.message !== CAMERA_DENIED) {
    throw failure;
  }
  const agreed = await confirm({
    title: 'The camera is off',
    message: CAMERA_DENIED,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (agreed) {
    await openAppSettings();
  }
  return null;
}

const SOURCES = {
  camera: () => takePhoto().catch(offerSettings),
  library: choosePhoto,
};

/** A new page from the 'camera' or the 'library', or null if the user backs out. */
export async function capturePage(source) {
  const photo = await SOURCES[source]();
  return photo && pageFrom(photo);
}
