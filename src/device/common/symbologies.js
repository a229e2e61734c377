/**
 * The barcodes that the scanner looks for, each with ZXing's name for it.
 * ITF is left out: Android misreads it.
 */
export const SYMBOLOGIES = {
  'code-128': 'Code128',
  'code-39': 'Code39',
  'code-93': 'Code93',
  'ean-13': 'EAN13',
  'ean-8': 'EAN8',
  'upc-a': 'UPCA',
  'upc-e': 'UPCE',
  qr: 'QRCode',
  'pdf-417': 'PDF417',
  aztec: 'Aztec',
  'data-matrix': 'DataMatrix',
};
