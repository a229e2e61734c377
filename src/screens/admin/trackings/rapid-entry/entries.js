import { groupSerial } from '../../../../../rules/serials/grouping';
import { knownTracking } from '../../../../api/trackings';
import { joined } from '../../../../utils/format';
import {
  checkVerdict,
  doubtVerdict,
  failsCheck,
} from '../../../shared/scanning/verdicts';

/** An entry's tracking with all that has happened to it since the scan. */
export const trackingOf = ({ tracking }) =>
  tracking && (knownTracking(tracking.id) ?? tracking);

const REGISTERED = {
  Damaged: 'Registered damaged',
  Expected: 'Registered as expected',
};

export function verdictOn(entry) {
  const { outcome } = entry;
  if (entry.verdict || outcome === 'unsure') {
    return entry.verdict ?? doubtVerdict(entry.scan);
  }
  const tracking = trackingOf(entry);
  const { carrier, status } = tracking;
  const message = groupSerial(tracking.serial);
  if (failsCheck(entry)) {
    return checkVerdict(tracking);
  }
  const verdicts = {
    new: ['good', joined(REGISTERED[status] ?? 'Registered', carrier)],
    arrived: [
      'good',
      joined(
        status === 'Damaged' ? 'Arrived damaged' : 'Arrived as expected',
        carrier,
      ),
    ],
    duplicate: [
      'waiting',
      joined(
        status === 'Expected' ? 'Already expected' : 'Already in',
        carrier,
      ),
    ],
    undone: ['brand', 'Undone'],
  };
  const [tone, title] = verdicts[outcome];
  return { tone, title, message };
}

const MARKS = {
  new: { label: 'New', tone: 'good' },
  arrived: { label: 'Arrived', tone: 'good' },
  duplicate: { label: 'Already in', tone: 'waiting' },
  unsure: { label: 'To confirm', tone: 'waiting' },
  undone: { label: 'Undone', tone: 'muted' },
};

/** The word beside an entry in the list, as StatusDot's props. */
export function markOf(entry) {
  const status = entry.outcome !== 'undone' && trackingOf(entry)?.status;
  if (failsCheck(entry)) {
    return { label: 'Check number', tone: 'bad' };
  }
  const tellsMore =
    status === 'Damaged' || (status === 'Expected' && entry.outcome === 'new');
  return tellsMore ? { status } : MARKS[entry.outcome];
}

export const canUndo = ({ outcome }) =>
  outcome === 'new' || outcome === 'arrived';

export const countOf = (entries, outcome) =>
  entries.filter(entry => entry.outcome === outcome).length;

/** The ids of the scanned boxes that are on no receipt yet, in the order scanned. */
export const awaitingReceipt = entries => [
  ...new Set(
    entries
      .filter(entry => canUndo(entry) || entry.outcome === 'duplicate')
      .map(trackingOf)
      .filter(tracking => !tracking.receiptId)
      .map(tracking => tracking.id)
      .reverse(),
  ),
];
