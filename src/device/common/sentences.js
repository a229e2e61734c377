export const CAMERA_DENIED = 'Camera access is needed to scan or photograph';
export const NO_CAMERA = 'No camera was found on this device.';
export const CAMERA_FAILED =
  'The camera could not start. Close other apps that use it and try again.';
export const EMPTY_PICTURE = 'The picture came back empty. Try again.';
export const UNREADABLE_PICTURE =
  'This picture could not be read. Take it again or choose another.';
export const STORAGE_FULL =
  'This phone is out of storage. Free some space and try again.';
export const NOT_STORED =
  'The file could not be saved on this phone. Try again.';
export const FILE_MISSING = 'The file is no longer on this phone.';
