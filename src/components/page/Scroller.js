import { createContext, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { space } from '../../theme';
import { isCovered } from './Cover';
import usePullToRefresh from './usePullToRefresh';

// Room for a field's label above it and its error below.
const MARGIN = 40;

// Scrolls a view inside the nearest Scroller into sight.
export const Reveal = createContext(() => {});

export default function Scroller({ query, flush, children, ...props }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const sight = useRef({ top: 0, height: 0 });
  const refreshControl = usePullToRefresh(query);

  const reveal = useCallback(view => {
    view?.measureLayout(content.current, (x, y, width, height) => {
      const least = y + height + MARGIN - sight.current.height;
      const top = Math.min(y - MARGIN, Math.max(least, sight.current.top));
      scroll.current?.scrollTo({ y: Math.max(0, top) });
    });
  }, []);

  const revealFocused = useCallback(() => {
    // A field in a sheet is measured from the sheet's top, not from this page's.
    if (!isCovered()) {
      reveal(TextInput.State.currentlyFocusedInput());
    }
  }, [reveal]);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealFocused);
    return () => listener.remove();
  }, [revealFocused]);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={styles.grow}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        // Android makes room only after it has announced the keyboard.
        if (Keyboard.isVisible()) {
          revealFocused();
        }
      }}
      {...props}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.grow, !flush && styles.spaced]}
      >
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  spaced: { gap: space.md, padding: space.md },
});
