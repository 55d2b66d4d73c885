// Both engines cap the number of values in one statement.
const CHUNK = 500;

/** Runs `query` on each part of a long list in turn, and joins the rows that it returns. */
export async function inChunks(items, query) {
  const results = [];
  for (let start = 0; start < items.length; start += CHUNK) {
    results.push(await query(items.slice(start, start + CHUNK)));
  }
  return results.flat();
}

/** A query that inserts rows, or overwrites the `columns` of those whose `key` columns are already there. */
export function upsert(db, table, rows, key, columns) {
  const newValues = (eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
  return db
    .insertInto(table)
    .values(rows)
    .onConflict((clash) => clash.columns(key).doUpdateSet(newValues));
}

/** Runs several reads against one moment of the database. */
export const inSnapshot = (db, read) => db.transaction().setIsolationLevel('repeatable read').execute(read);

/** One of the values that all servers on a database share: `signingKey` or `epoch`. */
export const selectSetting = (db, name) => db.selectFrom('settings').select('value').where('name', '=', name);
