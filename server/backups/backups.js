import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { databaseFileIn } from '../db/sqlite.js';

// How many of each kind stay. Those that a person asked for are theirs to delete.
const KEPT = { daily: 14, 'before-upgrade': 3, 'before-restore': 3, manual: Infinity };

// Copying gives no detail with an I/O error, which is how SQLite reports a used-up quota.
const NO_ROOM = /^(SQLITE_(FULL|IOERR)|ENOSPC|EDQUOT)/;

export const folderIn = (dataDir) => join(dataDir, 'backups');

/** A path such as `backups/daily-2027-01-31T093000.000Z.sqlite`. Names of one kind sort by age. */
export async function newBackupPath({ dataDir, clock }, kind) {
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  return join(folderIn(dataDir), `${kind}-${new Date(clock()).toISOString().replaceAll(':', '')}.sqlite`);
}

export async function namesOf(dataDir, kind, ending = /\.sqlite$/) {
  const names = existsSync(folderIn(dataDir)) ? await readdir(folderIn(dataDir)) : [];
  return names.filter((name) => name.startsWith(`${kind}-`) && ending.test(name)).sort();
}

export async function prune(dataDir, kind) {
  for (const name of (await namesOf(dataDir, kind)).slice(0, -KEPT[kind])) {
    for (const suffix of ['', '-wal']) await rm(join(folderIn(dataDir), name + suffix), { force: true });
  }
}

/** Runs `write(path)` to make a database file, which appears at `to` only when whole. */
async function writeWhole(to, write) {
  const partial = `${to}.partial`;
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await write(partial);
    await rename(partial, to);
  } catch (cause) {
    if (!NO_ROOM.test(cause.code)) throw cause;
    throw new Error(
      `Cannot copy the database to ${dirname(to)}: ${cause.message}. Check that the disk has room.`,
      { cause },
    );
  } finally {
    for (const suffix of ['', '-journal']) await rm(partial + suffix, { force: true });
  }
}

async function copyPages(from, to) {
  const source = new Database(from, { readonly: true });
  try {
    // Outside a read transaction the copy would start again after each write to the source.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
    new Database(to).exec('pragma journal_mode = DELETE').close();
  } finally {
    source.close();
  }
}

export const copySqlite = (from, to) => writeWhole(to, (partial) => copyPages(from, partial));

/** Copies one moment of the database in use, a little at a time. */
export async function backUpTo(settings, path) {
  if (!settings.databaseUrl) return copySqlite(databaseFileIn(settings.dataDir), path);
  const { copyOutOfPostgres } = await import('./outOfPostgres.js');
  return writeWhole(path, (partial) => copyOutOfPostgres(settings, partial));
}

/** Adds a dated backup to the data folder, and gives its path. */
export async function takeBackup(settings, kind) {
  const path = await newBackupPath(settings, kind);
  await backUpTo(settings, path);
  await prune(settings.dataDir, kind);
  return path;
}
