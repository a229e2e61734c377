import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { isSignature, PEN } from './common/signatures';

// The pad reloads blank when its style changes, so this is a constant.
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; bottom: 0; }
  .m-signature-pad--body canvas { box-shadow: none; }
  .m-signature-pad--footer, img { display: none; }
`;

// The library reports no end for a stroke that the system interrupts.
const WEB_VIEW = {
  injectedJavaScript:
    "document.addEventListener('touchcancel', getData); true;",
};

/** Fills its parent. Keep it out of scroll views, which steal the strokes. */
export default function SignaturePad({ ref, onChange }) {
  const canvas = useRef(null);
  const reportBlank = () => onChange(null);
  useImperativeHandle(
    ref,
    () => ({ clear: () => canvas.current.clearSignature() }),
    [],
  );

  // The web view answers each question with a later event: first the strokes, then the picture.
  const judgeStrokes = json =>
    isSignature(JSON.parse(json))
      ? canvas.current.readSignature()
      : reportBlank();

  return (
    <SignatureCanvas
      ref={canvas}
      {...PEN}
      webStyle={BARE_CANVAS}
      webviewProps={WEB_VIEW}
      nestedScrollEnabled
      onEnd={() => canvas.current.getData()}
      onGetData={judgeStrokes}
      onOK={onChange}
      onEmpty={reportBlank}
      onClear={reportBlank}
      onLoadEnd={reportBlank}
    />
  );
}
