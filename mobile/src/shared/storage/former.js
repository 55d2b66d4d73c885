// A server that refuses a cursor may have been restored from a backup. The phone then keeps what its
// person wrote until it has seen what the server still has. Others' records are for their phones to
// send back: this one cannot know what they have hidden since.
import { JSON_LIST } from './connection.js';
import { prunePhotos } from './photos.js';
import { asRow } from './records.js';
import { writeNotes } from './schema.js';

const FORMER_PHOTOS = `SELECT body->>'attachmentPath' AS path FROM former WHERE path NOT NULL`;

// What the server has of a former record, beneath any Save that is still queued.
const HELD = `coalesce(
  (SELECT coalesce(body, 'null') FROM confirmed WHERE id = former.id),
  (SELECT body FROM records WHERE id = former.id))`;

/** A pull cannot tell what was deleted from what was hidden, so only the phone that deleted it knows. */
export const noteDeletions = (sql, changes) =>
  sql.run('REPLACE INTO deletions SELECT value->>0, value->>1 FROM json_each(?)', [
    JSON.stringify(changes.map(({ record }) => [record.id, record.updatedAt])),
  ]);

export async function keepFormer(sql, me) {
  await sql.run(
    `INSERT INTO former SELECT id, type, body FROM records WHERE ? IN (body->>'createdBy', body->>'updatedBy')
     ON CONFLICT DO UPDATE SET body = excluded.body WHERE excluded.body->>'updatedAt' > body->>'updatedAt'`,
    [me.id],
  );
  await sql.run(`UPDATE photos SET is_unsent = 1 WHERE key IN (${FORMER_PHOTOS})`);
  // These were brought back. One that an earlier restore brought back is older than its deletion.
  await sql.run(
    `DELETE FROM deletions WHERE EXISTS (
       SELECT 1 FROM records WHERE id = deletions.id AND coalesce(body->>'updatedAt' >= deleted_at, 1))`,
  );
  await writeNotes(sql, { formerMemberId: me.id, hasNarrowed: false });
}

async function releasePhotos(sql) {
  await sql.run(
    `UPDATE photos SET is_unsent = 0 WHERE key LIKE '/%' AND is_unsent AND key NOT IN (${FORMER_PHOTOS})`,
  );
  await prunePhotos(sql);
}

/** Leaves only what the server lacks: records that it has not got, or has older, more widely seen or with another photo. */
export async function dropFormerOnServer(sql) {
  const { changes } = await sql.run(
    `DELETE FROM former WHERE EXISTS (
       SELECT 1 FROM (SELECT ${HELD} AS held)
       WHERE held->>'updatedAt' > former.body->>'updatedAt'
          OR (SELECT deleted_at FROM deletions WHERE id = former.id) > former.body->>'updatedAt'
          OR held->>'updatedAt' = former.body->>'updatedAt' AND held->>'visibility' IS former.body->>'visibility'
             AND (held->>'attachmentPath' IS former.body->>'attachmentPath'
                  OR NOT EXISTS (SELECT 1 FROM photos WHERE key = former.body->>'attachmentPath')))`,
  );
  if (changes > 0) await releasePhotos(sql);
}

/** Each row has the server's version as `held`, or null. */
export async function readFormer(sql) {
  const found = await sql.all(`SELECT *, ${HELD} AS held FROM former`);
  return found.map((row) => ({ ...asRow(row), held: JSON.parse(row.held) }));
}

/** The rows that this phone deleted and that are back as they were before, each with its `deletedAt`. */
export async function readRevived(sql) {
  const found = await sql.all(
    `SELECT records.*, deleted_at FROM deletions CROSS JOIN records USING (id)
     WHERE NOT deleted AND coalesce(body->>'updatedAt', '') < deleted_at ORDER BY deleted_at`,
  );
  return found.map((row) => ({ ...asRow(row), deletedAt: row.deleted_at }));
}

/** Stops offering these rows. */
export async function dropFormer(sql, rows) {
  const ids = JSON.stringify(rows.map(({ record }) => record.id));
  for (const table of ['former', 'deletions'])
    await sql.run(`DELETE FROM ${table} WHERE id IN ${JSON_LIST}`, [ids]);
  await releasePhotos(sql);
}
