import { groupSerial } from '../../../../rules/serials/grouping';
import { vibrate } from '../../../device/vibration';

const BUZZES = { waiting: 'warn', bad: 'bad' };

/** A verdict is felt as well as seen, since the eyes are on the box. */
export const buzzFor = ({ tone }) => vibrate(BUZZES[tone] ?? 'good');

/** The verdict for a scan that `identifyCargo` gave no receipt for. */
export const missVerdict = (scan, miss) => ({
  tone: 'bad',
  title: miss,
  message: scan.receiptNumber ?? groupSerial(scan.reading.serial),
});

export const receiptLabelVerdict = ({ receiptNumber }) => ({
  tone: 'bad',
  title: 'This is a receipt label',
  message: `${receiptNumber} is not a tracking number. Scan the carrier's label.`,
});

/** The question to put before a code of no tracking pattern is registered. */
export const doubtVerdict = ({ reading: { looksLike, serial } }) => ({
  tone: 'waiting',
  title: looksLike ? `Looks like a ${looksLike}` : 'Not a known kind of number',
  message: serial,
});

export const failsCheck = ({ outcome, tracking }) =>
  outcome === 'new' && tracking.checkDigit === 'invalid';

export const checkVerdict = ({ serial, carrier }) => ({
  tone: 'bad',
  title: 'Check the number',
  message: `${groupSerial(serial)}\nRegistered as ${carrier}, but its check digit is wrong.`,
});
