import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { LIVE_SYMBOLOGIES } from '../../../rules/serials/symbologies';
import { CAMERA_DENIED, CAMERA_FAILED, NO_CAMERA } from '../common/sentences';
import { useInFront } from './useInFront';

// A Pro iPhone's main lens cannot focus close up. Given both, iOS switches by itself.
// Android would settle on the ultra-wide lens, which often cannot focus at all.
const IPHONE_LENSES = {
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
};

const toCode = ({ value, type }) => ({
  value,
  symbology: type === 'upce' ? 'upc-e' : type,
});

export default function LiveCamera({ active, torch, onCodes, onError, style }) {
  const device = useCameraDevice(
    'back',
    Platform.OS === 'ios' ? IPHONE_LENSES : undefined,
  );
  const running = useInFront() && active;
  const codeScanner = useCodeScanner({
    codeTypes: LIVE_SYMBOLOGIES,
    onCodeScanned(found) {
      const codes = found.filter(code => code.value).map(toCode);
      if (running && codes.length > 0) {
        onCodes(codes);
      }
    },
  });

  const reportNoCamera = useEffectEvent(() => onError(NO_CAMERA));
  useEffect(() => {
    if (!device) {
      reportNoCamera();
    }
  }, [device]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      style={style}
      device={device}
      zoom={device.neutralZoom}
      isActive={running}
      torch={torch && running && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      // The default surface does not slide or clip with the screen around it.
      androidPreviewViewType="texture-view"
      onError={({ code }) =>
        onError(code.startsWith('permission/') ? CAMERA_DENIED : CAMERA_FAILED)
      }
    />
  );
}
