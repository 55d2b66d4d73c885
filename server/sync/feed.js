// A member's feed has one line for each record that they have ever been entitled to. Whenever their
// view of the record changes, its line takes that member's next sequence number.
import { sql } from 'kysely';
import { ESSENTIAL_TYPES, sees } from '#entities';
import { compiledOnce, inChunks, upsert } from '../db/queries.js';

/** A pull from the start reads the first two sections in turn, and needs no removals. */
export const SECTIONS = { essential: 0, history: 1, removed: 2 };

function sectionOf(row, member, ledger) {
  if (!sees(row, member, ledger)) return SECTIONS.removed;
  return ESSENTIAL_TYPES.includes(row.type) ? SECTIONS.essential : SECTIONS.history;
}

/** Takes the next numbers of each member's sequence, and gives the `{ memberId, seq }` of the last one. */
function advance(trx, idsByMember) {
  const counts = [...idsByMember].map(([memberId, ids]) => sql`when ${memberId} then ${sql.lit(ids.length)}`);
  return trx
    .updateTable('memberships')
    .set({ seq: sql`seq + case "memberId" ${sql.join(counts, sql` `)} end` })
    .where('memberId', 'in', [...idsByMember.keys()])
    .returning(['memberId', 'seq'])
    .execute();
}

/** Moves records to the end of feeds, given a Map from member id to record ids. The household must be locked. */
export async function appendToFeeds(trx, idsByMember, { ledger, store }) {
  if (idsByMember.size === 0) return;
  const lines = (await advance(trx, idsByMember)).flatMap(({ memberId, seq: last }) =>
    idsByMember.get(memberId).map((id, index, ids) => ({
      memberId,
      recordKey: store.keyOf(id),
      section: sectionOf(ledger.row(id), { id: memberId }, ledger),
      seq: last - ids.length + index + 1,
    })),
  );
  await inChunks(lines, (chunk) => upsert(trx, 'feed', chunk, ['memberId', 'recordKey'], ['section', 'seq']));
}

const selectLines = (db, memberId, limit) =>
  db
    .selectFrom('feed')
    .innerJoin('records', 'records.key', 'feed.recordKey')
    .select(['seq', 'section', 'key', 'data'])
    .where('memberId', '=', memberId)
    .limit(limit);

export const readNewer = compiledOnce((db, memberId, seq, limit) =>
  selectLines(db, memberId, limit).where('seq', '>', seq).orderBy('seq'),
);

// The section is a literal so that the planner can use the index of the essential records.
export const readOlder = (db, memberId, { section, before }, limit) =>
  selectLines(db, memberId, limit)
    .where('section', '=', sql.lit(section))
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .execute();
