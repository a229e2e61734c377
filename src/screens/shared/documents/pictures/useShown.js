import { useState } from 'react';

/** Which of `count` pages is on show. It stays within them as they come and go. */
export function useShown(count, first) {
  const [wanted, show] = useState(first);
  const within = index => Math.max(0, Math.min(index, count - 1));
  const shown = within(wanted);
  return { shown, show, step: by => show(within(shown + by)) };
}
