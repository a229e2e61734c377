import { setImmediate as letOthersArrive } from 'node:timers/promises';
import { listed } from './lists.js';
import { precompiled } from './precompiled.js';

/*
 * For a read that nearly every request makes: `(db, key) => rows`. Requests that
 * arrive together share one query, which starts only after they have all arrived,
 * so that none is answered from an older state. `build(db, keys)` selects the
 * rows of many keys, and `field` is where a row has its own.
 */
export function batched(field, build) {
  const select = precompiled((db, slot) => build(db, listed(db, slot('keys'))));
  const gathering = new WeakMap();

  function gather(db) {
    const rowsByKey = new Map();
    const filled = letOthersArrive().then(async () => {
      gathering.delete(db);
      const keys = JSON.stringify([...rowsByKey.keys()]);
      for (const row of await select(db, { keys })) {
        rowsByKey.get(row[field]).push(row);
      }
    });
    gathering.set(db, { rowsByKey, filled });
    return gathering.get(db);
  }

  return async (db, key) => {
    // A transaction has nobody to share with, and must not wait.
    if (db.isTransaction) {
      return select(db, { keys: JSON.stringify([key]) });
    }
    const { rowsByKey, filled } = gathering.get(db) ?? gather(db);
    rowsByKey.set(key, []);
    await filled;
    return rowsByKey.get(key);
  };
}
