import { useState } from 'react';
import { oneAtATime } from '../../../utils/oneAtATime';
import { useLatest } from '../../../utils/useLatest';
import { buzzFor } from './verdicts';

/**
 * Runs `onScan` for one scan at a time, so that each sees what the one before
 * did, and hands what it gives or throws to `onVerdict`.
 */
export function useVerdicts(onScan, onVerdict) {
  const [inTurn] = useState(oneAtATime);
  const judge = useLatest(onScan);
  const tell = useLatest(onVerdict);

  const settle = work =>
    inTurn(async () => {
      const verdict = await Promise.resolve()
        .then(work)
        .catch(({ message }) => ({ tone: 'bad', message }));
      const action = verdict?.action && {
        ...verdict.action,
        onPress: () => settle(verdict.action.onPress),
      };
      buzzFor(verdict ?? {});
      tell(verdict && { ...verdict, action });
    });

  return scan => settle(() => judge(scan));
}
