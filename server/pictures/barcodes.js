import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { asScanned, ZXING_FORMATS } from '../../rules/serials/symbologies.js';

const MAX_BARCODES = 16;

// Left to itself, zxing-wasm downloads its binary from a CDN.
const wasm = import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: await readFile(new URL(wasm)) },
});

/** Every barcode in grey pixels. Takes a tenth of a second: use a worker. */
export async function findBarcodes({ pixels, width, height }) {
  const greymap = Buffer.concat([
    Buffer.from(`P5 ${width} ${height} 255\n`),
    pixels,
  ]);
  const found = await readBarcodes(greymap, {
    formats: Object.values(ZXING_FORMATS),
    maxNumberOfSymbols: MAX_BARCODES,
    textMode: 'Plain',
  });
  return found.map(asScanned);
}
