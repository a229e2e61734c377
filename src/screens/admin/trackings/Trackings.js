import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTrackings } from '../../../api/trackings';
import { Button, List, Page, SearchField, Tabs } from '../../../components';
import HandScans from '../../shared/scanning/keyboard/HandScans';
import { searchTextOf } from '../../shared/scanning/readTyped';
import ScanSheet from '../../shared/scanning/ScanSheet';
import TrackingCard from './TrackingCard';

const VIEWS = [
  { value: 'all', label: 'All', none: 'No trackings yet' },
  {
    value: 'unlinked',
    label: 'No receipt',
    none: 'Every box is on a receipt',
    filter: { unlinked: true },
  },
  {
    value: 'damaged',
    label: 'Damaged',
    none: 'No damaged boxes',
    filter: { status: 'Damaged' },
  },
];

export default function Trackings({ navigation }) {
  const [shown, setShown] = useState('all');
  const [q, setQ] = useState('');
  const [scanning, setScanning] = useState(false);
  const view = VIEWS.find(({ value }) => value === shown);
  const trackings = useTrackings({ q: q.trim(), ...view.filter });
  const searchFor = scan => setQ(searchTextOf(scan));

  const renderItem = useCallback(
    tracking => (
      <TrackingCard
        tracking={tracking}
        onPress={() =>
          navigation.navigate('TrackingDetail', { id: tracking.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Page
      title="Trackings"
      query={trackings}
      scroll={false}
      footer={
        <Button
          large
          icon={ScanBarcode}
          label="Register trackings"
          onPress={() => navigation.navigate('RegisterTrackings')}
        />
      }
    >
      <Tabs
        label="Which trackings"
        options={VIEWS}
        value={shown}
        onChange={setShown}
      />
      <List
        query={trackings}
        header={
          <SearchField
            label="Tracking number"
            value={q}
            onChange={setQ}
            onScan={() => setScanning(true)}
          />
        }
        empty={
          q.trim()
            ? {
                icon: SearchX,
                title: 'No match',
                message: 'Type less of the number, or register the box.',
              }
            : {
                icon: ScanBarcode,
                title: view.none,
                message: 'Boxes appear here as you register them.',
              }
        }
        renderItem={renderItem}
      />
      <HandScans onScan={searchFor} />
      {scanning && (
        <ScanSheet
          prefer="tracking"
          onScan={searchFor}
          onClose={() => setScanning(false)}
        />
      )}
    </Page>
  );
}
