/** Each kind of barcode by the phone scanner's name for it, with ZXing's. */
export const ZXING_FORMATS = {
  'code-128': 'Code128',
  'code-39': 'Code39',
  'code-93': 'Code93',
  codabar: 'Codabar',
  itf: 'ITF',
  'ean-13': 'EAN13',
  'ean-8': 'EAN8',
  'upc-a': 'UPCA',
  'upc-e': 'UPCE',
  qr: 'QRCode',
  'pdf-417': 'PDF417',
  aztec: 'Aztec',
  'data-matrix': 'DataMatrix',
};

/** What a live camera looks for. Android misreads ITF. */
export const LIVE_SYMBOLOGIES = Object.keys(ZXING_FORMATS).filter(
  name => name !== 'itf' && name !== 'codabar',
);

const nameOf = format =>
  Object.keys(ZXING_FORMATS).find(name => ZXING_FORMATS[name] === format);

/** One of ZXing's results, as the phone's scanner reports a barcode. */
export function asScanned({ text, format, symbology }) {
  // ZXing reports a UPC-A as the EAN-13 that it equals.
  if (symbology === 'EANUPC' && /^0\d{12}$/.test(text) && format !== 'UPCE') {
    return { value: text.slice(1), symbology: 'upc-a' };
  }
  return { value: text, symbology: nameOf(format) ?? nameOf(symbology) };
}
