import { useCallback, useState } from 'react';
import { readDraft, writeDraft } from './drafts';

/** State that this user finds again next time. A full phone just forgets it. */
export function useRemembered(name, initial) {
  const [value, setValue] = useState(() => readDraft(name) ?? initial);
  const remember = useCallback(
    chosen => {
      setValue(chosen);
      writeDraft(name, chosen).catch(() => {});
    },
    [name],
  );
  return [value, remember];
}
