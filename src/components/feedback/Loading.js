import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default function Loading() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.slate}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { margin: space.xl },
});
