import { onAndroid, state } from './state';

const BACK_CAMERA = { id: 'back', hasTorch: true, neutralZoom: 1 };
const NOT_ON_ANDROID = /^(itf-14|gs1-data-bar)/;

/** Takes React as an argument, so that it follows a reloaded app. */
export function visionCamera({ createElement, useEffect }) {
  function Camera(props) {
    if (
      onAndroid() &&
      props.codeScanner.codeTypes.some(type => NOT_ON_ANDROID.test(type))
    ) {
      throw new Error('Android does not support one of these code types.');
    }
    useEffect(() => {
      if (props.isActive) {
        state.scanner = props;
        return () => {
          state.scanner = state.scanner === props ? null : state.scanner;
        };
      }
    });
    return createElement('Camera');
  }

  return {
    Camera,
    useCameraDevice: () => (state.hasCamera ? BACK_CAMERA : undefined),
    useCodeScanner: codeScanner => codeScanner,
  };
}

/** A printed barcode as this platform reports it. `gs1` marks a GS1-128 symbol. */
function asReported({ value, symbology = 'code-128', gs1 }) {
  if (onAndroid()) {
    return {
      type: symbology,
      value: gs1 ? `]C1${value.replaceAll('\x1d', '')}` : value,
    };
  }
  if (symbology === 'upc-a') {
    return { type: 'ean-13', value: `0${value}` };
  }
  return { type: symbology.replace('upc-e', 'upce'), value };
}

export function deliverFrame(barcodes) {
  const scanner = state.scanner?.codeScanner;
  const codes = barcodes
    .map(barcode =>
      typeof barcode === 'string' ? { value: barcode } : barcode,
    )
    .filter(({ symbology = 'code-128' }) =>
      scanner?.codeTypes.includes(symbology),
    );
  if (codes.length > 0) {
    scanner.onCodeScanned(codes.map(asReported), { width: 1920, height: 1080 });
  }
}
