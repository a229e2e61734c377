import {
  dhlMod7,
  fedexMod11,
  gs1Mod10,
  isoMod37,
  luhn,
  postalMod11,
  upsMod10,
} from './checkDigits.js';

/*
 * The shapes of tracking numbers. The first row whose pattern fits and whose check passes wins;
 * failing that, the first whose pattern fits.
 *
 *   pattern  tested on the compact text; its first group, if any, is the serial
 *   check    tested on the serial
 *   omits    digits that the barcode has before the serial
 *   also     other carriers that deliver under the same number
 *   loose    too common a shape to count when its check fails
 *   shared   names a shipment, not one box
 */

const upsCheck = serial => upsMod10(serial.slice(2));
const s10Check = serial => postalMod11(serial.slice(2, 11));

// prettier-ignore
const UPS = [
  { name: 'UPS', pattern: /^1Z[A-Z\d]{15}\d$/, check: upsCheck },
  { name: 'UPS waybill', pattern: /^[AHJKTV]\d{10}$/, check: serial => upsMod10(serial.slice(1)) },
  { name: 'UPS Mail Innovations', pattern: /^80\d{16}$/ },
];

// A USPS barcode starts with 420 and a ZIP code of five or nine digits, which the customer never sees.
// prettier-ignore
const USPS = [
  { name: 'USPS hand-off', pattern: /^(?:420\d{5}(?:\d{4})?)?(92(?:612|748)\d{17}(?:\d{4})?)$/, check: gs1Mod10, also: ['UPS', 'FedEx', 'DHL'] },
  { name: 'USPS', pattern: /^(?:420\d{9})?(9[1-5]\d{20}(?:\d{4})?)$/, check: gs1Mod10 },
  { name: 'USPS', pattern: /^(?:420\d{5})?(9[1-5]\d{20}(?:\d{4}){0,2})$/, check: gs1Mod10 },
  { name: 'USPS 20', pattern: /^(?!612|748|0034)\d{20}$/, check: gs1Mod10 },
  { name: 'USPS 20', pattern: /^71\d{18}$/, check: serial => gs1Mod10(`91${serial}`), omits: '91' },
  { name: 'International post', pattern: /^[A-Z]{2}\d{9}US$/, check: s10Check },
];

// prettier-ignore
const FEDEX = [
  { name: 'FedEx', pattern: /^\d{12}$/, check: fedexMod11 },
  { name: 'FedEx', pattern: /^(?!420)\d{20}00(\d{12})$/, check: fedexMod11 },
  { name: 'FedEx', pattern: /^3\d{15}(\d{12})\d{4}$/, check: fedexMod11 },
  // An airbill: the number, then a form code, in Codabar between a start and a stop letter.
  { name: 'FedEx', pattern: /^[A-D](\d{12})(?:\d{4})?[A-D]$/, check: fedexMod11 },
  { name: 'FedEx', pattern: /^(\d{12})0[2-6]\d\d$/, check: fedexMod11, loose: true },
  { name: 'FedEx Ground', pattern: /^(?:96\d{5})?(\d{15})$/, check: gs1Mod10 },
  { name: 'FedEx Ground carton', pattern: /^\d{18}$/, check: serial => gs1Mod10(serial.slice(2)) },
  { name: 'FedEx SmartPost', pattern: /^(?:612|748)\d{17}$/, check: serial => gs1Mod10(`92${serial}`), omits: '92', also: ['USPS'] },
  { name: 'FedEx door tag', pattern: /^DT\d{12}$/, check: serial => fedexMod11(serial.slice(2)) },
];

// prettier-ignore
const DHL = [
  { name: 'DHL waybill', pattern: /^\d{10}$/, check: dhlMod7, shared: true },
  { name: 'DHL waybill', pattern: /^(?!072|77[78]|780|80)\d{11}$/, check: dhlMod7, shared: true, loose: true },
  { name: 'DHL piece', pattern: /^J?(JD(?:\d{18}|\d{9,10}))$/ },
  { name: 'DHL piece', pattern: /^JVGL\d{9,20}$/ },
  { name: 'DHL Paket', pattern: /^0034\d{16}$/, check: gs1Mod10 },
  { name: 'International post', pattern: /^C[A-Z]\d{9}DE$/, check: s10Check, also: ['USPS'] },
  { name: 'DHL eCommerce', pattern: /^GM\d[A-Z\d]{14,36}$/ },
  { name: 'DHL eCommerce', pattern: /^\d{14}$/ },
];

