import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { isSignature, PEN } from './common/signatures';

function fitToPage(canvas, pad) {
  // A screen under another has no size, and must keep its drawing.
  if (canvas.clientWidth > 0) {
    canvas.width = canvas.clientWidth * devicePixelRatio;
    canvas.height = canvas.clientHeight * devicePixelRatio;
    canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
    pad.redraw();
  }
}

export default function SignaturePad({ ref, onChange }) {
  const canvasRef = useRef(null);
  const padRef = useRef(null);
  const report = useEffectEvent(pad =>
    onChange(isSignature(pad.toData()) ? pad.toDataURL() : null),
  );

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new Pad(canvas, PEN);
    const resizes = new ResizeObserver(() => fitToPage(canvas, pad));
    padRef.current = pad;
    resizes.observe(canvas);
    pad.addEventListener('endStroke', () => report(pad));
    report(pad);
    return () => {
      resizes.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current.clear();
      onChange(null);
    },
  }));

  return <canvas ref={canvasRef} style={canvasStyle} />;
}

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  background: 'white',
};
