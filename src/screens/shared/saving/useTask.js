import { useRef, useState } from 'react';
import { reasonFor } from '../../../api/http/errors';
import { toast } from '../../../components';

/**
 * Runs one task at a time, however fast the taps. `run(task)` gives the task's
 * result, or shows why it failed and gives null.
 */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  async function run(task) {
    if (underWay.current) {
      return null;
    }
    underWay.current = true;
    setBusy(true);
    try {
      return await task();
    } catch (failure) {
      toast.bad(reasonFor(failure));
      return null;
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
