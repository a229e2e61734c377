import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { dimmed, space, touch } from '../../../theme';
import Thumbnail from './pictures/Thumbnail';
import { useDelivery } from './pictures/useDelivery';

const BLURRY = { word: 'Looks blurry', tone: 'waiting' };

export default function DocumentTile({ picture, label, onOpen, onRetake }) {
  const delivery = useDelivery(picture.upload);
  const { word, tone } = picture.blurry ? BLURRY : delivery;
  const offersRetake = picture.blurry && picture.canDelete;
  const caption = (
    <Text variant="status" tone={tone} centered style={styles.caption}>
      {offersRetake ? `${word}. Retake?` : word}
    </Text>
  );

  return (
    <View style={styles.tile}>
      <Thumbnail
        picture={picture}
        label={label}
        outline={picture.blurry || picture.upload?.refusal ? tone : undefined}
        onPress={onOpen}
      />
      {offersRetake ? (
        <Pressable
          role="button"
          style={({ pressed }) => [styles.retake, pressed && dimmed]}
          onPress={onRetake}
        >
          {caption}
        </Pressable>
      ) : (
        caption
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs },
  caption: { fontSize: 12 },
  retake: { minHeight: touch.normal },
});
