import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Scroller, SearchField } from '../../../components';
import { space } from '../../../theme';
import { readTyped } from '../../shared/scanning/readTyped';
import ScanSheet from '../../shared/scanning/ScanSheet';
import { useHandScanner } from '../../shared/scanning/keyboard/useHandScanner';
import Matches from './Matches';
import RecentLookups from './RecentLookups';
import { useSearch } from './useSearch';
import { useShowsResult } from './useShowsResult';

/** Apart from its page, so that a key redraws only the field and the results. */
export default function SearchBody() {
  const navigation = useNavigation();
  const { text, type, enter, takeScan, open } = useSearch();
  const [scanning, setScanning] = useState(false);

  // With a hand scanner, one box follows another without a tap on Back.
  const showsResult = useShowsResult();
  const inFront = useIsFocused();
  useHandScanner(value => {
    if (showsResult) {
      navigation.getParent().popToTop();
    }
    takeScan(readTyped(value));
  }, showsResult || inFront);

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Receipt or tracking number"
          value={text}
          onChange={type}
          onSubmit={enter}
          onScan={() => setScanning(true)}
        />
      </View>
      <Scroller>
        {text.trim() ? (
          <Matches value={text.trim()} onOpen={open} />
        ) : (
          <RecentLookups onOpen={open} />
        )}
      </Scroller>
      {scanning && (
        <ScanSheet onScan={takeScan} onClose={() => setScanning(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingTop: space.md },
});
