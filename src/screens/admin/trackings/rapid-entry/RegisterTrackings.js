import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  confirm,
  Frame,
  Tabs,
  toast,
} from '../../../../components';
import { plural } from '../../../../utils/format';
import Scanner from '../../../shared/scanning/Scanner';
import { useLatest } from '../../../shared/scanning/useLatest';
import { awaitingReceipt, canUndo, countOf } from './entries';
import EntryDialog from './EntryDialog';
import EntryList from './EntryList';
import { useKeyboardOpen } from './useKeyboardOpen';
import { useRapidEntry } from './useRapidEntry';
import VerdictCard from './VerdictCard';

const LIST_DELAY_MS = 80;

const STATUSES = ['Arrived', 'Damaged', 'Expected'].map(value => ({
  value,
  label: value,
}));

const agreesToLeave = unsure =>
  confirm({
    title: `${plural(unsure, 'scan is', 'scans are')} not registered`,
    message: 'Tap the ones marked "To confirm" to register them.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Go back',
  });

export default function RegisterTrackings({ navigation, route }) {
  const run = useRapidEntry();
  const { entries, shown } = run;
  const [editing, setEditing] = useState(null);
  const keyboardOpen = useKeyboardOpen();
  const [listed, setListed] = useState(entries);
  const openEntry = useLatest(entry =>
    canUndo(entry) ? setEditing(entry) : run.recall(entry),
  );
  const leave = () => navigation.goBack();

  // The verdict is drawn first. FlashList cannot take useDeferredValue's second render.
  useEffect(() => {
    const timer = setTimeout(setListed, LIST_DELAY_MS, entries);
    return () => clearTimeout(timer);
  }, [entries]);

  usePreventRemove(entries.length > 0, async ({ data }) => {
    const unsure = countOf(entries, 'unsure');
    if (!unsure || (await agreesToLeave(unsure))) {
      run.finish();
      navigation.dispatch(data.action);
    }
  });

  function makeReceipt() {
    const trackingIds = awaitingReceipt(entries);
    if (trackingIds.length) {
      navigation.navigate('ReceiveCargo', { trackingIds });
    } else {
      toast.info('None of these boxes is waiting for a receipt.');
    }
  }

  const footer = (
    <ButtonRow>
      <Button large kind="outline" label="Done" onPress={leave} />
      <Button
        large
        label="Make a receipt"
        disabled={!entries.length}
        onPress={makeReceipt}
      />
    </ButtonRow>
  );

  return (
    <Frame footer={!keyboardOpen && footer}>
      <Scanner
        title="Register trackings"
        hint="Point at the tracking barcode"
        prefer="tracking"
        startWith={route.params?.serial}
        onScan={run.onScan}
        onMoreNumbers={run.onMoreNumbers}
        onClose={leave}
        style={styles.camera}
      >
        {shown && (
          <VerdictCard
            entry={shown}
            run={run}
            onAnotherBox={() => setEditing(shown)}
          />
        )}
      </Scanner>
      <Tabs
        large
        label="Status for the next scans"
        options={STATUSES}
        value={run.status}
        onChange={run.chooseStatus}
      />
      <View style={!keyboardOpen && styles.list}>
        {!keyboardOpen && <EntryList entries={listed} onPress={openEntry} />}
      </View>
      {editing && (
        <EntryDialog
          entry={editing}
          run={run}
          onClose={() => setEditing(null)}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 4, minHeight: 300 },
  list: { flex: 3, overflow: 'hidden' },
});
