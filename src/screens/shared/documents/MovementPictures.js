import { StyleSheet, View } from 'react-native';
import { usePictures } from '../../../api/attachments';
import { space, touch } from '../../../theme';
import Thumbnail from './pictures/Thumbnail';
import { useOpenViewer } from './viewer/useOpenViewer';

const isSignature = picture => picture.kind === 'signature';

export default function MovementPictures({ movement, name }) {
  const all = usePictures('movement', movement);
  const signatures = all.filter(isSignature);
  const pictures = [...signatures, ...all.filter(one => !isSignature(one))];
  const open = useOpenViewer(name, pictures);
  if (!pictures.length) {
    return null;
  }

  return (
    <View style={styles.strip}>
      {pictures.map((picture, index) => (
        <Thumbnail
          key={picture.id}
          picture={picture}
          label={
            isSignature(picture)
              ? 'Signature'
              : `Photo ${index - signatures.length + 1}`
          }
          outline={
            picture.upload && (picture.upload.refusal ? 'bad' : 'waiting')
          }
          style={isSignature(picture) ? styles.signature : styles.photo}
          onPress={() => open(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  signature: { height: touch.oneHanded, aspectRatio: 2 },
  photo: { height: touch.oneHanded, aspectRatio: 1 },
});
