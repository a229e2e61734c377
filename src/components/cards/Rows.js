import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { hairline, space } from '../../theme';

// Rows inside a Card. They bring their own height, so the card's is taken back.
export default function Rows({ children }) {
  return (
    <View style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && hairline}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.sm },
});
