import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useEffect, useRef } from 'react';
import { MAX_ATTACHMENTS } from '../../../../rules/limits';
import { Button, ButtonRow, Labelled } from '../../../components';
import {
  closeTray,
  fillTray,
  readTray,
  useTray,
  withoutOriginals,
} from '../../../store/trays';
import { capturePage } from './capture/capturePage';
import Thumbnail from './pictures/Thumbnail';
import Tiles from './pictures/Tiles';
import { useTask } from './useTask';

/** The signature takes one of a movement's slots. */
const BESIDE_A_SIGNATURE = MAX_ATTACHMENTS - 1;

/** The field's value follows its tray, which closes when the form is in front again. */
function useFieldTray(label, onChange) {
  const tray = `${useRoute().key}/${label}`;
  const pages = useTray(tray);
  const report = useRef(onChange);
  useEffect(() => {
    report.current = onChange;
  });

  useEffect(() => {
    if (pages) {
      report.current(withoutOriginals(pages));
    }
  }, [pages]);

  useFocusEffect(
    useCallback(() => {
      closeTray(tray, readTray(tray));
    }, [tray]),
  );
  return tray;
}

export default function PhotosField({
  label,
  value = [],
  onChange,
  max = BESIDE_A_SIGNATURE,
  optional,
  hint,
  error,
}) {
  const navigation = useNavigation();
  const tray = useFieldTray(label, onChange);
  const { run, busy } = useTask();
  const full = value.length >= max;

  async function review(pages, first) {
    await fillTray(tray, pages);
    navigation.navigate('AddPages', { title: label, tray, slots: max, first });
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
      hint={full ? `${max} photos at most.` : hint}
      error={error}
    >
      {value.length > 0 && (
        <Tiles>
          {value.map((page, index) => (
            <Thumbnail
              key={page.id}
              picture={page}
              label={`Photo ${index + 1}`}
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
