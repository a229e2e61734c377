import { useLookup } from '../../../api/lookup';
import { Loading } from '../../../components';
import MatchList from './MatchList';
import NotFound from './NotFound';

// A whole, valid number that only resembles others is most likely a new box.
const looksNew = ({ matches, reading }) =>
  reading?.checkDigit === 'valid' &&
  matches.every(({ how }) => how === 'near' || how === 'photo');

export default function Matches({ value, onOpen }) {
  const answer = useLookup(value);
  if (!answer) {
    return null;
  }
  const found = answer.matches.length > 0;
  return (
    <>
      {answer.pending && !found && <Loading />}
      {!answer.pending && (!found || looksNew(answer)) && (
        <NotFound answer={answer} brief={found} />
      )}
      <MatchList answer={answer} onOpen={onOpen} />
    </>
  );
}
