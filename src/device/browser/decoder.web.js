// A worker: it takes a video frame and answers with the barcodes in it.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { SYMBOLOGIES } from '../common/symbologies';

// Left alone, the library would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

// Plain text keeps GS1 separators as the phones report them.
const OPTIONS = { formats: Object.values(SYMBOLOGIES), textMode: 'Plain' };

const symbologyOf = ({ format, symbology }) =>
  Object.keys(SYMBOLOGIES).find(name =>
    [format, symbology].includes(SYMBOLOGIES[name]),
  );

self.onmessage = ({ data: frame }) => {
  const { width, height } = frame;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  context.drawImage(frame, 0, 0);
  frame.close();
  readBarcodes(context.getImageData(0, 0, width, height), OPTIONS).then(
    found =>
      self.postMessage(
        found.map(code => ({ value: code.text, symbology: symbologyOf(code) })),
      ),
    error => self.reportError(error),
  );
};
