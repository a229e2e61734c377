const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Doubles with each failure, with jitter so that phones do not retry in step. */
export const retryDelayMs = failures =>
  Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) *
  (0.75 + Math.random() / 2);
