import { sql } from 'kysely';
import { isPostgres } from '../../db/dialect.js';

// Both last until the transaction ends. On SQLite a transaction is the only writer already.

// Makes racing scans of one box take turns, though there is no row to lock yet.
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
