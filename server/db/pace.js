import { setImmediate as letOthersRun } from 'node:timers/promises';

// SQLite answers without ever leaving the event loop, so a run of queries would
// hold it until the run ends.
export const TURN_MS = 4;

let turnEnds = null;

// Answers a query's `result`, after a pause for other requests if the turn is over.
export function paced(result) {
  if (turnEnds === null) {
    turnEnds = performance.now() + TURN_MS;
    setImmediate(() => (turnEnds = null));
  }
  return performance.now() > turnEnds ? letOthersRun(result) : result;
}

export const pacingPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => paced(result),
};
