import { readSerial } from './readSerial.js';

// A label has one number of a kind: a second 1Z or piece id is another box.
const clash = (a, b) => a.format === b.format && a.key !== b.key;

const readingsOf = tracking =>
  [tracking.serial, ...tracking.alsoSerials].map(serial => readSerial(serial));

// The numbers of one scan, once each, the box's own before a shared waybill.
export function numbersOfScan({ serial, symbology, alsoSerials }) {
  const readings = [
    readSerial(serial, { symbology }),
    ...(alsoSerials ?? []).map(other => readSerial(other)),
  ].filter(
    ({ key }, at, all) => all.findIndex(other => other.key === key) === at,
  );
  return [
    ...readings.filter(reading => !reading.shared),
    ...readings.filter(reading => reading.shared),
  ];
}

export const namesTwoBoxes = numbers =>
  numbers.some(a => numbers.some(b => clash(a, b)));

/*
 * The tracking that a scan has met before, if any. `holders` has, for each of its numbers, the trackings
 * with that key, newest first. `carrier` is the admin's choice; a guess never makes a second record.
 */
export function alreadyRegistered([own], holders, carrier) {
  const candidates = [
    ...holders[0],
    ...holders
      .slice(1)
      .flat()
      .filter(tracking => !readingsOf(tracking).some(has => clash(has, own))),
  ];
  if (carrier) {
    return candidates.find(tracking => tracking.carrier === carrier);
  }
  return (
    holders[0].find(tracking => tracking.carrier === own.carrier) ??
    candidates[0]
  );
}

// The numbers of a scan that a tracking should answer to from now on. Another box keeps its own.
export function numbersToAdd(tracking, numbers, holders) {
  const known = readingsOf(tracking);
  return numbers.filter(
    (number, at) =>
      !known.some(has => has.key === number.key || clash(has, number)) &&
      (number.shared || holders[at].length === 0),
  );
}
