import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shelfOf } from '../../../../../rules/statuses';
import { receiptName } from '../../../../api/receipts';
import { changeTrackingStatus } from '../../../../api/trackings';
import { Button, Notice } from '../../../../components';
import { colors, radius, space, tones } from '../../../../theme';
import { joined, moment } from '../../../../utils/format';
import { canUndo, trackingOf, verdictOn } from './entries';

const storyOf = ({ status, registeredAt, receipt }) =>
  receipt
    ? joined(
        status === 'Damaged' && status,
        receiptName(receipt),
        receipt.agent?.code,
        shelfOf(receipt),
      )
    : joined(status, moment(registeredAt));

/** The word on the latest scan, over the live camera, with what can be done about it. */
export default function VerdictCard({ entry, run, onAnotherBox }) {
  const navigation = useNavigation();
  const verdict = verdictOn(entry);
  const tracking = trackingOf(entry);

  if (entry.outcome === 'unsure') {
    return (
      <View style={styles.card}>
        <Notice large {...verdict} />
        <View style={styles.buttons}>
          <Button
            large
            kind="text"
            label="Skip"
            onPress={() => run.skip(entry)}
          />
          <Button
            large
            label="Register anyway"
            style={styles.main}
            onPress={() => run.confirm(entry)}
          />
        </View>
      </View>
    );
  }
  if (entry.outcome !== 'duplicate') {
    return (
      <Notice
        large
        {...verdict}
        action={
          canUndo(entry) && { label: 'Undo', onPress: () => run.undo(entry) }
        }
      />
    );
  }
  return (
    <View style={styles.card}>
      <Notice
        large
        {...verdict}
        message={`${verdict.message}\n${storyOf(tracking)}`}
        action={{
          label: 'Open',
          onPress: () =>
            navigation.navigate('TrackingDetail', { id: tracking.id }),
        }}
      />
      <View style={[styles.buttons, styles.ruled]}>
        <Button
          kind="text"
          tone="bad"
          label="Mark damaged"
          disabled={tracking.status === 'Damaged'}
          style={styles.main}
          onPress={() => run.change(changeTrackingStatus(tracking, 'Damaged'))}
        />
        <Button
          kind="text"
          label="Another box"
          style={styles.main}
          onPress={onAnotherBox}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: tones.waiting.ground },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  ruled: {
    paddingBottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.highlight,
  },
  main: { flexGrow: 1 },
});
