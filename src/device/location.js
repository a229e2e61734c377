import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { positionFrom } from './common/position';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

const anyGranted = results => Object.values(results).includes(RESULTS.GRANTED);

async function isAllowed() {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
  // Checked first, so that someone who chose an approximate location is not asked again.
  return (
    anyGranted(await checkMultiple(permissions)) ||
    anyGranted(await requestMultiple(permissions))
  );
}

export const findPosition = () => positionFrom(Geolocation, isAllowed);
