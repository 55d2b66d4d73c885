// Photos are kept in the database, and so are encrypted with it.
const CACHED_PHOTOS = 100;

export async function readPhoto(sql, key) {
  const [row] = await sql.all('SELECT bytes FROM photos WHERE key = ?', [key]);
  return row?.bytes ?? null;
}

export const keepUnsentPhoto = (sql, saveId, entryId, bytes) =>
  sql.run('REPLACE INTO photos VALUES (?, ?, 1, ?)', [saveId, entryId, bytes]);

/** Keeps a Save's photo as if it had been fetched from `path`, which the pull that follows will name. */
export const cacheSentPhoto = (sql, saveId, path) =>
  sql.run('REPLACE INTO photos SELECT ?, entry_id, 0, bytes FROM photos WHERE key = ?', [path, saveId]);

export const forgetPhoto = (sql, key) => sql.run('DELETE FROM photos WHERE key = ?', [key]);

/** Drops fetched photos that were replaced, that the reader no longer sees, or that are the oldest. */
export const prunePhotos = (sql) =>
  sql.run(
    `DELETE FROM photos WHERE NOT is_unsent AND (
       key IS NOT (SELECT body->>'attachmentPath' FROM records WHERE id = entry_id)
       OR rowid <= (SELECT max(rowid) FROM photos) - ?)`,
    [CACHED_PHOTOS],
  );

export async function cachePhoto(sql, entry, bytes) {
  await sql.run('REPLACE INTO photos VALUES (?, ?, 0, ?)', [entry.attachmentPath, entry.id, bytes]);
  await prunePhotos(sql);
}
