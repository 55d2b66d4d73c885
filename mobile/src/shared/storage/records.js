// The reader's view of the household, as ledger rows.
import { JSON_LIST } from './connection.js';
import { INDEXES } from './indexes.js';

/** One statement for any number of rows: each statement is a trip to another thread. */
function insertAll(sql, { table, lookups = [] }, rows) {
  if (rows.length === 0) return undefined;
  const columns = rows[0].map((_, index) => `value->>${index}`).concat(lookups);
  return sql.run(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [JSON.stringify(rows)]);
}

export async function indexRows(sql, rows) {
  for (const index of INDEXES) {
    const indexed = rows.filter((row) => index.keepsDeleted || !row.deleted);
    await insertAll(
      sql,
      index,
      indexed.flatMap(({ type, record }) => index.rowsOf(type, record)),
    );
  }
}

/** A record's other columns travel as its JSON key, so that SQLite copies its body without parsing it again. */
function insertRecords(sql, rows) {
  const pairs = rows.map(({ type, record, deleted = false, deletedWith }) => [
    JSON.stringify([record.id, type, deleted, deletedWith]),
    record,
  ]);
  return sql.run('INSERT INTO records SELECT key->>0, key->>1, key->>2, key->>3, value FROM json_each(?)', [
    JSON.stringify(Object.fromEntries(pairs)),
  ]);
}

async function removeRows(sql, ids) {
  const held = await sql.all(`SELECT id FROM records WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  if (held.length === 0) return;
  const heldIds = [JSON.stringify(held.map(({ id }) => id))];
  for (const { table, ofRecords } of INDEXES)
    await sql.run(`DELETE FROM ${table} WHERE ${ofRecords}`, heldIds);
  await sql.run(`DELETE FROM records WHERE id IN ${JSON_LIST}`, heldIds);
}

/** Replaces the rows with these `ids` by `rows`. An id with no row is removed. */
export async function replaceRows(sql, ids, rows) {
  if (ids.length === 0) return;
  await removeRows(sql, ids);
  await insertRecords(sql, rows);
  await indexRows(sql, rows);
}

export const asRow = ({ type, body, deleted, deleted_with: deletedWith }) => ({
  type,
  record: JSON.parse(body),
  ...(deleted ? { deleted: true, deletedWith } : null),
});

/** What a Ledger reads from. */
export function sourceOf(sql) {
  const where = async (condition, param) =>
    (await sql.all(`SELECT * FROM records WHERE ${condition}`, [param])).map(asRow);
  return {
    byIds: (ids) => where(`id IN ${JSON_LIST}`, JSON.stringify(ids)),
    linkingTo: (ids) =>
      where(`id IN (SELECT id FROM links WHERE target_id IN ${JSON_LIST})`, JSON.stringify(ids)),
    ofType: (type) => where(`type = ? AND type != 'entry'`, type),
  };
}

/** What the server last sent for a record, beneath any Save that is still queued. */
export async function confirmedRecord(sql, id) {
  const [row] = await sql.all(
    'SELECT body FROM confirmed WHERE id = ? UNION ALL SELECT body FROM records WHERE id = ? LIMIT 1',
    [id, id],
  );
  return JSON.parse(row?.body ?? null);
}
