import { isDeadlock } from './failures.js';

const TRIES = 3;

// PostgreSQL breaks a deadlock by failing one side, which is safe to run again.
export async function inTransaction(db, work, triesLeft = TRIES) {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (!isDeadlock(error) || triesLeft === 1) {
      throw error;
    }
    return inTransaction(db, work, triesLeft - 1);
  }
}
