import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, Pressable, StyleSheet } from 'react-native';
import { usePictureUri } from '../../../../api/pictures';
import { colors, dimmed, radius, tones } from '../../../../theme';

export default function Thumbnail({
  picture,
  label,
  outline,
  style,
  ...props
}) {
  const { data: uri, error } = usePictureUri(picture, 'thumbnail');
  const isSignature = picture.kind === 'signature';
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.frame,
        isSignature && styles.paper,
        outline && { borderWidth: 2, borderColor: tones[outline].ink },
        style,
        pressed && dimmed,
      ]}
      {...props}
    >
      {!!uri && (
        <Image
          source={{ uri }}
          resizeMode={isSignature ? 'contain' : 'cover'}
          resizeMethod="resize"
          style={styles.picture}
        />
      )}
      {!uri && !!error && <ImageOff size={22} color={colors.label} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 0.78,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  paper: { backgroundColor: colors.card },
  picture: { width: '100%', height: '100%' },
});
