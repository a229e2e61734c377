import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MAX_BARCODES = 16;

/** The phone scanner's names for the formats, by zxing's. */
const SYMBOLOGIES = {
  Aztec: 'aztec',
  Codabar: 'codabar',
  Code39: 'code-39',
  Code93: 'code-93',
  Code128: 'code-128',
  DataMatrix: 'data-matrix',
  EAN8: 'ean-8',
  EAN13: 'ean-13',
  ITF: 'itf',
  PDF417: 'pdf-417',
  QRCode: 'qr',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
};

// Left to itself, zxing-wasm downloads its binary from a CDN.
const wasm = import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: await readFile(new URL(wasm)) },
});

function asScanned({ text, format, symbology }) {
  // zxing reports a UPC-A as the EAN-13 that it equals.
  if (symbology === 'EANUPC' && /^0\d{12}$/.test(text) && format !== 'UPCE') {
    return { value: text.slice(1), symbology: 'upc-a' };
  }
  return {
    value: text,
    symbology: SYMBOLOGIES[format] ?? SYMBOLOGIES[symbology],
  };
}

/** Every barcode in grey pixels. Takes a tenth of a second: use a worker. */
export async function findBarcodes({ pixels, width, height }) {
  const greymap = Buffer.concat([
    Buffer.from(`P5 ${width} ${height} 255\n`),
    pixels,
  ]);
  const found = await readBarcodes(greymap, {
    formats: Object.keys(SYMBOLOGIES),
    maxNumberOfSymbols: MAX_BARCODES,
    textMode: 'Plain',
  });
  return found.map(asScanned);
}
