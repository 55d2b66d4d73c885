import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Each file in `migrations/` exports `up(db, engine)`, where `engine` is the TRAITS of the database in use. */
async function loadMigrations(engine) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[basename(file, '.js')] = {
      // Kysely wraps a migration in a transaction on PostgreSQL only.
      up: (db) => (db.isTransaction ? up(db, engine) : db.transaction().execute((trx) => up(trx, engine))),
    };
  }
  return migrations;
}

export async function migrate(db, engine) {
  const provider = { getMigrations: () => loadMigrations(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
