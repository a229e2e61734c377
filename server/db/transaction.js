import { isPostgres } from './dialect.js';
import { isDeadlock } from './failures.js';
import { inSharedTransaction } from './group-commit.js';

const TRIES = 3;

// PostgreSQL breaks a deadlock by failing one side, which is safe to run again.
async function despiteDeadlock(db, work, triesLeft = TRIES) {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (!isDeadlock(error) || triesLeft === 1) {
      throw error;
    }
    return despiteDeadlock(db, work, triesLeft - 1);
  }
}

// Does all of `work(trx)` or none, and answers once it is on disk.
export const inTransaction = (db, work) =>
  isPostgres(db) ? despiteDeadlock(db, work) : inSharedTransaction(db, work);
