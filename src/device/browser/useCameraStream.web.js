import { useEffect, useEffectEvent, useState } from 'react';
import { CAMERA_DENIED, CAMERA_FAILED, NO_CAMERA } from '../common/sentences';

const SENTENCES = {
  NotAllowedError: CAMERA_DENIED,
  NotFoundError: NO_CAMERA,
  SecurityError: 'A browser allows the camera only over HTTPS or on localhost.',
};

async function openCamera() {
  if (!window.isSecureContext) {
    throw new DOMException('Not a secure page', 'SecurityError');
  }
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  });
}

/** The back camera's stream while `active`, otherwise null. */
export function useCameraStream(active, onError) {
  const [stream, setStream] = useState(null);
  const report = useEffectEvent(error =>
    onError(SENTENCES[error.name] ?? CAMERA_FAILED),
  );

  useEffect(() => {
    if (!active) {
      return;
    }
    let wanted = true;
    const opening = openCamera();
    opening.then(
      opened => wanted && setStream(opened),
      error => wanted && report(error),
    );
    return () => {
      wanted = false;
      setStream(null);
      opening.then(
        opened => opened.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [active]);

  return stream;
}
