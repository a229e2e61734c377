import { useNavigation } from '@react-navigation/native';
import { MAX_ATTACHMENTS } from '../../../../rules/limits';
import { usePictures } from '../../../api/attachments';
import { toast } from '../../../components';
import { fillTray, useTray } from '../../../store/trays';
import { capturePage } from './capture/capturePage';
import { roomBeside } from './capture/room';
import { useTask } from '../saving/useTask';

/** A record's documents, and the ways to add one. */
export function useDocuments(parentType, parent) {
  const navigation = useNavigation();
  const pictures = usePictures(parentType, parent);
  const unsaved = useTray(parent.id) ?? [];
  const { run, busy } = useTask();
  const name = parent.number ?? parent.tempCode ?? 'New';
  // A refused page has no slot.
  const count = pictures.filter(({ upload }) => !upload?.refusal).length;
  const slots = MAX_ATTACHMENTS - count;

  const review = () =>
    navigation.navigate('AddPages', {
      title: `Add to ${name}`,
      tray: parent.id,
      slots,
      saveTo: { parentType, parentId: parent.id, name },
    });

  const capture = (source, replaces) =>
    run(async () => {
      const page = await capturePage(source);
      if (page) {
        await fillTray(parent.id, [...unsaved, { ...page, replaces }]);
        review();
      }
    });

  function add(source) {
    if (roomBeside(unsaved, slots)) {
      capture(source);
    } else if (unsaved.length) {
      review();
    } else {
      toast.info(`${name} has ${count} documents. Delete one to add another.`);
    }
  }

  const retake = ({ id, createdAt }) =>
    unsaved.some(page => page.replaces?.id === id)
      ? review()
      : capture('camera', { id, createdAt });

  return { name, pictures, count, unsaved, busy, add, retake, review };
}
