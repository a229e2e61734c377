import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useCameraStream } from './browser/useCameraStream';
import { watchForCodes } from './browser/watchForCodes';
import { CAMERA_FAILED } from './common/sentences';

export default function CodeCamera({ active, torch, onCodes, onError, style }) {
  const video = useRef(null);
  const stream = useCameraStream(active, onError);
  const reportCodes = useEffectEvent(codes => onCodes(codes));
  const reportFailure = useEffectEvent(() => onError(CAMERA_FAILED));

  useEffect(() => {
    video.current.srcObject = stream;
    if (stream) {
      return watchForCodes(video.current, {
        onCodes: codes => reportCodes(codes),
        onError: () => reportFailure(),
      });
    }
  }, [stream]);

  useEffect(() => {
    // A camera with no torch refuses, and there is nothing to do about that.
    stream
      ?.getVideoTracks()[0]
      .applyConstraints({ advanced: [{ torch: Boolean(torch) }] })
      .catch(() => {});
  }, [stream, torch]);

  return (
    <View style={style}>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        aria-hidden
        style={videoStyle}
      />
    </View>
  );
}

const videoStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
