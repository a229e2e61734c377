// A worker: it takes a video frame and answers with the barcodes in it.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import {
  asScanned,
  LIVE_SYMBOLOGIES,
  ZXING_FORMATS,
} from '../../../rules/serials/symbologies';

// Left alone, the library would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

// Plain text keeps GS1 separators as the phones report them.
const OPTIONS = {
  formats: LIVE_SYMBOLOGIES.map(name => ZXING_FORMATS[name]),
  textMode: 'Plain',
};

self.onmessage = ({ data: frame }) => {
  const { width, height } = frame;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  context.drawImage(frame, 0, 0);
  frame.close();
  readBarcodes(context.getImageData(0, 0, width, height), OPTIONS).then(
    found => self.postMessage(found.map(asScanned)),
    error => self.reportError(error),
  );
};
