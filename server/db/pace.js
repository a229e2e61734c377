import { setImmediate as letOthersRun } from 'node:timers/promises';

// SQLite answers without ever leaving the event loop, so a run of queries holds
// it until the run ends.
export const TURN_MS = 4;
// Reading this many records, or answering with them, takes a turn by itself.
const MANY = 100;

// For `for await`: the items, with a pause for other requests now and then.
export async function* paced(items) {
  const areMany = items.length >= MANY;
  let turnEnds = areMany ? 0 : performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await letOthersRun();
      turnEnds = performance.now() + TURN_MS;
    }
    yield item;
  }
  if (areMany) {
    await letOthersRun();
  }
}
