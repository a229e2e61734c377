import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { dimmed, space, touch } from '../../../../theme';
import Thumbnail from './Thumbnail';

const STEP = touch.normal + space.sm;

/** A button for each page, with the one that is `shown` kept in view. */
export default function Filmstrip({ pictures, shown, onShow, dark }) {
  const strip = useRef(null);
  const reveal = () => strip.current?.scrollTo({ x: (shown - 1.5) * STEP });
  useEffect(() => {
    reveal();
  });

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      onContentSizeChange={reveal}
    >
      {pictures.map((picture, index) => (
        <Thumbnail
          key={picture.id}
          picture={picture}
          label={`Show page ${index + 1}`}
          outline={index === shown && (dark ? 'inverse' : 'brand')}
          style={[styles.page, dark && index !== shown && dimmed]}
          onPress={() => onShow(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1, maxWidth: '100%' },
  pages: { gap: space.sm },
  page: { width: touch.normal },
});
