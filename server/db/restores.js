// docs/backup.md has the same statement for PostgreSQL.
const name = 'restoredAt';

export function noteRestore(db) {
  const value = Date.now();
  return db
    .insertInto('counters')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

// Differs after every restore, and is undefined before the first.
export async function lastRestore(db) {
  const row = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}
