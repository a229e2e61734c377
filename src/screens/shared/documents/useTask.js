import { useRef, useState } from 'react';
import { toast } from '../../../components';

/** Runs one task at a time, however fast the taps, and shows why one failed. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  async function run(task) {
    if (underWay.current) {
      return;
    }
    underWay.current = true;
    setBusy(true);
    try {
      await task();
    } catch (failure) {
      toast.bad(failure.message);
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
