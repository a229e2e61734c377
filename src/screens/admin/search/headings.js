import { MOST_MATCHES } from '../../../../rules/lookup/lookUp';
import { plural } from '../../../utils/format';

const markedIn = ({ matched: { text, mark } }) => text.slice(...mark);

function groupOf({ how, type, matched: { text, mark } }) {
  if (how !== 'partial') {
    return how;
  }
  if (type === 'receipt') {
    return 'receipt';
  }
  return mark[1] === text.length ? 'ending' : 'part';
}

const HEADINGS = {
  exact: count =>
    count === 1 ? 'Exact match' : `${count} boxes have this number`,
  receipt: count => plural(count, 'receipt'),
  ending: (count, match) =>
    `${plural(count, 'tracking ends', 'trackings end')} in ${markedIn(match)}`,
  part: (count, match) =>
    `${plural(count, 'tracking contains', 'trackings contain')} ${markedIn(match)}`,
  near: () => 'Did you mean',
  photo: () => 'Seen in a picture on',
};

/** The heading over a match, if it is the first of its kind. */
export function headingAt(matches, at) {
  const groups = matches.map(groupOf);
  const group = groups[at];
  if (groups.indexOf(group) < at) {
    return null;
  }
  const count = groups.filter(other => other === group).length;
  const heading = HEADINGS[group](count, matches[at]);
  const cutShort =
    matches.length >= MOST_MATCHES && groups[groups.length - 1] === group;
  return cutShort && /^\d/.test(heading) ? `At least ${heading}` : heading;
}
