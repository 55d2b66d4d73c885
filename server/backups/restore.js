import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { migrationNames } from '../db/migrate.js';
import { databaseFileIn } from '../db/sqlite.js';
import { backUpTo, copySqlite, newBackupPath, prune } from './backups.js';
import { openAlone } from './idle.js';
import { copyIntoPostgres, withIdlePostgres } from './intoPostgres.js';
import { bringMembersUpToDate } from './membersOfToday.js';

const MEMBERS = `select data ->> 'record' from memberships
  join records on records.householdId = memberships.householdId and records.id = memberId`;

const isDamage = (error) => /^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code);
const unusable = (file) => new Error(`${file} is damaged, or is not a backup. Nothing was changed.`);

/** Who can sign in today, or nobody if the database in use is missing or too damaged to say. */
function readSignIns(dataDir) {
  const none = { users: [], sessions: [], members: [] };
  if (!existsSync(databaseFileIn(dataDir))) return none;
  let database;
  try {
    database = openAlone(dataDir);
    const all = (table) => database.prepare(`select * from ${table}`).all();
    const members = database
      .prepare(MEMBERS)
      .pluck()
      .all()
      .map((text) => JSON.parse(text));
    return { users: all('users'), sessions: all('sessions'), members };
  } catch (error) {
    if (isDamage(error)) return none;
    throw error;
  } finally {
    database?.close();
  }
}

/** Money goes back in time, but a changed password, a signed-out phone and a spent invite must not. */
function bringSignInsUpToDate(database, { users, sessions }) {
  database.exec('delete from sessions; delete from invites where usedAt is null');
  const setSecrets = database.prepare(
    'update users set passwordHash = @passwordHash, recoveryHash = @recoveryHash where id = @id',
  );
  const addSession = database.prepare(`insert into sessions (id, userId, generation, expiresAt)
    select @id, id, @generation, @expiresAt from users where id = @userId`);
  for (const user of users) setSecrets.run(user);
  for (const session of sessions) addSession.run(session);
}

async function prepareCopy(file, copy, signIns) {
  const known = await migrationNames();
  await copySqlite(file, copy);
  const database = new Database(copy);
  try {
    if (database.pragma('integrity_check', { simple: true }) !== 'ok') throw unusable(file);
    const applied = database.prepare('select name from kysely_migration').pluck().all();
    if (applied.some((name) => !known.includes(name))) {
      throw new Error(`${file} was made by a later release. Upgrade first. Nothing was changed.`);
    }
    database.transaction(() => {
      bringSignInsUpToDate(database, signIns);
      // Cursors carry the epoch, so every phone pulls from the start.
      database
        .prepare("update settings set value = ? where name = 'epoch'")
        .run(randomBytes(8).toString('hex'));
    })();
  } finally {
    database.close();
  }
}

/** Moved rather than copied, since it may be damaged. */
async function setAside(settings, live) {
  const path = await newBackupPath(settings, 'before-restore');
  for (const suffix of ['-wal', ''])
    if (existsSync(live + suffix)) await rename(live + suffix, path + suffix);
  return path;
}

/** Runs `work(folder)` in an empty folder, on the disk of the data folder. */
async function inWorkshop(dataDir, work) {
  const folder = join(dataDir, 'restoring');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function restoreFolder(settings, file, folder) {
  const signIns = readSignIns(folder);
  const live = databaseFileIn(folder);
  return inWorkshop(folder, async (workshop) => {
    const copy = databaseFileIn(workshop);
    await prepareCopy(file, copy, signIns);
    await bringMembersUpToDate(workshop, signIns.members, Date.now());
    const replaced = existsSync(live) ? await setAside(settings, live) : null;
    // The log of a lost database must not be replayed onto this one.
    for (const suffix of ['-wal', '-shm']) await rm(live + suffix, { force: true });
    await rename(copy, live);
    return { replaced, toldOfMembers: signIns.members.length > 0 };
  });
}

/** Takes today's database out, restores over it as on SQLite, and puts the result back. */
const restorePostgres = (settings, file) =>
  withIdlePostgres(settings, (db) =>
    inWorkshop(settings.dataDir, async (folder) => {
      await backUpTo(settings, databaseFileIn(folder));
      const outcome = await restoreFolder(settings, file, folder);
      await copyIntoPostgres(db, folder);
      return outcome;
    }),
  );

/** Makes a backup the database in use. Gives where the `replaced` one, if any, now is, and whether it `toldOfMembers`. */
export async function restore(settings, file) {
  const { databaseUrl, dataDir } = settings;
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  try {
    const outcome = await (databaseUrl
      ? restorePostgres(settings, file)
      : restoreFolder(settings, file, dataDir));
    await prune(dataDir, 'before-restore');
    return outcome;
  } catch (error) {
    throw isDamage(error) ? unusable(file) : error;
  }
}
