import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { moved, WHOLE_PAGE, zoomed } from './zoom';

const READING_SCALE = 3;
const SWIPE_DISTANCE = 60;
const GLIDE = { duration: 180, useNativeDriver: false };

/** Pinch, double tap and pan. A drag across the whole page is a swipe. */
export function useZoom(sizes, onSwipe) {
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const view = useRef(WHOLE_PAGE);
  const focus = useRef({ x: 0, y: 0 });
  const swiping = useRef(false);
  const [close, setClose] = useState(false);

  function show(next, { glide } = {}) {
    view.current = next;
    setClose(next.scale > 1);
    for (const [name, value] of Object.entries(values)) {
      if (glide) {
        Animated.timing(value, { ...GLIDE, toValue: next[name] }).start();
      } else {
        value.setValue(next[name]);
      }
    }
  }

  function toggle(point) {
    const scale = view.current.scale > 1 ? 1 : READING_SCALE;
    show(zoomed(view.current, scale, point, sizes), { glide: true });
  }

  // The pinch's own focal point is measured from the window in a browser.
  function followFingers({ allTouches: [one, other = one] }) {
    focus.current = { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 };
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(followFingers)
    .onTouchesMove(followFingers)
    .onChange(({ scaleChange }) => {
      swiping.current = false;
      const scale = view.current.scale * scaleChange;
      show(zoomed(view.current, scale, focus.current, sizes));
    });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      swiping.current = view.current.scale === 1 && numberOfPointers === 1;
    })
    .onChange(({ changeX: x, changeY: y, translationX }) =>
      show(
        swiping.current
          ? { ...WHOLE_PAGE, x: translationX }
          : moved(view.current, { x, y }, sizes),
      ),
    )
    .onEnd(({ translationX }, finished) => {
      if (swiping.current) {
        show(WHOLE_PAGE, { glide: true });
        if (finished && Math.abs(translationX) > SWIPE_DISTANCE) {
          onSwipe(-Math.sign(translationX));
        }
      }
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(toggle);

  return {
    ...values,
    close,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    toggle: () =>
      toggle({ x: sizes.frame.width / 2, y: sizes.frame.height / 2 }),
  };
}
