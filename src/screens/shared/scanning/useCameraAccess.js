import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { CAMERA_DENIED } from '../../../device/common/sentences';
import { askForCamera, cameraAllowed } from '../../../device/permissions';

/** `ready`, or the `trouble` in a sentence. Coming back from Settings tries again. */
export function useCameraAccess() {
  const [access, setAccess] = useState({});

  useEffect(() => {
    const allowed = () => setAccess({ ready: true });
    askForCamera().then(granted =>
      granted ? allowed() : setAccess({ trouble: CAMERA_DENIED }),
    );
    const foreground = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await cameraAllowed())) {
        allowed();
      }
    });
    return () => foreground.remove();
  }, []);

  return {
    ...access,
    fail: trouble => setAccess({ trouble }),
    retry: () => setAccess({ ready: true }),
  };
}
