import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused, bodyOf, make, register, startTestServer } from '../testing/index.js';

test('a full SQLite database says so, stores nothing, and carries on once there is room', async (t) => {
  const server = await startTestServer(t, { databaseUrl: null, logStream: { write() {} } });
  const person = await (await register(server)).createHousehold();
  const account = await person.save('account', make.account('shared'));
  const entry = await person.save('entry', make.expense(account));
  const before = await person.pull();
  const changes = Array.from({ length: 200 }, () => person.change('entry', make.expense(account)));
  const upload = () => person.request('PUT', `/attachments/${entry.id}`, make.photo('x'.repeat(100_000)));

  // SQLite raises this to the pages already in use.
  await sql`pragma max_page_count = 1`.execute(server.db);
  assertRefused(await person.push(changes), 503, 'storage_full');
  assertRefused(await upload(), 503, 'storage_full');
  assert.deepEqual(await person.pull(), before);

  await sql`pragma max_page_count = 100000`.execute(server.db);
  bodyOf(await person.push(changes));
  bodyOf(await upload());
});
