import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { COMMANDS } from '../commands.js';
import { databaseFileIn } from '../db/sqlite.js';
import { runCommand, temporaryFolder } from '../testing/command.js';
import { limitFiles, NEEDS_FILE_LIMITS } from '../testing/disk.js';
import { assertHas, assertRefused, bodyOf, make, register, send, startTestServer } from '../testing/index.js';
import { takeBackup } from './backups.js';
import { backUpIfDue } from './daily.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const newSettings = () => ({ dataDir: temporaryFolder(), clock: Date.now });
const backupsIn = (dataDir) => readdir(join(dataDir, 'backups'));

async function startHousehold(t) {
  const settings = newSettings();
  const server = await startTestServer(t, settings);
  const person = await (await register(server)).createHousehold();
  const account = await person.save('account', make.account('shared'));
  return { settings, dataDir: settings.dataDir, server, person, account };
}

test('a backup taken during writes restores whole, and phones pull again', async (t) => {
  const { settings, dataDir, server, person, account } = await startHousehold(t);
  const file = join(temporaryFolder(), 'copy.sqlite');
  await person.save('entry', make.expense(account));
  let result;
  runCommand(['backup', file], { DATA_DIR: dataDir }).then((ended) => (result = ended));
  while (!result) await person.save('entry', make.expense(account));
  assert.equal(result.code, 0, result.errors);
  assert.equal((await stat(file)).mode & 0o077, 0);
  await assert.rejects(COMMANDS.backup(settings, file), /already exists/);
  const late = await person.save('entry', make.expense(account));
  const { cursor } = await person.changesSince();

  const refused = await runCommand(['restore', file], { DATA_DIR: dataDir });
  assert.match(refused.errors, /A server is using/);
  await server.close();
  const [, replaced] = /kept as (.+)/.exec(await COMMANDS.restore(settings, file));

  person.server = await startTestServer(t, settings);
  assertRefused(await person.request('GET', `/sync?since=${cursor}`), 409, 'cursor_reset');
  const entries = await person.pull('entry');
  assert.ok(entries.size > 0 && !entries.has(late.id));
  assertHas(await person.view(account), { balance: `${100 - 10 * entries.size}.00` });

  await person.server.close();
  await COMMANDS.restore(settings, replaced);
  person.server = await startTestServer(t, settings);
  assert.ok(await person.view(late), 'Restoring can be undone');
});

test('restoring revives no old password, signed-out phone or invite', async (t) => {
  const { settings, server, person } = await startHousehold(t);
  const stolen = await person.signIn();
  const code = await person.invite('admin');
  const guest = await register(server);
  const file = await takeBackup(settings, 'manual');
  const { email, password } = person;
  bodyOf(await person.request('POST', '/me/password', { password, newPassword: 'a better one' }));
  await server.close();

  await COMMANDS.restore(settings, file);
  const restored = await startTestServer(t, settings);
  for (const each of [person, stolen, guest]) each.server = restored;
  bodyOf(await person.request('GET', '/me'));
  assertRefused(await stolen.request('GET', '/me'), 401);
  assertRefused(await send(restored, 'POST', '/auth/login', { email, password }), 401);
  assertRefused(await guest.request('POST', '/invites/redeem', { code }), 404);
});

test('a bad backup changes nothing, and a good one replaces a ruined database', async (t) => {
  const { settings, dataDir, server, person, account } = await startHousehold(t);
  const file = await takeBackup(settings, 'manual');
  await server.close();
  const [good, before] = [await readFile(file), await readFile(databaseFileIn(dataDir))];
  const bad = join(temporaryFolder(), 'bad.sqlite');
  for (const bytes of [
    '',
    'a letter',
    good.subarray(0, good.length / 2),
    Buffer.from(good).fill(7, 50_000),
  ]) {
    await writeFile(bad, bytes);
    await assert.rejects(COMMANDS.restore(settings, bad), /damaged, or is not a backup/);
  }
  await writeFile(bad, good);
  new Database(bad).exec("insert into kysely_migration values ('999-future', '2200')").close();
  await assert.rejects(COMMANDS.restore(settings, bad), /later release/);
  assert.ok(before.equals(await readFile(databaseFileIn(dataDir))));

  await writeFile(databaseFileIn(dataDir), 'ruined '.repeat(1000));
  await COMMANDS.restore(settings, file);
  const again = await person.signIn(await startTestServer(t, settings));
  assert.ok(await again.view(account));
});

