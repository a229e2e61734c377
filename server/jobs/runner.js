import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromNow, now } from '../clock.js';
import { precompiled } from '../db/precompiled.js';
import { inTransaction } from '../db/transaction.js';

const POLL_MS = 250;
const PAUSE_AFTER_FAULT_MS = 5000;
// A running job keeps pushing its due time this far ahead. If its process
// dies, the job comes due again by itself.
const LEASE_MS = 30_000;

// Thrown by a worker when another try cannot help.
export class FinalFailure extends Error {}

// Call it in the transaction that makes the work necessary.
export function enqueueJob(trx, kind, subjectId) {
  return trx
    .insertInto('jobs')
    .values({ id: randomUUID(), kind, subjectId, dueAt: now() })
    .execute();
}

const selectDue = precompiled((db, slot) =>
  db
    .selectFrom('jobs')
    .select(['id', 'attempts'])
    .where('kind', '=', slot('kind'))
    .where('dueAt', '<=', slot('now'))
    .orderBy('dueAt')
    .limit(1),
);

// Every claim raises `attempts`, so this matches only while no one else has
// taken the job since.
const asSeen =
  ({ id, attempts }) =>
  eb =>
    eb.and({ id, attempts });

const postpone = (db, job, ms) =>
  db
    .updateTable('jobs')
    .set({ dueAt: fromNow(ms) })
    .where(asSeen(job));

// Runs the jobs table. Each kind has a worker, and goes at its own pace:
//
//   retryDelaysMs  the wait before each retry; its length caps them
//   perform        (subjectId) => result, outside any transaction
//   succeeded      (trx, { subjectId, attempts, result })
//   failed         (trx, { subjectId, attempts, error, final })
export function createJobRunner(db, log) {
  const workers = new Map();
  const stopping = new AbortController();
  let loops = [];

  async function perform(worker, job) {
    if (job.attempts > worker.retryDelaysMs.length + 1) {
      return {
        error: new FinalFailure('The server stopped during the last try.'),
      };
    }
    const renewal = setInterval(
      () => postpone(db, job, LEASE_MS).execute().catch(report),
      LEASE_MS / 3,
    );
    try {
      return { result: await worker.perform(job.subjectId) };
    } catch (error) {
      return { error };
    } finally {
      clearInterval(renewal);
    }
  }

  async function settle(trx, worker, job, { result, error }) {
    const delay = worker.retryDelaysMs[job.attempts - 1];
    const final =
      !error || error instanceof FinalFailure || delay === undefined;
    const change = final
      ? trx.deleteFrom('jobs').where(asSeen(job))
      : postpone(trx, job, delay);
    if (!(await change.returning('id').executeTakeFirst())) {
      return;
    }
    if (error) {
      await worker.failed?.(trx, { ...job, error, final });
    } else {
      await worker.succeeded?.(trx, { ...job, result });
    }
  }

  async function runNext(kind) {
    const [due] = await selectDue(db, { kind, now: now() });
    if (!due) {
      return false;
    }
    const job = await postpone(db, due, LEASE_MS)
      .set({ attempts: due.attempts + 1 })
      .returning(['id', 'subjectId', 'attempts'])
      .executeTakeFirst();
    if (job) {
      const worker = workers.get(kind);
      const outcome = await perform(worker, job);
      await inTransaction(db, trx => settle(trx, worker, job, outcome));
    }
    return true;
  }

  async function keepRunning(kind) {
    const { signal } = stopping;
    while (!signal.aborted) {
      const pause = await runNext(kind).then(
        found => (found ? 0 : POLL_MS),
        error => {
          report(error);
          return PAUSE_AFTER_FAULT_MS;
        },
      );
      await sleep(pause, null, { signal }).catch(() => {});
    }
  }

  function report(error) {
    log.error(`Background work is held up: ${error.message || error.code}`);
  }

  return {
    add: (kind, worker) => void workers.set(kind, worker),

    start() {
      if (loops.length === 0) {
        loops = [...workers.keys()].map(keepRunning);
      }
    },

    // Runs what is due now, and no more.
    async runDue() {
      for (const kind of workers.keys()) {
        let found = true;
        while (found) {
          found = await runNext(kind);
        }
      }
    },

    // Waits for the jobs in hand.
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
