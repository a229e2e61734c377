import { setImmediate as letOthersArrive } from 'node:timers/promises';
import { sql } from 'kysely';
import { TURN_MS } from './pace.js';
import { precompiled } from './precompiled.js';

/*
 * SQLite has one writer, and most of a small write's time is the wait for the
 * disk. So writes that arrive together share one transaction and one wait. None
 * is answered before the commit, and one that fails is rolled back alone.
 */

const savepoint = precompiled(() => sql`savepoint write`);
const release = precompiled(() => sql`release write`);
const rollBack = precompiled(() => sql`rollback to write`);

// Answers the function that tells the write how it went.
async function attempt(trx, { work, resolve, reject }) {
  await savepoint(trx);
  try {
    const result = await work(trx);
    await release(trx);
    return () => resolve(result);
  } catch (error) {
    // Some failures, such as a full disk, have ended the whole transaction.
    await rollBack(trx).catch(() => Promise.reject(error));
    await release(trx);
    return () => reject(error);
  }
}

async function commitSome(db, waiting) {
  const first = waiting.shift();
  const group = [first];
  const turnEnds = performance.now() + TURN_MS;
  try {
    const answers = await db.transaction().execute(async trx => {
      // With nothing before it to keep, the first is spared a savepoint's cost.
      const result = await first.work(trx);
      const outcomes = [() => first.resolve(result)];
      while (waiting.length > 0 && performance.now() < turnEnds) {
        group.push(waiting.shift());
        outcomes.push(await attempt(trx, group.at(-1)));
      }
      return outcomes;
    });
    answers.forEach(answer => answer());
  } catch (error) {
    group.forEach(write => write.reject(error));
  }
}

const queues = new WeakMap();

async function drain(db, waiting) {
  queues.set(db, waiting);
  while (waiting.length > 0) {
    await letOthersArrive();
    await commitSome(db, waiting);
  }
  queues.delete(db);
}

export const inSharedTransaction = (db, work) =>
  new Promise((resolve, reject) => {
    const write = { work, resolve, reject };
    if (queues.has(db)) {
      queues.get(db).push(write);
    } else {
      drain(db, [write]);
    }
  });