test('one backup is kept a day, for two weeks', async (t) => {
  const { settings, dataDir } = await startHousehold(t);
  await takeBackup(settings, 'manual');
  const onDay = (days) => ({ dataDir, clock: () => Date.UTC(2027, 0, 1) + days * DAY_MS });
  for (let days = 0; days < 14; days++) await takeBackup(onDay(days), 'daily');
  for (const days of [13.5, 14, 14.5, 15, 15.5]) await backUpIfDue(onDay(days));
  const names = await backupsIn(dataDir);
  assert.equal(names.length, 15);
  assert.match(names[0], /^daily-2027-01-03T00/);
  assert.match(names.at(-1), /^manual-/);
});

/** A server on the first hour of 2027 whose clock and timers move only by `pass(ms)`. `log` holds its lines. */
async function startOnStoppedClock(t, dataDir) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const log = [];
  const logStream = { write: (line) => log.push(JSON.parse(line)) };
  const server = await startTestServer(t, { dataDir, logStream, clock: () => Date.UTC(2027, 0, 1) });
  function pass(ms) {
    server.advanceClock(ms);
    t.mock.timers.tick(ms);
  }
  return { server, log, pass };
}

async function untilBackedUp(dataDir, day) {
  const isDone = (name) => name.startsWith(`daily-${day}`) && name.endsWith('.sqlite');
  while (!(await backupsIn(dataDir).catch(() => [])).some(isDone)) await setImmediate();
}

test(
  'a running server backs itself up each day, and clears away a copy that was cut short',
  { timeout: 30_000 },
  async (t) => {
    const { dataDir } = newSettings();
    const { server, pass } = await startOnStoppedClock(t, dataDir);
    pass(60_000);
    await untilBackedUp(dataDir, '2027-01-01');
    await writeFile(join(dataDir, 'backups', 'daily-2027-01-01T000200.000Z.sqlite.partial'), 'half');
    pass(DAY_MS);
    await server.close();
    assert.deepEqual(await backupsIn(dataDir), [
      'daily-2027-01-01T000100.000Z.sqlite',
      'daily-2027-01-02T000100.000Z.sqlite',
    ]);
  },
);

test(
  'a backup with no room says so, harms nothing, and is made within an hour of there being room',
  { ...NEEDS_FILE_LIMITS, timeout: 30_000 },
  async (t) => {
    const settings = newSettings();
    const { dataDir } = settings;
    const { server, log, pass } = await startOnStoppedClock(t, dataDir);
    const earlier = await takeBackup(settings, 'manual');
    const makeRoom = limitFiles(process.pid, 50_000);
    t.after(makeRoom);
    await assert.rejects(COMMANDS.backup(settings), /disk has room/);
    pass(60_000);
    while (log.length === 0) await setImmediate();
    assert.match(log[0].reason, /disk has room/);
    assert.deepEqual(await backupsIn(dataDir), [basename(earlier)]);

    makeRoom();
    pass(HOUR_MS);
    await server.close();
    const [daily] = await backupsIn(dataDir);
    assert.match(daily, /^daily-2027-01-01T01/);

    limitFiles(process.pid, 50_000);
    const before = await readFile(databaseFileIn(dataDir));
    await assert.rejects(COMMANDS.restore(settings, join(dataDir, 'backups', daily)), /disk has room/);
    assert.ok(before.equals(await readFile(databaseFileIn(dataDir))));
    makeRoom();
    await COMMANDS.restore(settings, join(dataDir, 'backups', daily));
  },
);
