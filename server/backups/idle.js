import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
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
