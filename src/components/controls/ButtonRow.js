import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

// Buttons share a line evenly, and stack when their labels no longer fit.
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  const minWidth = `${90 / buttons.length}%`;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.share, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
});
