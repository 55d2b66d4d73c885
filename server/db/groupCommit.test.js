import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from './open.js';

async function open(t) {
  const { db, transact } = await openDatabase({ inMemory: true });
  t.after(() => db.destroy());
  const add = (trx, name, value = '') => trx.insertInto('settings').values({ name, value }).execute();
  const added = async () => {
    const rows = await db.selectFrom('settings').select('name').where('name', 'like', 'new %').execute();
    return rows.map(({ name }) => name).sort();
  };
  return { db, transact, add, added };
}

test('a task that fails changes nothing, and those that share its commit are kept', async (t) => {
  const { transact, add, added } = await open(t);
  const refusal = new Error('refused');
  const outcomes = await Promise.allSettled([
    transact((trx) => add(trx, 'new a').then(() => 'a')),
    transact((trx) => add(trx, 'new b').then(() => Promise.reject(refusal))),
    transact((trx) => add(trx, 'new c').then(() => 'c')),
  ]);
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason),
    ['a', refusal, 'c'],
  );
  assert.deepEqual(await added(), ['new a', 'new c']);
});

test('when the disk fills, no task is acknowledged without being kept, and later ones work', async (t) => {
  const { db, transact, add, added } = await open(t);
  await sql`pragma max_page_count = 100`.execute(db);
  const names = ['new a', 'new b', 'new c'];
  const outcomes = await Promise.allSettled(
    names.map((name) => transact((trx) => add(trx, name, name === 'new b' ? 'x'.repeat(2_000_000) : ''))),
  );
  assert.equal(outcomes[1].reason.code, 'SQLITE_FULL');
  assert.deepEqual(
    await added(),
    names.filter((_, index) => outcomes[index].status === 'fulfilled'),
  );

  await transact((trx) => add(trx, 'new d'));
  assert.ok((await added()).includes('new d'));
});
