import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

export const migrationNames = async () => (await readdir(FOLDER)).map((file) => basename(file, '.js'));

/** Each file in `migrations/` exports `up(db, engine)`, where `engine` is the TRAITS of the database in use. */
async function loadMigrations(engine) {
  const migrations = {};
  for (const name of await migrationNames()) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    migrations[name] = {
      // Kysely wraps a migration in a transaction on PostgreSQL only.
      up: (db) => (db.isTransaction ? up(db, engine) : db.transaction().execute((trx) => up(trx, engine))),
    };
  }
  return migrations;
}

const migratorOf = (db, engine) =>
  new Migrator({ db, provider: { getMigrations: () => loadMigrations(engine) } });

/** Gives an empty database the tables of `model`, which may be an earlier release's. */
export async function migrateAsFarAs(model, db, engine) {
  const last = (await migratorOf(model).getMigrations()).findLast(({ executedAt }) => executedAt);
  if (!last) throw new Error('That database is empty. Check DATABASE_URL.');
  const later = await model
    .selectFrom('kysely_migration')
    .select('name')
    .where('name', '>', last.name)
    .execute();
  if (later.length > 0) throw new Error('That database was made by a later release. Upgrade first.');
  const { error } = await migratorOf(db, engine).migrateTo(last.name);
  if (error) throw error;
}

/** `beforeUpgrade` runs first if the database was made by an earlier release. */
export async function migrate(db, engine, beforeUpgrade) {
  const migrator = migratorOf(db, engine);
  const isApplied = (await migrator.getMigrations()).map(({ executedAt }) => Boolean(executedAt));
  if (isApplied.includes(true) && isApplied.includes(false)) await beforeUpgrade();
  const { error } = await migrator.migrateToLatest();
  if (error?.message.includes('previously executed migration')) {
    throw new Error('it was made by a later release. Upgrade, or restore a backup from before the upgrade.');
  }
  if (error) throw error;
}
