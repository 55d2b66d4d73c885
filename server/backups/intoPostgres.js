import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { checkPostgresIsIdle, openAlone } from './idle.js';
import { tablesOf } from './tables.js';

async function copyTable(source, trx, { name, rowsAtOnce }) {
  let rows = [];
  const flush = () => rows.length > 0 && trx.insertInto(name).values(rows).execute();
  for (const row of source.prepare(`select * from "${name}"`).iterate()) {
    if (rows.push(row) < rowsAtOnce) continue;
    await flush();
    rows = [];
  }
  await flush();
}

async function copyAll(source, trx) {
  const tables = tablesOf(source);
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(trx);
  for (const table of tables) await copyTable(source, trx, table);
  await sql`select setval(pg_get_serial_sequence('records', 'key'), max(key)) from records`.execute(trx);
}

/** Replaces everything in PostgreSQL by the database in `dataDir`, or nothing. */
export async function copyIntoPostgres(db, dataDir) {
  const source = openAlone(dataDir);
  try {
    await db.transaction().execute((trx) => copyAll(source, trx));
    await sql`analyze`.execute(db);
  } finally {
    source.close();
  }
}

/** Runs `work(db)` on a PostgreSQL database that has this release's tables and no server. */
export async function withIdlePostgres(settings, work) {
  const { db } = await openDatabase(settings);
  try {
    await checkPostgresIsIdle(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** The signing key and the epoch go along, so phones notice no change. */
export async function moveToPostgres(settings, databaseUrl) {
  openAlone(settings.dataDir).close();
  // Both sides must have this release's tables.
  await (await openDatabase(settings)).db.destroy();
  await withIdlePostgres({ ...settings, databaseUrl }, async (db) => {
    if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new Error('That database already has people in it. Give an empty one.');
    }
    await copyIntoPostgres(db, settings.dataDir);
  });
}
