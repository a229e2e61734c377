import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../../theme';

const TILE_WIDTH = 88;
const GUTTERS = 4 * space.md;

/** A grid of as many columns as leave a caption room at the user's text size. */
export default function Tiles({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    2,
    Math.round((width - GUTTERS) / (TILE_WIDTH * fontScale)),
  );
  return (
    <View style={styles.grid}>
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
