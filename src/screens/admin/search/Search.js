import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page, SearchField } from '../../../components';
import { useOffline } from '../../../store/connection';
import { useLookupIndex } from '../../../store/lookup/state';
import { space } from '../../../theme';
import HandScanner from '../../shared/scanning/HandScanner';
import { readTyped } from '../../shared/scanning/readTyped';
import ScanSheet from '../../shared/scanning/ScanSheet';
import Matches from './Matches';
import RecentLookups from './RecentLookups';
import { useSearch } from './useSearch';

export default function Search() {
  const { text, type, enter, takeScan, open } = useSearch();
  const [scanning, setScanning] = useState(false);
  const offline = useOffline();
  const asOf = useLookupIndex(index => offline && index.asOf);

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
      {scanning ? (
        <ScanSheet onScan={takeScan} onClose={() => setScanning(false)} />
      ) : (
        <HandScanner onRead={value => takeScan(readTyped(value))} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.md, paddingTop: space.md },
});
