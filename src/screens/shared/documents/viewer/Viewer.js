import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pictureFile } from '../../../../api/pictures';
import { DarkHeader, IconButton, Notice, Text } from '../../../../components';
import { shareFile } from '../../../../device/share';
import { useOwnActions } from '../../../../store/queue/hooks';
import { reapply } from '../../../../store/queue/review';
import { colors, space } from '../../../../theme';
import { joined, moment } from '../../../../utils/format';
import Filmstrip from '../pictures/Filmstrip';
import PageView from '../pictures/PageView';
import { useDelivery } from '../pictures/useDelivery';
import { useShown } from '../pictures/useShown';
import { useTask } from '../../saving/useTask';
import { useDeletion } from './useDeletion';

async function sharePicture(picture, title) {
  const name = await pictureFile(picture, 'file');
  // A signature is the pad's PNG until the server has it.
  const [extension, type] = name.endsWith('.png')
    ? ['png', 'image/png']
    : ['jpg', 'image/jpeg'];
  await shareFile({ name, as: `${title}.${extension}`, type });
}

export default function Viewer({ navigation, route }) {
  const { name, pictures, first } = route.params;
  const { shown, show, step } = useShown(pictures.length, first);
  const picture = pictures[shown];
  const upload = useOwnActions().find(({ id }) => id === picture.id);
  const delivery = useDelivery(upload);
  const sharing = useTask();
  const deletion = useDeletion(name);
  const { bottom } = useSafeAreaInsets();

  async function remove() {
    if (!(await deletion.remove(picture))) {
      return;
    }
    const rest = pictures.filter(({ id }) => id !== picture.id);
    if (rest.length) {
      navigation.setParams({ pictures: rest });
    } else {
      navigation.goBack();
    }
  }

  return (
    <View role="main" style={[styles.viewer, { paddingBottom: bottom }]}>
      <DarkHeader
        title={name}
        detail={`${shown + 1} of ${pictures.length}`}
        onClose={() => navigation.goBack()}
      >
        <IconButton
          icon={Share2}
          label="Share"
          tone="inverse"
          busy={sharing.busy}
          onPress={() =>
            sharing.run(() => sharePicture(picture, `${name}-${shown + 1}`))
          }
        />
        {picture.canDelete && (
          <IconButton
            icon={Trash2}
            label="Delete"
            tone="inverse"
            busy={deletion.busy}
            onPress={remove}
          />
        )}
      </DarkHeader>
      <PageView
        key={picture.id}
        picture={picture}
        label={`${name}, page ${shown + 1}`}
        onSwipe={step}
      />
      <View style={styles.foot}>
        {upload?.refusal && (
          <Notice
            tone="bad"
            message={upload.refusal.message}
            action={{ label: 'Retry', onPress: () => reapply(upload) }}
            style={styles.refusal}
          />
        )}
        <Text variant="detail" tone="inverse" centered>
          {joined(
            `Added by ${picture.addedBy === 'You' ? 'you' : picture.addedBy}`,
            moment(picture.createdAt),
            upload && delivery.word,
          )}
        </Text>
        {pictures.length > 1 && (
          <Filmstrip dark pictures={pictures} shown={shown} onShow={show} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.night },
  foot: { alignItems: 'center', gap: space.md, padding: space.md },
  refusal: { alignSelf: 'stretch' },
});
