/* eslint-disable no-control-regex -- barcodes separate their fields with control characters */

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACING = /[\s\x00-\x1f\x7f-\x9f().,\u2010-\u2015\u2212-]/g;
const SCANNER_PREFIX = /^\s*\][A-Z][A-Z\d]/;
const ZIP_ROUTING = /^(?:C1)?\x1d?420\d{5}(?:\d{4})?\x1d(?=\d{20})/;
const BRACKETLESS_PREFIX = /^C1(?=\d{22})/;

const FEDEX_FIELD = /\x1d(?:(\d{12})(?:\d{4})?|(\d{15}))\x1dFDE/;
const FEDEX_BARCODE_FIELD = /31Z(\d{34})/;
const MAXICODE_FIELDS = /\x1d(\d{3})\x1d1Z(\w{8})\x1dUPSN\x1d(\w{6})/;
const MAXICODE_SERVICE = '0123456789ACDEFGHJKLMNPQRSTVWXYZ';

const LINK = /(?:HTTPS?:\/\/|WWW\.)\S+/;
const TRACKING_SITE = /TRACK|TRACE|PARCEL|\b(?:UPS|USPS|FEDEX|DHL)\./;
const TRACKING_PARAMETER = /TRACK|TRK|LABEL|AWB|NUM|PIECE|^IDC?$/;

const CAPTION =
  /\b(?:TRACKING|TRACK|TRK|WAYBILL|AWB|NUMBER|UPS|USPS|FEDEX|DHL|AMAZON)\b(?:\W{1,3}(?:NO|NUM|ID|IS|CODE)\b)*/;
const MOST_GROUPS = 12;
const MOST_CANDIDATES = 60;

// Upper case, without what nobody can see or what a scanner puts in front.
export const plainText = text =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .toUpperCase()
    .replace(SCANNER_PREFIX, '');

export const withoutSpacing = text => text.replace(SPACING, '');

function fromEnvelope(text) {
  const maxiCode = MAXICODE_FIELDS.exec(text);
  if (maxiCode) {
    const [, serviceClass, ending, shipper] = maxiCode;
    const service =
      MAXICODE_SERVICE[Math.floor(serviceClass / 32)] +
      MAXICODE_SERVICE[serviceClass % 32];
    return [`1Z${shipper}${service}${ending}`];
  }
  const fedex = FEDEX_FIELD.exec(text) ?? FEDEX_BARCODE_FIELD.exec(text);
  return fedex ? [fedex[1] ?? fedex[2]] : [];
}

function fromLink(link) {
  if (!TRACKING_SITE.test(link)) {
    return [];
  }
  const parts = link.replace(/%20|\+/g, '').split(/[/?&#]/);
  const values = parts
    .map(part => part.split('='))
    .filter(([name, value]) => value && TRACKING_PARAMETER.test(name))
    .map(([, value]) => value.split(/,|%2C/)[0]);
  return [...values, ...parts.reverse()];
}

// "Tracking #: 7549 9180 4407, due Friday": after a caption, ever fewer of the words that follow, then each alone.
function fromCaptioned(text) {
  const [before, ...after] = text.split(CAPTION);
  return [...after, before]
    .filter(passage => /\d/.test(passage))
    .flatMap(passage => {
      const words = passage.match(/[A-Z\d]+/g);
      const runs = words
        .slice(0, MOST_GROUPS)
        .map((_, index) => words.slice(0, index + 1).join(''));
      return [words.join(''), ...runs.reverse(), ...words];
    });
}

/*
 * The strings in a plain text that may be its tracking number, likeliest first. `wrapping` names a text
 * that is no number in itself, should none of them be one.
 */
export function unwrap(text) {
  if (text.startsWith('[)>')) {
    return { candidates: fromEnvelope(text), wrapping: 'supplier code' };
  }
  const link = LINK.exec(text);
  const captioned = CAPTION.test(text)
    ? fromCaptioned(text.replace(LINK, ' ')).slice(0, MOST_CANDIDATES)
    : [];
  if (link) {
    return {
      candidates: [...fromLink(link[0]), ...captioned],
      wrapping: 'link',
    };
  }
  const bare = withoutSpacing(text.replace(ZIP_ROUTING, ''))
    .replace(BRACKETLESS_PREFIX, '')
    .replace(/^["'“‘<#]([A-Z\d]{8,})["'”’>]?$/, '$1');
  return { candidates: [...captioned, bare] };
}
