import { INDEXES } from './indexes.js';
import { asRow, indexRows } from './records.js';

const REINDEX_BATCH = 2000;

const TABLES = `
  CREATE TABLE IF NOT EXISTS notes (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE IF NOT EXISTS records (id TEXT PRIMARY KEY, type TEXT, deleted INTEGER, deleted_with TEXT, body TEXT);
  CREATE INDEX IF NOT EXISTS records_by_type ON records (type) WHERE type != 'entry';
  -- What the server last sent for each record that a queued Save has changed. No body: nothing yet.
  CREATE TABLE IF NOT EXISTS confirmed (id TEXT PRIMARY KEY, type TEXT, body TEXT);
  -- The reader's own records from before the server refused their cursor, which a backup may lack.
  CREATE TABLE IF NOT EXISTS former (id TEXT PRIMARY KEY, type TEXT, body TEXT);
  -- What this phone has deleted, in case a backup brings it back.
  CREATE TABLE IF NOT EXISTS deletions (id TEXT PRIMARY KEY, deleted_at TEXT) WITHOUT ROWID;
  -- The key is the entry's attachmentPath, or the id of the Save that is still to send the photo.
  CREATE TABLE IF NOT EXISTS photos (key TEXT PRIMARY KEY, entry_id TEXT, is_unsent INTEGER, bytes BLOB);`;

export async function readNotes(sql) {
  const rows = await sql.all('SELECT name, value FROM notes');
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export const writeNotes = (sql, notes) =>
  sql.run('REPLACE INTO notes SELECT value->>0, value->1 FROM json_each(?)', [
    JSON.stringify(Object.entries(notes)),
  ]);

async function rebuildIndexes(sql) {
  for (const { table, schema } of INDEXES) await sql.exec(`DROP TABLE IF EXISTS ${table}; ${schema}`);
  const batchAfter = (rowid) =>
    sql.all('SELECT rowid, * FROM records WHERE rowid > ? ORDER BY rowid LIMIT ?', [rowid, REINDEX_BATCH]);
  for (let batch = await batchAfter(0); batch.length > 0; batch = await batchAfter(batch.at(-1).rowid)) {
    await indexRows(sql, batch.map(asRow));
  }
}

/** Drops all that the server can send again. */
export async function forgetHousehold(sql) {
  const tables = ['records', 'confirmed', ...INDEXES.map(({ table }) => table)];
  await sql.exec(
    `${tables.map((table) => `DELETE FROM ${table};`).join('')} DELETE FROM photos WHERE NOT is_unsent`,
  );
  await writeNotes(sql, { cursor: null, isComplete: false, appliedSaves: null });
}

/** Brings the database up to date for `userId`, and gives its notes. */
export async function prepare(sql, userId) {
  await sql.exec(TABLES);
  const notes = await readNotes(sql);
  const indexSchema = INDEXES.map(({ schema }) => schema).join('');
  if (notes.indexSchema === indexSchema && notes.userId === userId) return notes;

  await sql.transaction(async () => {
    if (notes.indexSchema !== indexSchema) await rebuildIndexes(sql);
    if (notes.userId !== userId) {
      await forgetHousehold(sql);
      await sql.exec(
        `DELETE FROM former; DELETE FROM deletions; DELETE FROM notes; DELETE FROM photos WHERE key LIKE '/%'`,
      );
    }
    await writeNotes(sql, { indexSchema, userId });
  });
  return readNotes(sql);
}
