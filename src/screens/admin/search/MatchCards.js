import { Fragment, memo } from 'react';
import { SectionTitle } from '../../../components';
import { useOffline } from '../../../store/connection';
import { asOf, joined } from '../../../utils/format';
import TrackingCard from '../trackings/TrackingCard';
import { headingAt } from './headings';
import ReceiptMatch from './ReceiptMatch';
import { withSlipMarked } from './slips';

function MatchCards({ answer, from = 0, to, onOpen }) {
  const { matches, reading, pending, fromPhone } = answer;
  const offline = useOffline();
  // Offline, the banner tells the answer's age.
  const source =
    fromPhone &&
    !pending &&
    (offline ? 'on this phone' : `on this phone ${asOf(answer.asOf || null)}`);

  return matches.slice(from, to).map((match, index) => {
    const at = from + index;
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

export default memo(MatchCards);
