import { setImmediate as letOthersRun } from 'node:timers/promises';

// SQLite answers without ever leaving the event loop, so a run of queries holds
// it until the run ends.
export const TURN_MS = 4;

// For `for await`: the items, with a pause for other requests now and then.
export async function* paced(items) {
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await letOthersRun();
      turnEnds = performance.now() + TURN_MS;
    }
    yield item;
  }
}
