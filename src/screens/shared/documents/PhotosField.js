import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import { MAX_ATTACHMENTS } from '../../../../rules/limits';
import { Button, ButtonRow, Labelled } from '../../../components';
import { fillTray } from '../../../store/trays';
import { space } from '../../../theme';
import { useTask } from '../saving/useTask';
import { capturePage } from './capture/capturePage';
import { useFieldTray } from './capture/useFieldTray';
import Thumbnail from './pictures/Thumbnail';
import Tiles from './pictures/Tiles';

/** The signature takes one of a movement's slots. */
const MOST_PHOTOS = MAX_ATTACHMENTS - 1;

export default function PhotosField({
  label,
  value = [],
  onChange,
  optional,
  hint,
  error,
}) {
  const navigation = useNavigation();
  const tray = useFieldTray(label, onChange);
  const { run, busy } = useTask();
  const full = value.length >= MOST_PHOTOS;

  async function review(pages, first) {
    await fillTray(tray, pages);
    navigation.navigate('AddPages', {
      title: label,
      tray,
      slots: MOST_PHOTOS,
      first,
    });
  }

  const add = source =>
    run(async () => {
      const page = await capturePage(source);
      if (page) {
        await review([...value, page]);
      }
    });

  return (
    <Labelled
      label={label}
      optional={optional}
      hint={full ? `${MOST_PHOTOS} photos at most.` : hint}
      error={error}
    >
      {value.length > 0 && (
        <Tiles>
          {value.map((page, index) => (
            <Thumbnail
              key={page.id}
              picture={page}
              label={`Photo ${index + 1}`}
              style={styles.photo}
              onPress={() => run(() => review(value, index))}
            />
          ))}
        </Tiles>
      )}
      <ButtonRow>
        <Button
          kind="outline"
          icon={Camera}
          label="Add photo"
          busy={busy}
          disabled={full}
          onPress={() => add('camera')}
        />
        <Button
          kind="text"
          icon={Images}
          label="Choose"
          aria-label="Choose a picture"
          disabled={full || busy}
          onPress={() => add('library')}
        />
      </ButtonRow>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  photo: { marginBottom: space.xs },
});
