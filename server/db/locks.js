import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

// Both last until the transaction ends. On SQLite a transaction is the only writer already.

// Makes writers of one key take turns, though there may be no row to lock yet.
export async function lockKeys(trx, keys) {
  for (const key of isPostgres(trx) ? [...keys].sort() : []) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
      trx,
    );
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
