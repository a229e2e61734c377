import { idTaken } from '../http/refusals/general.js';
import { newId } from '../ids.js';

const FIRST_NUMBER = 1001;

// Answers the new row. `values.id` is the phone's id, if it made one.
export async function insertRecord(trx, table, values) {
  const row = await trx
    .insertInto(table)
    .values({ ...values, id: values.id ?? newId() })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) {
    throw idTaken();
  }
  return row;
}

// WR1001, WR1002, … for the prefix WR. A refused write gives its number back.
export async function nextNumber(trx, prefix) {
  const { value } = await trx
    .insertInto('counters')
    .values({ name: prefix, value: FIRST_NUMBER })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet(eb => ({ value: eb('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return `${prefix}${value}`;
}

// There are no gaps, so this is also how many records bear the prefix.
export async function numbersGiven(db, prefix) {
  const last = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', prefix)
    .executeTakeFirst();
  return last ? last.value - FIRST_NUMBER + 1 : 0;
}
