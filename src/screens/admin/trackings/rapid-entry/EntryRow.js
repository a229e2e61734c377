import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, StatusDot } from '../../../../components';
import { useQueue } from '../../../../store/queue/state';
import { colors, space } from '../../../../theme';
import { joined } from '../../../../utils/format';

const NEEDS_REVIEW = { label: 'Needs review', tone: 'bad' };

function EntryRow({
  entry,
  serial,
  carrier,
  receipt,
  label,
  tone,
  status,
  onPress,
}) {
  const refused = useQueue(({ actions }) =>
    actions.some(({ id, refusal }) => refusal && id === entry.id),
  );
  return (
    <View style={styles.line}>
      <Row
        title={serial}
        detail={joined(carrier, receipt)}
        right={
          <StatusDot {...(refused ? NEEDS_REVIEW : { label, tone, status })} />
        }
        onPress={() => onPress(entry)}
      />
    </View>
  );
}

// Plain props, so that a new scan draws only its own row.
export default memo(EntryRow);

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
});
