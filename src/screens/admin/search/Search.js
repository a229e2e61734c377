import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page, SearchField } from '../../../components';
import { useOfflineAsOf } from '../../../store/lookup/hooks';
import { space } from '../../../theme';
import { readTyped } from '../../shared/scanning/readTyped';
import ScanSheet from '../../shared/scanning/ScanSheet';
import { useHandScanner } from '../../shared/scanning/useHandScanner';
import Matches from './Matches';
import RecentLookups from './RecentLookups';
import { useSearch } from './useSearch';
import { useShowsResult } from './useShowsResult';

export default function Search({ navigation }) {
  const { text, type, enter, takeScan, open } = useSearch();
  const [scanning, setScanning] = useState(false);
  const asOf = useOfflineAsOf();

  // With a hand scanner, one box follows another without a tap on Back.
  const showsResult = useShowsResult();
  const inFront = useIsFocused();
  useHandScanner(
    value => {
      if (showsResult) {
        navigation.getParent().popToTop();
      }
      takeScan(readTyped(value));
    },
    showsResult || (inFront && !scanning),
  );

  return (
    <Page
      title="Search"
      query={{ data: true, dataUpdatedAt: asOf }}
      scroll={false}
    >
      <View style={styles.field}>
        <SearchField
          label="Receipt or tracking number"
          value={text}
          onChange={type}
          onSubmit={enter}
          onScan={() => setScanning(true)}
        />
      </View>
      {text.trim() ? (
        <Matches value={text.trim()} onOpen={open} />
      ) : (
        <RecentLookups onOpen={open} />
      )}
      {scanning && (
        <ScanSheet onScan={takeScan} onClose={() => setScanning(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingTop: space.md },
});
