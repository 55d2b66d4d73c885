import { createHash } from 'node:crypto';
import { inChunks, upsert } from '../db/queries.js';

const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

export const IMAGE_TYPES = Object.keys(SIGNATURES);

/** The type of image that the bytes begin as, whatever their sender called them. */
export const imageTypeOf = (bytes) =>
  IMAGE_TYPES.find((type) => SIGNATURES[type].test(bytes.toString('hex', 0, 12)));

/** The path changes with the photo, so that phones notice a new one, and a retry changes nothing. */
export const pathOf = (entryId, bytes) =>
  `/attachments/${entryId}?v=${createHash('sha256').update(bytes).digest('hex').slice(0, 16)}`;

export const readPhoto = (db, recordKey) =>
  db.selectFrom('photos').selectAll().where('recordKey', '=', recordKey).executeTakeFirst();

export const savePhoto = (db, recordKey, { contentType, bytes }) =>
  upsert(db, 'photos', { recordKey, contentType, bytes }, ['recordKey'], ['contentType', 'bytes']).execute();

export const deletePhotos = (db, recordKeys) =>
  inChunks(recordKeys, (keys) => db.deleteFrom('photos').where('recordKey', 'in', keys).execute());

/** Copies the photos of `rows`, which were saved in the store `to`, from their originals in `from`. */
export async function copyPhotos(trx, rows, { from, to, formerIdOf = (id) => id }) {
  for (const { record } of rows.filter((row) => row.record.attachmentPath)) {
    await savePhoto(trx, to.keyOf(record.id), await readPhoto(trx, from.keyOf(formerIdOf(record.id))));
  }
}
