import { use } from 'react';
import { refetchShown } from '../../../api/cache/freshness';
import { toast } from '../../../components';
import { enqueue, verdictOn } from '../../../store/queue/enqueue';
import { ScreenClosing } from './closing';
import { useTask } from './useTask';

/**
 * Waits for a batch as `verdictOn` does, and tells the user that it is `done`:
 * a sentence, or a function that makes one from the verdict.
 */
export async function awaitBatch(batch, done, signal) {
  try {
    const verdict = await verdictOn(batch, signal);
    const words = typeof done === 'function' ? done(verdict) : done;
    if (words && verdict.queued) {
      toast.info(`${words}. Waiting to sync.`);
    } else if (words) {
      toast.good(words);
    }
    return verdict;
  } catch (refusal) {
    // A refusal often means that the screen is out of date.
    refetchShown();
    throw refusal;
  }
}

/**
 * For a button that changes something with no form. `write(writes, done)`
 * gives the verdict, or shows the refusal and gives null.
 */
export function useWrite() {
  const signal = use(ScreenClosing);
  const { run, busy } = useTask();

  const write = (writes, done) =>
    run(async () => {
      const verdict = await awaitBatch(await enqueue(writes), done, signal);
      return signal.aborted ? null : verdict;
    });

  return { write, busy };
}
