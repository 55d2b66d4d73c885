// A member's feed has one line for each record that they have ever been entitled to. Whenever their
// view of the record changes, its line takes that member's next sequence number.
import { sql } from 'kysely';
import { ESSENTIAL_TYPES, sees } from '#entities';
import { inChunks, upsert } from '../db/queries.js';

/** A pull from the start reads the first two sections in turn, and needs no removals. */
export const SECTIONS = { essential: 0, history: 1, removed: 2 };

function sectionOf(row, member, ledger) {
  if (!sees(row, member, ledger)) return SECTIONS.removed;
  return ESSENTIAL_TYPES.includes(row.type) ? SECTIONS.essential : SECTIONS.history;
}

/** Moves the records with these ids to the end of a member's feed. The household must be locked. */
export async function appendToFeed(trx, member, ids, { ledger, store }) {
  const { seq: last } = await trx
    .updateTable('memberships')
    .set((eb) => ({ seq: eb('seq', '+', ids.length) }))
    .where('memberId', '=', member.id)
    .returning('seq')
    .executeTakeFirstOrThrow();
  const lines = ids.map((id, index) => ({
    memberId: member.id,
    recordKey: store.keyOf(id),
    section: sectionOf(ledger.row(id), member, ledger),
    seq: last - ids.length + index + 1,
  }));
  await inChunks(lines, (chunk) => upsert(trx, 'feed', chunk, ['memberId', 'recordKey'], ['section', 'seq']));
}

const selectLines = (db, memberId, limit) =>
  db
    .selectFrom('feed')
    .innerJoin('records', 'records.key', 'feed.recordKey')
    .select(['seq', 'section', 'key', 'data'])
    .where('memberId', '=', memberId)
    .limit(limit);

export const readNewer = (db, memberId, seq, limit) =>
  selectLines(db, memberId, limit).where('seq', '>', seq).orderBy('seq').execute();

// The section is a literal so that the planner can use the index of the essential records.
export const readOlder = (db, memberId, { section, before }, limit) =>
  selectLines(db, memberId, limit)
    .where('section', '=', sql.lit(section))
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .execute();
