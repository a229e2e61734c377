import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../../components';
import { colors, space } from '../../../../theme';
import { useZoom } from './useZoom';
import { fitOf } from './zoom';

export default function ZoomedImage({ uri, label, sizes, onSwipe }) {
  const { gesture, scale, x, y, close, toggle } = useZoom(sizes, onSwipe);
  const { frame, picture } = sizes;
  // Laid out at full size and then reduced. A phone decodes only as many
  // pixels as the layout needs, and small print would not survive a zoom.
  const place = {
    ...picture,
    left: (frame.width - picture.width) / 2,
    top: (frame.height - picture.height) / 2,
    transform: [
      { translateX: x },
      { translateY: y },
      { scale: Animated.multiply(scale, fitOf(sizes)) },
    ],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <Animated.Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMethod="scale"
            style={[styles.image, place]}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon={close ? ZoomOut : ZoomIn}
        label={close ? 'Zoom out' : 'Zoom in'}
        tone="inverse"
        style={styles.button}
        onPress={toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  // White, for a signature that is still the pad's clear PNG.
  image: { position: 'absolute', backgroundColor: colors.card },
  button: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    backgroundColor: colors.scrim,
  },
});
