import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { confirm, Frame, Tabs, TextLimit, toast } from '../../../../components';
import { plural } from '../../../../utils/format';
import Scanner from '../../../shared/scanning/Scanner';
import { useLatest } from '../../../../utils/useLatest';
import { useRemembered } from '../../../../store/useRemembered';
import { awaitingReceipt, canUndo, countOf } from './entries';
import EntryDialog from './EntryDialog';
import EntryList from './EntryList';
import RunFooter from './RunFooter';
import { useKeyboardOpen } from './useKeyboardOpen';
import { useRapidEntry } from './useRapidEntry';
import VerdictCard from './VerdictCard';

const STATUSES = ['Arrived', 'Damaged', 'Expected'].map(value => ({
  value,
  label: value,
}));

// The camera, the verdict and the list share one screen, which is full at this width.
const NARROWEST = 270;

const agreesToLeave = unsure =>
  confirm({
    title: `${plural(unsure, 'scan is', 'scans are')} not registered`,
    message: 'Tap the ones marked "To confirm" to register them.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Go back',
  });

export default function RegisterTrackings({ navigation, route }) {
  const [status, setStatus] = useRemembered('scan status', 'Arrived');
  const run = useRapidEntry(status);
  // Coming back from a tracking's own screen redraws its card.
  useIsFocused();
  const { entries, shown } = run;
  const [editing, setEditing] = useState(null);
  const { width } = useWindowDimensions();
  const keyboardOpen = useKeyboardOpen();

  const openEntry = useLatest(entry =>
    canUndo(entry) ? setEditing(entry) : run.recall(entry),
  );
  const leave = useLatest(() => navigation.goBack());

  usePreventRemove(entries.length > 0, async ({ data }) => {
    const unsure = countOf(entries, 'unsure');
    if (!unsure || (await agreesToLeave(unsure))) {
      run.finish();
      navigation.dispatch(data.action);
    }
  });

  const makeReceipt = useLatest(() => {
    const trackingIds = awaitingReceipt(entries);
    if (trackingIds.length) {
      navigation.navigate('ReceiveCargo', { trackingIds });
    } else {
      toast.info('None of these boxes is waiting for a receipt.');
    }
  });

  const tabs = useMemo(
    () => (
      <Tabs
        large
        label="Status for the next scans"
        options={STATUSES}
        value={status}
        onChange={setStatus}
      />
    ),
    [status, setStatus],
  );

  return (
    <TextLimit value={width / NARROWEST}>
      <Frame
        footer={
          !keyboardOpen && (
            <RunFooter
              empty={!entries.length}
              onDone={leave}
              onMakeReceipt={makeReceipt}
            />
          )
        }
      >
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
        {tabs}
        <View style={!keyboardOpen && styles.list}>
          {!keyboardOpen && <EntryList entries={entries} onPress={openEntry} />}
        </View>
        {editing && (
          <EntryDialog
            entry={editing}
            run={run}
            onClose={() => setEditing(null)}
          />
        )}
      </Frame>
    </TextLimit>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 4, minHeight: 300 },
  list: { flex: 3, overflow: 'hidden' },
});
