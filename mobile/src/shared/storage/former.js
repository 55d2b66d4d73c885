// A server that refuses a cursor may have been restored from a backup. The phone then keeps what its
// person wrote until it has seen what the server still has. Others' records are for their phones to
// send back: this one cannot know what they have hidden since.
import { asRow } from './records.js';
import { writeNotes } from './schema.js';

export async function keepFormer(sql, me) {
  await sql.run(
    `INSERT INTO former SELECT id, type, body FROM records WHERE ? IN (body->>'createdBy', body->>'updatedBy')
     ON CONFLICT DO UPDATE SET body = excluded.body WHERE excluded.body->>'updatedAt' > body->>'updatedAt'`,
    [me.id],
  );
  await writeNotes(sql, { formerMemberId: me.id, hasNarrowed: false });
}

/** Leaves only what the server lacks: records that it has not got, or has older or more widely seen. */
export const dropFormerOnServer = (sql) =>
  sql.run(
    `DELETE FROM former WHERE EXISTS (
       SELECT 1 FROM (SELECT coalesce(
         (SELECT coalesce(body, '{}') FROM confirmed WHERE id = former.id),
         (SELECT body FROM records WHERE id = former.id)) AS held)
       WHERE held->>'updatedAt' > former.body->>'updatedAt'
          OR held->>'updatedAt' = former.body->>'updatedAt' AND held->>'visibility' IS former.body->>'visibility')`,
  );

export const readFormer = async (sql) => (await sql.all('SELECT * FROM former')).map(asRow);

export const dropFormer = (sql) => sql.run('DELETE FROM former');
