import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { Kysely, Migrator } from 'kysely';
import { COMMANDS } from '../commands.js';
import { up } from '../db/migrations/001-people.js';
import { lastingDatabase } from '../testing/backUp.js';
import {
  assertHas,
  assertRefused,
  bodyOf,
  make,
  NEEDS_POSTGRES,
  register,
  startTestServer,
} from '../testing/index.js';
import { takeBackup } from './backups.js';

/** A household with a photo, and more entries than are copied at once. */
async function startHousehold(t, settings) {
  const person = await (await register(await startTestServer(t, settings))).createHousehold();
  const account = await person.save('account', make.account('shared'));
  const photo = `/attachments/${(await person.save('entry', make.expense(account))).id}`;
  bodyOf(await person.request('PUT', photo, make.photo()));
  bodyOf(await person.push(Array.from({ length: 600 }, () => person.change('entry', make.expense(account)))));
  return { person, account, photo };
}

test("an earlier release's database is backed up as it is, before it is upgraded", async (t) => {
  const settings = await lastingDatabase();
  const { connect } = await (settings.databaseUrl ? import('../db/postgres.js') : import('../db/sqlite.js'));
  const db = new Kysely(connect(settings));
  await new Migrator({ db, provider: { getMigrations: () => ({ '001-people': { up } }) } }).migrateToLatest();
  await db.destroy();

  for (let start = 0; start < 2; start++) await (await startTestServer(t, settings)).close();
  const folder = join(settings.dataDir, 'backups');
  const names = await readdir(folder);
  assert.match(String(names), /^before-upgrade-[^,]+$/);
  const backup = new Database(join(folder, names[0]));
  t.after(() => backup.close());
  assert.deepEqual(backup.prepare('select name from kysely_migration').pluck().all(), ['001-people']);
});

test('migrate-to moves everything, and phones carry on', NEEDS_POSTGRES, async (t) => {
  const { databaseUrl, ...settings } = await lastingDatabase();
  const { person, account, photo } = await startHousehold(t, settings);
  const before = await person.changesSince();

  await assert.rejects(COMMANDS['migrate-to'](settings, databaseUrl), /A server is using/);
  await person.server.close();
  await COMMANDS['migrate-to'](settings, databaseUrl);
  await assert.rejects(COMMANDS['migrate-to'](settings, databaseUrl), /already has people/);

  person.server = await startTestServer(t, { databaseUrl });
  assert.deepEqual(await person.changesSince(), before);
  assert.deepEqual(bodyOf(await person.request('GET', photo)), make.photo());
  const { id } = await person.save('entry', make.expense(account));
  assert.ok((await person.changesSince(before.cursor)).changes.some((change) => change.id === id));
});

test(
  'a backup of PostgreSQL taken during writes restores whole, on either engine',
  NEEDS_POSTGRES,
  async (t) => {
    const settings = await lastingDatabase();
    const { person, account, photo } = await startHousehold(t, settings);
    let file;
    takeBackup(settings, 'manual').then((path) => (file = path));
    while (!file) await person.save('entry', make.expense(account));
    const late = await person.save('entry', make.expense(account));
    const { cursor } = await person.changesSince();

    async function assertRestored(reader) {
      const entries = await reader.pull('entry');
      assert.ok(entries.size > 600 && !entries.has(late.id));
      assertHas(await reader.view(account), { balance: `${100 - 10 * entries.size}.00` });
      assert.deepEqual(bodyOf(await reader.request('GET', photo)), make.photo());
      await reader.save('entry', make.expense(account));
    }

    await assert.rejects(COMMANDS.restore(settings, file), /A server is using/);
    await person.server.close();
    const bad = join(settings.dataDir, 'letter.txt');
    await writeFile(bad, 'a letter');
    await assert.rejects(COMMANDS.restore(settings, bad), /damaged, or is not a backup/);
    const [, replaced] = /kept as (.+)/.exec(await COMMANDS.restore(settings, file));
    person.server = await startTestServer(t, settings);
    assertRefused(await person.request('GET', `/sync?since=${cursor}`), 409, 'cursor_reset');
    await assertRestored(person);

    await person.server.close();
    await COMMANDS.restore(settings, replaced);
    person.server = await startTestServer(t, settings);
    assert.ok(await person.view(late), 'Restoring can be undone');

    for (const empty of [await lastingDatabase(), { ...settings, databaseUrl: null }]) {
      await COMMANDS.restore(empty, file);
      await assertRestored(await person.signIn(await startTestServer(t, empty)));
    }
  },
);
