import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import {
  closeTray,
  readTray,
  useTray,
  withoutOriginals,
} from '../../../../store/trays';

/**
 * Names a form field's tray. The field's value follows the tray during a
 * review, and the tray closes when the form is in front again.
 */
export function useFieldTray(label, onChange) {
  // A route keeps its key when the app restores it after a kill.
  const tray = `${useRoute().key}/${label}`;
  const pages = useTray(tray);
  const follow = useEffectEvent(onChange);

  useEffect(() => {
    if (pages) {
      follow(withoutOriginals(pages));
    }
  }, [pages]);

  useFocusEffect(
    useCallback(() => {
      closeTray(tray, readTray(tray));
    }, [tray]),
  );
  return tray;
}
