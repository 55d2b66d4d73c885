import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  assertHas,
  assertRefused,
  bodyOf,
  createFamily,
  make,
  NEEDS_POSTGRES,
  send,
  startTestServer,
} from '../testing/index.js';

test('servers that share a PostgreSQL database act as one', NEEDS_POSTGRES, async (t) => {
  const first = await startTestServer();
  const second = await startTestServer(t, { databaseUrl: first.databaseUrl });
  t.after(first.close);
  const { owner, admin, member, viewer } = await createFamily(first);
  for (const person of [member, viewer]) person.server = second;
  const account = await owner.save('account', make.account('shared'));

  await t.test('events cross over, however long', async () => {
    const heard = once(await member.listen(), 'household:changed');
    bodyOf(await owner.push(Array.from({ length: 400 }, () => owner.change('category', { name: 'Many' }))));
    assert.equal((await heard)[0].ids.length, 400);
  });

  await t.test('a reader misses nothing of writers on both', async () => {
    let { cursor } = await viewer.changesSince();
    const got = new Set();
    async function catchUp() {
      const pulled = await viewer.changesSince(cursor, 5);
      for (const { type, id } of pulled.changes) if (type === 'entry') got.add(id);
      cursor = pulled.cursor;
    }
    async function write(person) {
      for (let count = 0; count < 15; count++) await person.save('entry', make.expense(account));
    }
    let isWriting = true;
    const writing = Promise.all([owner, admin, member, member].map(write)).finally(() => (isWriting = false));
    while (isWriting) await catchUp();
    await writing;
    await catchUp();
    assert.equal(got.size, 60);
    assertHas(await viewer.view(account), { balance: '-500.00' });
  });

  await t.test('photos and wrong guesses are shared', async () => {
    const path = `/attachments/${(await owner.save('entry', make.expense(account))).id}`;
    bodyOf(await owner.request('PUT', path, make.photo()));
    assert.deepEqual(bodyOf(await member.request('GET', path)), make.photo());

    const guess = { email: owner.email, recoveryCode: 'AAAA', password: 'a better one' };
    for (let count = 0; count < 10; count++) await send(first, 'POST', '/auth/recover', guess);
    assertRefused(await send(second, 'POST', '/auth/recover', guess), 429);
  });

  await t.test("a removed member's socket on the other server is dropped", async () => {
    const dropped = once(await member.listen(), 'disconnect');
    bodyOf(await owner.request('DELETE', `/household/members/${member.member.id}`));
    assert.equal((await dropped)[0], 'io server disconnect');
  });

  await t.test('both carry on, and can still stop, after losing their connections', async () => {
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(first.db);
    for (const person of [owner, viewer]) {
      let status;
      do ({ status } = await person.request('GET', '/sync'));
      while (status === 503);
      assert.equal(status, 200);
    }
  });
});
