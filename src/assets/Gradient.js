import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../theme';

// Fills its parent with a fade into navy. `outline` is a path on a 100 × 100
// grid that stretches with the parent.
export default function Gradient({
  from,
  slant = 0,
  outline = 'M0 0H100V100H0z',
}) {
  // A browser resolves ids across the page, hidden screens included.
  const id = useId();
  return (
    <View style={styles.fill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={slant} y2={1}>
            <Stop offset={0} stopColor={from} />
            <Stop offset={0.65} stopColor={colors.navy} />
          </LinearGradient>
        </Defs>
        <Path d={outline} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
