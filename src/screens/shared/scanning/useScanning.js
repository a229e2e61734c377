import { useEffect, useMemo, useState } from 'react';
import { boxesInFrame } from '../../../../rules/serials/frame';
import { barcodesInPicture } from '../../../api/lookup';
import { choosePhoto } from '../../../device/camera';
import { vibrate } from '../../../device/vibration';
import { isOffline } from '../../../store/connection';
import { watchFrames } from './frameWatcher';
import { faultIn, readTyped } from './readTyped';
import { useLatest } from '../../../utils/useLatest';

const READING = { tone: 'brand', message: 'Reading the picture…' };
const NO_BARCODE =
  'No barcode was found in that picture. Try a closer one, or type the number.';
const NEEDS_SERVER =
  'A picture can only be read online. Scan the label, or type the number.';

/**
 * Brings the camera, the keyboard and a picture to one `onScan`. Besides their
 * handlers it gives the `choices` to ask about, and a `notice` of its own.
 */
export function useScanning({ prefer, onScan, onMoreNumbers }) {
  const [choices, setChoices] = useState([]);
  const [notice, setNotice] = useState(null);

  function refuse(message) {
    vibrate('bad');
    setNotice({ tone: 'bad', message });
  }

  function take(box, others = []) {
    const fault = faultIn(box.value);
    if (fault) {
      refuse(fault);
      return;
    }
    setNotice(null);
    setChoices(shown => (shown.length || others.length ? others : shown));
    onScan(box);
  }

  const onBoxes = useLatest(boxes => {
    if (boxes.length === 1) {
      take(boxes[0]);
    } else {
      vibrate('warn');
      setNotice(null);
      setChoices(boxes);
    }
  });
  const onGrown = useLatest(onMoreNumbers);
  const watcher = useMemo(
    () => watchFrames({ prefer, onBoxes, onMoreNumbers: onGrown }),
    [prefer, onBoxes, onGrown],
  );
  useEffect(() => watcher.stop, [watcher]);

  async function readPicture() {
    try {
      if (isOffline()) {
        throw new Error(NEEDS_SERVER);
      }
      const photo = await choosePhoto();
      if (photo) {
        setNotice(READING);
        const found = await barcodesInPicture(photo.uri);
        if (!found.length) {
          throw new Error(NO_BARCODE);
        }
        onBoxes(
          found.map(code => ({
            ...boxesInFrame([code])[0],
            alsoSerials: code.alsoSerials,
          })),
        );
      }
    } catch (error) {
      refuse(error.unreachable ? NEEDS_SERVER : error.message);
    }
  }

  return {
    notice,
    choices,
    readPicture,
    seeFrame: watcher.see,
    readText: value => take(readTyped(value)),
    pick: box =>
      take(
        box,
        choices.filter(other => other !== box),
      ),
    dismissChoices: () => setChoices([]),
  };
}
