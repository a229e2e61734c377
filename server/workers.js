import { Piscina } from 'piscina';

const TASK_TIMEOUT_MS = 60_000;

// Threads start on demand and end when idle, which gives their memory back.
// They yield the processor to the thread that answers requests.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  niceIncrement: 10,
  resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
});

/** Calls the function that a module exports as `name`, off the main thread. */
export const inWorker = (moduleUrl, name, input) =>
  pool.run(input, {
    filename: moduleUrl.href,
    name,
    signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
  });
