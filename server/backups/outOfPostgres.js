// A backup is a SQLite file on either engine, so that one `restore` serves both.
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { migrateAsFarAs } from '../db/migrate.js';
import { connect } from '../db/postgres.js';
import { inSnapshot } from '../db/queries.js';
import { TRAITS } from '../db/sqlite.js';
import { tablesOf } from './tables.js';

async function copyTable(trx, target, { name, rowsAtOnce }) {
  const values = target.pragma(`table_info("${name}")`).map((column) => `@${column.name}`);
  const insert = target.prepare(`replace into "${name}" values (${values})`);
  const next = async () => (await sql`fetch ${sql.lit(rowsAtOnce)} from copied`.execute(trx)).rows;
  await sql`declare copied cursor for select * from ${sql.table(name)}`.execute(trx);
  for (let rows = await next(); rows.length > 0; rows = await next()) {
    for (const row of rows) insert.run(row);
  }
  await sql`close copied`.execute(trx);
}

async function copyAll(trx, target) {
  await migrateAsFarAs(trx, new Kysely({ dialect: new SqliteDialect({ database: target }) }), TRAITS);
  target.exec('begin');
  for (const table of tablesOf(target)) await copyTable(trx, target, table);
  target.exec('commit');
}

/** Writes one moment of a PostgreSQL database into an empty file. */
export async function copyOutOfPostgres(settings, file) {
  const [db, target] = [new Kysely(connect(settings)), new Database(file)];
  try {
    await inSnapshot(db, (trx) => copyAll(trx, target));
  } finally {
    target.close();
    await db.destroy();
  }
}
