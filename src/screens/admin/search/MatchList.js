import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import MatchCards from './MatchCards';

/** What fits above a keyboard is drawn with each key; the rest once typing pauses. */
const DRAWN_FIRST = 2;
const PAUSE_MS = 150;

export default function MatchList({ answer, onOpen }) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setSettled, PAUSE_MS, answer);
    return () => clearTimeout(timer);
  }, [answer]);
  const showsRest =
    settled?.value === answer.value && answer.matches.length > DRAWN_FIRST;

  return (
    <>
      <MatchCards answer={answer} to={DRAWN_FIRST} onOpen={onOpen} />
      <View style={showsRest ? styles.rest : styles.hidden}>
        {settled && (
          <MatchCards answer={settled} from={DRAWN_FIRST} onOpen={onOpen} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rest: { gap: space.md },
  // Hiding is quicker than taking down.
  hidden: { display: 'none' },
});
