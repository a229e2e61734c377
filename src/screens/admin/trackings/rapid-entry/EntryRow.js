import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, StatusDot } from '../../../../components';
import { colors, space } from '../../../../theme';

function EntryRow({ entry, serial, detail, label, tone, status, onPress }) {
  return (
    <View style={styles.line}>
      <Row
        title={serial}
        detail={detail}
        right={<StatusDot label={label} tone={tone} status={status} />}
        onPress={() => onPress(entry)}
      />
    </View>
  );
}

// A new scan draws only its own row.
export default memo(EntryRow);

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
});
