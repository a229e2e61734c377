import { Piscina } from 'piscina';
import { MAX_WAITING_TASKS } from './http/limits.js';
import { tooOften } from './http/refusals/general.js';

const TASK_TIMEOUT_MS = 60_000;

// One thread, since each costs about 70 MB. It starts on demand, ends when
// idle, and yields the processor to the thread that answers requests.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  niceIncrement: 10,
  resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
});

/** Calls the function that a module exports as `name`, off the main thread. */
export async function inWorker(moduleUrl, name, input) {
  if (pool.queueSize >= MAX_WAITING_TASKS) {
    throw tooOften('documents and pictures at once', 5);
  }
  return pool.run(input, {
    filename: moduleUrl.href,
    name,
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
  });
}
