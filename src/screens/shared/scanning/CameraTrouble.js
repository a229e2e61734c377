import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components';
import { CAMERA_DENIED } from '../../../device/common/sentences';
import { openAppSettings } from '../../../device/permissions';
import { space } from '../../../theme';

export default function CameraTrouble({ trouble, onRetry }) {
  const remedy =
    trouble === CAMERA_DENIED
      ? { label: 'Open Settings', onPress: openAppSettings }
      : { label: 'Try again', onPress: onRetry };
  return (
    <View style={styles.trouble}>
      <Text variant="heading" tone="inverse" role="alert" centered>
        {trouble}
      </Text>
      <Button kind="outline" tone="inverse" {...remedy} />
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
