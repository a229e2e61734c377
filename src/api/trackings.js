import { useCallback } from 'react';
import { readSerial } from '../../rules/serials/readSerial';
import {
  alreadyRegistered,
  numbersOfScan,
  numbersToAdd,
} from '../../rules/serials/sameBox';
import { trackingStatusWhen } from '../../rules/serials/trackingStatus';
import { newId } from '../device/ids';
import { receiptSummary } from '../store/lookup/catalogue';
import {
  useKnownTracking,
  useOfflineAsOf,
  useTrackingsOrPhone,
} from '../store/lookup/hooks';
import { phoneCatalogue } from '../store/lookup/state';
import { serverId } from '../store/queue/aliases';
import { changed, created } from '../store/queue/effects';
import { paths } from './http/paths';
import { useList, useRecord } from './cache/queries';

const EMPTY = { alsoSerials: [] };

/** `status` is one status; `unlinked` keeps those on no receipt. */
export function useTrackings({ q, status, unlinked }) {
  const passes = useCallback(
    tracking =>
      !tracking.hidden &&
      (!status || tracking.status === status) &&
      !(unlinked && tracking.receiptId),
    [status, unlinked],
  );
  const belongs = useCallback(
    tracking =>
      passes(tracking) && (!q || tracking.serial.includes(readSerial(q).key)),
    [passes, q],
  );
  const list = useList({
    type: 'tracking',
    url: paths.trackings(),
    params: { q, status, unlinked },
    belongs,
  });
  return useTrackingsOrPhone(list, { q, belongs: passes });
}

/** The tracking with this id as the phone knows it, if it does. */
export const knownTracking = id =>
  phoneCatalogue().find('tracking', serverId(id));

export function useTracking(id) {
  const known = useKnownTracking(id);
  const url = paths.trackings(id);
  const query = useRecord({ type: 'tracking', id, url, empty: EMPTY, known });
  const asOf = useOfflineAsOf();
  // The index may have heard of changes since this tracking was last opened.
  return known && asOf > query.dataUpdatedAt
    ? { ...query, data: { ...query.data, ...known }, dataUpdatedAt: asOf }
    : query;
}

/**
 * What registering a scan will do, judged on the phone by the server's rules:
 * `{ outcome, tracking, movementId, write }`. Give `carrier` only when the
 * admin chose it.
 */
export function planRegistration(scan, { status, carrier }) {
  const { value: serial, symbology, alsoSerials } = scan;
  const numbers = numbersOfScan({ serial, symbology, alsoSerials });
  const { index } = phoneCatalogue();
  const holders = numbers.map(({ key }) => index.trackingsWithKey(key));
  const known = alreadyRegistered(numbers, holders, carrier);
  const [own] = numbers;
  const base = known ?? {
    id: newId(),
    serial: own.serial,
    alsoSerials: [],
    carrier: carrier ?? own.carrier,
    checkDigit: own.checkDigit,
    status,
    receiptId: null,
    receipt: null,
    registeredAt: new Date().toISOString(),
  };
  const arrives = known?.status === 'Expected' && status !== 'Expected';
  const added = numbersToAdd(base, numbers, holders).map(
    number => number.serial,
  );
  const set = {
    alsoSerials: [...base.alsoSerials, ...added],
    ...(arrives && { status }),
  };
  const tracking = { ...base, ...set };
  const movementId = newId();
  const data = { movementId, serial, symbology, alsoSerials, status, carrier };

  return {
    outcome: known ? (arrives ? 'arrived' : 'duplicate') : 'new',
    tracking,
    movementId,
    write: {
      id: movementId,
      title: `Register ${tracking.serial}`,
      mayExist: !known,
      requests: [
        {
          url: paths.trackings(),
          data: known ? data : { id: tracking.id, ...data },
        },
      ],
      effects: [
        known
          ? changed('tracking', known, { set })
          : created('tracking', tracking),
      ],
    },
  };
}

/** The writes, one or none, that teach a registered box its label's second number. */
export function addSecondNumber(scan) {
  // Scanning as Expected changes no box's status.
  const { outcome, write } = planRegistration(scan, { status: 'Expected' });
  return outcome === 'duplicate' ? [write] : [];
}

const UNDONE = { new: { hidden: true }, arrived: { status: 'Expected' } };

export const undoRegistration = ({ tracking, movementId, outcome }) => ({
  title: `Undo the scan of ${tracking.serial}`,
  requests: [
    { url: paths.trackings(tracking.id, 'undo'), data: { movementId } },
  ],
  effects: [changed('tracking', tracking, { set: { ...UNDONE[outcome] } })],
});

const onReceipt = (tracking, receipt) => ({
  receiptId: receipt?.id ?? null,
  receipt: receipt && receiptSummary(receipt),
  status: trackingStatusWhen(tracking.status, { linked: Boolean(receipt) }),
});

/** For a receipt's write: a tracking going onto `receipt`, or off its own with null. */
export const linkEffect = (tracking, receipt) =>
  changed('tracking', tracking, { set: onReceipt(tracking, receipt) });

const edit = (title, tracking, data, set) => ({
  title,
  requests: [{ method: 'patch', url: paths.trackings(tracking.id), data }],
  effects: [changed('tracking', tracking, { set })],
});

export const changeCarrier = (tracking, carrier) =>
  edit(
    `Change ${tracking.serial} to ${carrier}`,
    tracking,
    { carrier },
    { carrier },
  );

export const changeTrackingStatus = (tracking, status, note) =>
  edit(
    `Mark ${tracking.serial} ${status.toLowerCase()}`,
    tracking,
    { status, note },
    {
      status: trackingStatusWhen(status, {
        linked: Boolean(tracking.receiptId),
      }),
    },
  );

/** Puts a tracking on `receipt`, or with null takes it off the one it is on. */
export function linkTracking(tracking, receipt) {
  const set = onReceipt(tracking, receipt);
  const write = edit(
    `${receipt ? 'Link' : 'Unlink'} ${tracking.serial}`,
    tracking,
    { receiptId: set.receiptId },
    set,
  );
  const { id, serial, carrier } = tracking;
  const onList = receipt
    ? { add: { trackings: [{ id, serial, carrier, ...set }] } }
    : { remove: { trackings: [id] } };
  const listed = changed('receipt', receipt ?? tracking.receipt, onList);
  return { ...write, effects: [...write.effects, listed] };
}
