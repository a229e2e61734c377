import { MAX_SCAN_LENGTH } from './readSerial.js';
import { plainText, withoutSpacing } from './unwrap.js';

const RECEIPT = /^(?:RECEIPT)?[#:]{0,2}(?:WR[#:]?(\d{1,12})|NEW([A-Z\d]{4}))$/;

// "wr 1042" and a label's barcode give WR1042; "new 7k2q" gives the phone's temporary code NEW-7K2Q.
export function readReceiptNumber(text) {
  if (text.length > MAX_SCAN_LENGTH) {
    return null;
  }
  const match = RECEIPT.exec(withoutSpacing(plainText(text)));
  if (!match) {
    return null;
  }
  return match[1] ? `WR${match[1]}` : `NEW-${match[2]}`;
}
