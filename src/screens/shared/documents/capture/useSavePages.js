import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { saveDocuments } from '../../../../api/attachments';
import { confirm, toast } from '../../../../components';
import { isOffline } from '../../../../store/connection';
import { closeTray } from '../../../../store/trays';
import { plural } from '../../../../utils/format';

/**
 * Gives the function that ends a review. With `saveTo` it queues the pages,
 * and leaving any other way asks first. Without, a form holds them already.
 */
export function useSavePages(pages, { tray, saveTo }) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const count = plural(pages.length, 'page');

  usePreventRemove(Boolean(saveTo) && pages.length > 0, async ({ data }) => {
    if (!saved.current) {
      const agreed = await confirm({
        title: 'Leave without saving?',
        message: `${count} will be deleted from this phone.`,
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
        danger: true,
      });
      if (!agreed) {
        return;
      }
      closeTray(tray);
    }
    navigation.dispatch(data.action);
  });

  return async function save() {
    if (!saveTo) {
      navigation.goBack();
      return;
    }
    await saveDocuments(saveTo, () => {
      saved.current = true;
      navigation.goBack();
    });
    if (isOffline()) {
      toast.info(`${count} saved. Waiting to sync.`);
    } else {
      toast.good(`${count} saved`);
    }
  };
}
