import { RECEIPT_COLUMNS } from '../../rules/lookup/feedRows.js';
import { CARRIERS } from '../../rules/serials/formats.js';
import { RECEIPT_STATUSES, TRACKING_STATUSES } from '../../rules/statuses.js';
import {
  extended,
  flag,
  id,
  integer,
  listOf,
  named,
  noted,
  oneOf,
  orNull,
  pageOf,
  record,
  text,
  time,
} from './shapes.js';

const reading = {
  serial: text,
  carrier: oneOf(CARRIERS),
  checkDigit: oneOf(['valid', 'invalid', 'none']),
};

const Tracking = record(
  {
    id,
    ...reading,
    alsoSerials: noted(listOf(text), 'Other numbers on the same label'),
    status: oneOf(TRACKING_STATUSES),
    receiptId: orNull(id),
    receipt: orNull(
      record(
        {
          id,
          number: text,
          status: oneOf(RECEIPT_STATUSES),
          agent: named('AgentSummary'),
        },
        { staffOnly: { location: orNull(text) } },
      ),
    ),
    registeredAt: time,
  },
  {
    staffOnly: {
      registeredBy: id,
      rawScan: orNull(text),
      symbology: orNull(text),
    },
  },
);

const Lookup = record({
  matches: listOf(
    record({
      type: oneOf(['receipt', 'tracking']),
      how: oneOf(['exact', 'partial', 'near', 'photo']),
      record: { anyOf: [named('Receipt'), named('Tracking')] },
      matched: record({
        text,
        mark: noted(
          orNull(listOf(integer)),
          'Where the match starts and ends in `text`',
        ),
      }),
    }),
  ),
  reading: orNull(record(reading)),
});

const rowsOf = columns => listOf(noted(listOf({}), columns));

export const TRACKINGS = {
  Tracking,
  TrackingDetail: extended(Tracking, { movements: listOf(named('Movement')) }),
  TrackingList: pageOf('Tracking'),
  ScannedTracking: extended(Tracking, {
    scan: record({
      outcome: oneOf(['new', 'arrived', 'duplicate']),
      movementId: noted(
        orNull(id),
        'For undo; null if the scan changed nothing',
      ),
    }),
  }),
  UndoneTracking: extended(Tracking, { hidden: flag }),
  Lookup,
  PhotoLookup: extended(Lookup, {
    boxes: listOf(
      record(
        { value: text },
        { optional: { symbology: text, alsoSerials: listOf(text) } },
      ),
    ),
  }),
  LookupChanges: record({
    reset: flag,
    more: flag,
    cursor: text,
    agents: listOf(named('AgentSummary')),
    receipts: rowsOf(RECEIPT_COLUMNS.join(', ')),
    trackings: rowsOf(
      'id, place in order of arrival, carrier, status, receiptId, checkDigit, registeredAt, then its numbers',
    ),
    removed: record({ receipts: listOf(id), trackings: listOf(id) }),
  }),
};
