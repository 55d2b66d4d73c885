import { Kysely } from 'kysely';
import { migrate } from './migrate.js';

/** Opens the database that the settings name and brings its tables up to date. `pool` is PostgreSQL's only. */
export async function openDatabase(settings) {
  const engine = await (settings.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  let db;
  try {
    const { dialect, pool } = engine.connect(settings);
    db = new Kysely({ dialect });
    await migrate(db, engine.TRAITS);
    return { db, pool };
  } catch (cause) {
    await db?.destroy();
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new Error(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}
