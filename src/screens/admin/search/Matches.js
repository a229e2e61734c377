import { useLookup } from '../../../api/lookup';
import { List, Loading, Scroller, SectionTitle } from '../../../components';
import { useOffline } from '../../../store/connection';
import { asOf, joined } from '../../../utils/format';
import TrackingCard from '../trackings/TrackingCard';
import { headingAt } from './headings';
import NotFound from './NotFound';

import ReceiptMatch from './ReceiptMatch';
import { withSlipMarked } from './slips';

export default function Matches({ value, onOpen }) {
  const answer = useLookup(value);
  const offline = useOffline();
  if (!answer || (answer.pending && !answer.matches.length)) {
    return <Loading />;
  }
  const { matches, reading, pending, fromPhone } = answer;
  if (!matches.length) {
    return (
      <Scroller>
        <NotFound answer={answer} />
      </Scroller>
    );
  }

  // A whole, valid number that only resembles others is most likely a new box.
  const isNew =
    !pending &&
    reading?.checkDigit === 'valid' &&
    matches.every(({ how }) => how === 'near' || how === 'photo');
  // Offline, the banner tells the answer's age.
  const source =
    fromPhone &&
    !pending &&
    (offline ? 'on this phone' : `on this phone ${asOf(answer.asOf || null)}`);

  function renderItem(match, at) {
    const { type, record } = match;
    const matched = withSlipMarked(match, reading);
    const heading = headingAt(matches, at);
    const Match = type === 'receipt' ? ReceiptMatch : TrackingCard;
    return (
      <>
        {heading && (
          <SectionTitle title={joined(heading, at === 0 && source)} />
        )}
        <Match
          {...{ [type]: record }}
          matched={matched}
          onPress={() => onOpen(match)}
        />
      </>
    );
  }

  return (
    <List
      query={{ data: { items: matches } }}
      keyOf={({ how, record }) => `${how} ${record.id}`}
      header={isNew && <NotFound answer={answer} brief />}
      renderItem={renderItem}
    />
  );
}
