import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { sqliteFileIn } from '../db/open.js';
import { precompiled } from '../db/precompiled.js';
import { inTransaction } from '../db/transaction.js';
import { until } from './support/command.js';
import { warehouseFor } from './support/warehouse.js';

const ON_DISK = { postgres: false, inMemory: false };

const store = (trx, name) =>
  trx.insertInto('counters').values({ name, value: 1 }).execute();

const selectNames = precompiled(db =>
  db.selectFrom('counters').select('name').orderBy('name'),
);

const stored = async db => (await selectNames(db)).map(row => row.name);

// Each write stores its name, and then does `more`. Answers the names of those told of success.
async function together(db, writes) {
  const outcomes = await Promise.allSettled(
    Object.entries(writes).map(([name, more]) =>
      inTransaction(db, async trx => {
        await store(trx, name);
        await more?.(trx);
        return name;
      }),
    ),
  );
  return outcomes.flatMap(({ value }) => value ?? []);
}

test('of writes that arrive together, one that fails is undone alone', async t => {
  const { db } = await warehouseFor(t, ON_DISK);
  const told = await together(db, {
    a: null,
    b: trx => store(trx, 'a'),
    c: null,
  });
  assert.deepEqual(told, ['a', 'c']);
  assert.deepEqual(await stored(db), told);
});

const FATAL = {
  async 'the commit fails'(trx) {
    await sql`pragma defer_foreign_keys = on`.execute(trx);
    await trx.updateTable('users').set({ agentId: 'nobody' }).execute();
  },
  // As a full disk does.
  'SQLite ends the transaction': trx =>
    sql`insert or rollback into counters values ('b', 1)`.execute(trx),
};

for (const [failure, cause] of Object.entries(FATAL)) {
  test(`when ${failure}, exactly what is stored is told of success`, async t => {
    const { db } = await warehouseFor(t, ON_DISK);
    const told = await together(db, { a: null, b: cause, c: null });
    assert.ok(!told.includes('b'));
    assert.deepEqual(await stored(db), told);
    assert.deepEqual(await together(db, { d: null }), ['d']);
  });
}

test('a read goes on beside an open write, and does not see it', async t => {
  const { db } = await warehouseFor(t, ON_DISK);
  await inTransaction(db, async trx => {
    await store(trx, 'a');
    assert.deepEqual(await stored(trx), ['a']);
    assert.deepEqual(await stored(db), []);
  });
  assert.deepEqual(await stored(db), ['a']);
});

test('a long write lets other work run before it ends', async t => {
  const { db } = await warehouseFor(t, ON_DISK);
  await inTransaction(db, async trx => {
    let othersRan = false;
    setImmediate(() => (othersRan = true));
    for (let count = 0; count < 100_000 && !othersRan; count++) {
      await store(trx, `name ${count}`);
    }
    assert.ok(othersRan);
  });
});

test('a large write reaches the file itself with no further write', async t => {
  const { db, settings } = await warehouseFor(t, ON_DISK);
  const name = 'x'.repeat(3_000_000);
  await inTransaction(db, trx => store(trx, name));
  await until(
    () => statSync(sqliteFileIn(settings.dataDir)).size > name.length,
  );
  assert.deepEqual(await stored(db), [name]);
});
