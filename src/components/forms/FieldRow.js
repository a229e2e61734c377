import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

const NARROWEST = 80;

// Short fields side by side, stacked when the text is large.
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const share = { flexGrow: 1, flexBasis: NARROWEST * fontScale };
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={share}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
