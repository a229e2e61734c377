import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const cameraPermission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const askForCamera = async () =>
  (await request(cameraPermission())) === RESULTS.GRANTED;

export const cameraAllowed = async () =>
  (await check(cameraPermission())) === RESULTS.GRANTED;

export const openAppSettings = () => openSettings('application');
