import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from '../text/Text';

export default function Labelled({ label, optional, hint, error, children }) {
  return (
    <View style={styles.field}>
      {!!label && (
        <Text variant="status" tone="muted">
          {label}
          {optional && <Text variant="label"> (optional)</Text>}
        </Text>
      )}
      {children}
      {!!error && (
        <Text variant="detail" tone="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="label">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
