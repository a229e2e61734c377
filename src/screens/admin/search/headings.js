import { MOST_MATCHES } from '../../../../rules/lookup/lookUp';
import { plural } from '../../../utils/format';

const endingOf = ({ type, matched: { text, mark } }) =>
  type === 'tracking' && mark?.[1] === text.length && text.slice(mark[0]);

function partialHeading(matches) {
  if (matches.length >= MOST_MATCHES) {
    return `The first ${matches.length} matches. Type more to narrow them.`;
  }
  return matches.every(endingOf)
    ? `${plural(matches.length, 'tracking ends', 'trackings end')} in ${endingOf(matches[0])}`
    : plural(matches.length, 'match', 'matches');
}

const HEADINGS = {
  exact: ({ length }) =>
    length === 1 ? 'Exact match' : `${length} boxes have this number`,
  partial: partialHeading,
  near: () => 'Did you mean',
  photo: () => 'Seen in a picture on',
};

/** The heading over a match, if it is the first of its kind. */
export function headingAt(matches, at) {
  const { how } = matches[at];
  return matches[at - 1]?.how === how
    ? null
    : HEADINGS[how](matches.filter(match => match.how === how));
}
