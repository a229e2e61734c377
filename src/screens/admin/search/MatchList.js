import { Fragment, memo, useEffect, useState } from 'react';
import { SectionTitle } from '../../../components';
import { useOffline } from '../../../store/connection';
import { asOf, joined } from '../../../utils/format';
import TrackingCard from '../trackings/TrackingCard';
import { headingAt } from './headings';
import ReceiptMatch from './ReceiptMatch';
import { withSlipMarked } from './slips';

/** What fits above a keyboard is drawn with each key; the rest once typing pauses. */
const DRAWN_FIRST = 2;
const PAUSE_MS = 150;

function MatchList({ answer, onOpen }) {
  const { value, matches, reading, pending, fromPhone } = answer;
  const offline = useOffline();
  const [pausedOn, setPausedOn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setPausedOn, PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);

  // Offline, the banner tells the answer's age.
  const source =
    fromPhone &&
    !pending &&
    (offline ? 'on this phone' : `on this phone ${asOf(answer.asOf || null)}`);

  return matches
    .slice(0, pausedOn === value ? undefined : DRAWN_FIRST)
    .map((match, at) => {
      const heading = headingAt(matches, at);
      const card = {
        matched: withSlipMarked(match, reading),
        onPress: () => onOpen(match),
      };
      return (
        // By place, so that the cards are filled anew and not built anew.
        <Fragment key={at}>
          {heading && (
            <SectionTitle title={joined(heading, at === 0 && source)} />
          )}
          {match.type === 'receipt' ? (
            <ReceiptMatch receipt={match.record} {...card} />
          ) : (
            <TrackingCard tracking={match.record} {...card} />
          )}
        </Fragment>
      );
    });
}

export default memo(MatchList);
