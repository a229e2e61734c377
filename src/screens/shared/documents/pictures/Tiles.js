import { Children, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../../theme';

const TILE_WIDTH = 88;
const USUAL_WIDTH = 350;

/** A grid of as many columns as leave a caption room at the user's text size. */
export default function Tiles({ children }) {
  const { fontScale } = useWindowDimensions();
  // Measured, since in a browser the window may be far wider than the app.
  const [width, setWidth] = useState(USUAL_WIDTH);
  const measure = ({ nativeEvent }) =>
    setWidth(nativeEvent.layout.width || width);
  const columns = Math.max(2, Math.round(width / (TILE_WIDTH * fontScale)));
  return (
    <View style={styles.grid} onLayout={measure}>
      {Children.toArray(children).map(tile => (
        <View
          key={tile.key}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columns) / 10}%` },
          ]}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
