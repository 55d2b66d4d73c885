import { Kysely } from 'kysely';
import { takeBackup } from '../backups/backups.js';
import { keepsBackups } from '../settings.js';
import { migrate } from './migrate.js';

/**
 * Opens the database that the settings name and brings its tables up to date. `transact(task)` runs
 * `task(trx)` all or nothing. `pool` is PostgreSQL's only.
 */
export async function openDatabase(settings) {
  const engine = await (settings.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  let db;
  try {
    const { dialect, pool } = engine.connect(settings);
    db = new Kysely({ dialect });
    await migrate(db, engine.TRAITS, () => keepsBackups(settings) && takeBackup(settings, 'before-upgrade'));
    return { db, pool, transact: engine.transactionsOn(db) };
  } catch (cause) {
    await db?.destroy();
    const place = settings.databaseUrl ? 'on PostgreSQL' : `in ${settings.dataDir}`;
    throw new Error(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
