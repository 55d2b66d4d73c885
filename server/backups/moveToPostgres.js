import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { openAlone } from './idle.js';

const ROWS_PER_INSERT = 500;

// In the order of their making, which puts each table after those that it refers to.
const TABLES = `select name from sqlite_schema
  where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`;

async function copyTable(source, trx, table) {
  const size = table === 'photos' ? 1 : ROWS_PER_INSERT;
  let rows = [];
  const flush = () => rows.length > 0 && trx.insertInto(table).values(rows).execute();
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (rows.push(row) < size) continue;
    await flush();
    rows = [];
  }
  await flush();
}

async function copyAll(source, trx) {
  if (await trx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('That database already has people in it. Give an empty one.');
  }
  for (const table of source.prepare(TABLES).pluck().all()) {
    await trx.deleteFrom(table).execute();
    await copyTable(source, trx, table);
  }
  await sql`select setval(pg_get_serial_sequence('records', 'key'), max(key)) from records`.execute(trx);
}

/** Copies everything or nothing. The signing key and the epoch go along, so phones notice no change. */
export async function moveToPostgres(settings, databaseUrl) {
  openAlone(settings.dataDir).close();
  // Both sides must have this release's tables.
  await (await openDatabase(settings)).db.destroy();
  const { db } = await openDatabase({ ...settings, databaseUrl });
  const source = openAlone(settings.dataDir);
  try {
    await db.transaction().execute((trx) => copyAll(source, trx));
    await sql`analyze`.execute(db);
  } finally {
    source.close();
    await db.destroy();
  }
}
