import { useEffect, useRef } from 'react';
import { boxesInFrame } from '../../../../../rules/serials/frame';
import { isSure } from '../frameWatcher';
import { useLatest } from '../../../../utils/useLatest';

/** Some scanners press Enter in the middle of a barcode, where it has a separator. */
const SECOND_PART_MS = 200;

const readsSurely = value => boxesInFrame([{ value }]).some(isSure);

/**
 * Props for an uncontrolled TextInput that gives `onLine` what comes before
 * each Enter. Only Enter ends a scan, however the keys are spaced in time.
 */
export function useScannerLines(onLine) {
  const ref = useRef(null);
  // The phone ignores clear() when more keys have come since, so what was
  // already taken may still be in the field.
  const taken = useRef('');
  const firstPart = useRef(null);
  const timer = useRef(null);
  const give = useLatest(onLine);
  useEffect(() => () => clearTimeout(timer.current), []);

  function giveFirstPart() {
    const part = firstPart.current;
    firstPart.current = null;
    if (part) {
      give(part);
    }
  }

  function waitForMore() {
    clearTimeout(timer.current);
    timer.current = setTimeout(giveFirstPart, SECOND_PART_MS);
  }

  function onChangeText(text) {
    if (
      text.length <= taken.current.length ||
      !text.startsWith(taken.current)
    ) {
      taken.current = '';
    }
    if (firstPart.current) {
      waitForMore();
    }
  }

  function submit(text) {
    const line = text.startsWith(taken.current)
      ? text.slice(taken.current.length)
      : text;
    taken.current = text;
    ref.current.clear();
    if (!line.trim()) {
      return;
    }
    const joined = (firstPart.current ?? '') + line;
    if (readsSurely(joined)) {
      firstPart.current = null;
      give(joined);
      return;
    }
    giveFirstPart();
    if (readsSurely(line)) {
      give(line);
    } else {
      firstPart.current = line;
      waitForMore();
    }
  }

  return {
    submit,
    inputProps: {
      ref,
      onChangeText,
      onSubmitEditing: event => submit(event.nativeEvent.text),
      submitBehavior: 'submit',
      blurOnSubmit: false,
      autoCorrect: false,
      autoComplete: 'off',
      spellCheck: false,
    },
  };
}
