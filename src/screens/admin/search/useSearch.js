import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { loneExactMatch } from '../../../../rules/lookup/lookUp';
import { lookUpScan } from '../../../api/lookup';
import { vibrate } from '../../../device/vibration';
import { searchTextOf } from '../../shared/scanning/readTyped';
import { useLatest } from '../../../utils/useLatest';
import { rememberLookup } from './recent';
import { DETAIL_SCREENS } from './useShowsResult';

export function useSearch() {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  // What was last asked for. An answer to anything earlier opens nothing.
  const wanted = useRef(null);

  function type(typed) {
    wanted.current = null;
    setText(typed);
  }

  const open = useLatest(({ type: kind, record }) => {
    wanted.current = null;
    rememberLookup(kind, record);
    navigation.navigate(DETAIL_SCREENS[kind], { id: record.id });
  });

  async function openIfLone(scan) {
    wanted.current = scan;
    const { matches } = await lookUpScan(scan);
    if (wanted.current !== scan || !navigation.isFocused()) {
      return;
    }
    const match = loneExactMatch(matches);
    if (match) {
      open(match);
      setText('');
    } else if (!matches.length) {
      vibrate('bad');
    }
  }

  function enter(value) {
    // This shows the results, and lets a hand scanner's next scan replace the text.
    Keyboard.dismiss();
    if (value.trim()) {
      openIfLone({ value });
    }
  }

  function takeScan(scan) {
    setText(searchTextOf(scan));
    openIfLone(scan);
  }

  return { text, type, enter, takeScan, open };
}
