// A member's feed has one line for each record that they have ever been entitled to. Whenever their
// view of the record changes, its line takes that member's next sequence number.
import { sql } from 'kysely';
import { ESSENTIAL_TYPES, sees } from '#entities';
import { compiledOnce } from '../db/compiledOnce.js';
import { inChunks, upsert } from '../db/queries.js';

/** A pull from the start reads the first two sections in turn, and needs no removals. */
export const SECTIONS = { essential: 0, history: 1, removed: 2 };

function sectionOf(row, member, ledger) {
  if (!sees(row, member, ledger)) return SECTIONS.removed;
  return ESSENTIAL_TYPES.includes(row.type) ? SECTIONS.essential : SECTIONS.history;
}

/** Takes the next `count` numbers of each member's sequence, and gives the `{ memberId, seq }` of the last one. */
const advance = compiledOnce((db, needs) => {
  const counts = needs.map(({ memberId, count }) => sql`when ${memberId} then cast(${count} as integer)`);
  return db
    .updateTable('memberships')
    .set({ seq: sql`seq + case "memberId" ${sql.join(counts, sql` `)} end` })
    .where(
      'memberId',
      'in',
      needs.map(({ memberId }) => memberId),
    )
    .returning(['memberId', 'seq']);
});

const writeLines = compiledOnce((db, lines) =>
  upsert(db, 'feed', lines, ['memberId', 'recordKey'], ['section', 'seq']),
);

/** Moves records to the end of feeds, given a Map from member id to record ids. The household must be locked. */
export async function appendToFeeds(trx, idsByMember, { ledger, store }) {
  if (idsByMember.size === 0) return;
  const needs = [...idsByMember].map(([memberId, ids]) => ({ memberId, count: ids.length }));
  const lines = (await advance(trx, needs)).flatMap(({ memberId, seq: last }) =>
    idsByMember.get(memberId).map((id, index, ids) => ({
      memberId,
      recordKey: store.keyOf(id),
      section: sectionOf(ledger.row(id), { id: memberId }, ledger),
      seq: last - ids.length + index + 1,
    })),
  );
  await inChunks(lines, (chunk) => writeLines(trx, chunk));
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
