import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { databaseFileIn } from '../db/sqlite.js';

export function existingDatabaseIn(dataDir) {
  const file = databaseFileIn(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
  return file;
}

/**
 * Opens the data folder's database so that nothing else can until it is closed. A server holds a
 * lock on the file for as long as it runs, and loses it however it ends.
 */
export function openAlone(dataDir) {
  const database = new Database(existingDatabaseIn(dataDir), { timeout: 0 });
  try {
    return database.exec('pragma locking_mode = EXCLUSIVE; begin exclusive; commit');
  } catch (error) {
    database.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`A server is using ${dataDir}. Stop it first.`);
  }
}

/** A server listens for the others' socket events for as long as it runs. */
export async function checkPostgresIsIdle(db) {
  const listeners = sql`select 1 from pg_stat_activity
    where datname = current_database() and query like 'LISTEN "socket.io%'`;
  const { rows } = await listeners.execute(db);
  if (rows.length > 0) throw new Error('A server is using that database. Stop every server first.');
}
