import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { precompiled } from './precompiled.js';

// Both last until the transaction ends. On SQLite a transaction is the only writer already.

const lockKey = precompiled(
  (db, slot) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${slot('key')}, 0))`,
);

// Makes writers of one key take turns, though there may be no row to lock yet.
export async function lockKeys(trx, keys) {
  for (const key of isPostgres(trx) ? [...keys].sort() : []) {
    await lockKey(trx, { key });
  }
}

export async function lockRows(trx, table, ids) {
  if (isPostgres(trx)) {
    await trx
      .selectFrom(table)
      .select('id')
      .where('id', 'in', ids)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}