const AMAZON = [
  { name: 'Amazon Logistics', pattern: /^TB[ACM]\d{12}$/ },
  { name: 'Amazon International', pattern: /^[ACF]\d{10}$/ },
];

// prettier-ignore
const OTHER = [
  { name: 'International post', pattern: /^[A-Z]{2}\d{9}(?!US)[A-Z]{2}$/, check: s10Check, also: ['USPS'] },
  { name: 'Canada Post', pattern: /^\d{16}$/, check: gs1Mod10 },
  { name: 'Canpar', pattern: /^[CDKLSUXZ]\d{21}$/ },
  { name: 'Purolator', pattern: /^(?:28|3[0-3]|5[0-2])\d{10}$/, check: luhn, loose: true },
  { name: 'Purolator', pattern: /^[A-Z]{3}\d{9}$/ },
  { name: 'DPD', pattern: /^\d{27}[A-Z\d]$/, check: isoMod37 },
  { name: 'DPD', pattern: /^\d{14}[A-Z]$/, check: isoMod37 },
  { name: 'DPD', pattern: /^0\d{14}$/, check: isoMod37, loose: true },
  { name: 'Old Dominion', pattern: /^(?:072|77[78]|780|80\d)\d{8}$/, check: luhn },
  { name: 'OnTrac', pattern: /^[CD]\d{14}$/, check: upsMod10 },
  { name: 'LaserShip', pattern: /^(?:L[AEHIMNX]\d{8}|1LS[A-Z\d]{12,17}|Q\d{8}[A-Z])$/ },
  { name: 'Yodel', pattern: /^J?(JD\d{16})$/ },
  { name: 'Spee-Dee', pattern: /^SP\d{18}$/ },
  { name: 'SpeedX', pattern: /^SPX[A-Z]{3}\d{12,18}$/ },
  { name: 'UniUni', pattern: /^(?:UUS[A-Z\d]{13,16}|U9999\d{11}|4C\d{9}US)$/ },
  { name: 'Cainiao', pattern: /^(?:CNG\d{14}|DOFR\d{13}HD|\d{23})$/ },
  { name: 'GOFO', pattern: /^GFUS\d{14}$/ },
  { name: 'YunExpress', pattern: /^YT\d{16}$/ },
  { name: 'Landmark', pattern: /^LTN\d{8}N\d$/ },
  { name: 'A1 International', pattern: /^AZ[A-Z]\d{10}$/ },
];

const BY_CARRIER = {
  UPS,
  USPS,
  FedEx: FEDEX,
  DHL,
  Amazon: AMAZON,
  Other: OTHER,
};

export const CARRIERS = Object.keys(BY_CARRIER);

export const FORMATS = CARRIERS.flatMap(carrier =>
  BY_CARRIER[carrier].map(format => ({ carrier, also: [], ...format })),
);

/*
 * Other barcodes found on the same boxes. Where one also passes a carrier's check, it is a doubt to put to
 * the admin, unless it does so `byChance`: one FedEx number in ten is a valid UPC-A, too many to ask about.
 */
// prettier-ignore
export const OTHER_CODES = [
  { name: 'ZIP code', pattern: /^(?:C1)?420\d{5}(?:\d{4})?$/ },
  { name: 'postal code', pattern: /^421\d{3}[A-Z\d]{3,9}$/ },
  { name: 'routing code', pattern: /^(?:2L[A-Z]{2}|403)[A-Z\d]+\+\d+$/ },
  { name: 'carton code', pattern: /^00(?!34)\d{18}$/, check: gs1Mod10 },
  { name: 'carton code', pattern: /^AMZN[A-Z\d]+$/ },
  { name: 'product code', pattern: /^\d{12,14}$/, check: gs1Mod10, byChance: true },
  { name: 'product code', pattern: /^(?:X00|B0[A-Z\d])[A-Z\d]{7}$/ },
];
