// What keeps two phones that did the same thing offline from doubling it, or from undoing each other.
import { mayChange, mayCreate } from '../access/permissions.js';
import { sees } from '../access/view.js';
import { partAllocations } from '../pocket/allocationRecords.js';
import { isDerivedId } from '../records/derivedId.js';
import { deleteRow } from './cascades.js';

/** Follows, through one push, the changes that another phone made first. */
export function watchRaces(changes, ledger) {
  const records = changes.map(({ record }) => record);
  const alreadyDone = new Set(
    changes.flatMap(({ declaration, record }) => declaration.firstWriteWins?.(record, records, ledger) ?? []),
  );
  const lost = new Map();
  return {
    comesSecond: ({ id, onlyIfNew }, row) =>
      alreadyDone.delete(id) || Boolean(onlyIfNew && row && !row.deleted),

    lose({ id, record }) {
      lost.set(id, record);
      return 'stale';
    },

    /** Undoing a write that lost would undo the winner's. Doing it again after that comes second again. */
    undoesLoser({ id, record, isDeletion, declaration }) {
      const isUndo = lost.has(id) && (isDeletion || declaration.undoes?.(record, lost.get(id)));
      if (isUndo) alreadyDone.add(id);
      return isUndo;
    },
  };
}

/** Whoever does the same again has to use the same derived id, so a deleted record gives it up to them. */
export const isVacated = ({ type, record, deleted }, writer, find) =>
  deleted &&
  isDerivedId(record.id) &&
  !mayChange(type, record, writer, find) &&
  mayCreate(type, record, writer, find);

/** An edit that lists its income's `allocationIds` replaces those that another phone made meanwhile. */
export async function dropOtherAllocations({ id, allocationIds }, { ledger, writer }) {
  if (!Array.isArray(allocationIds)) return;
  const allocations = (await ledger.linkingTo([id])).filter(
    (row) => row.record.entryId === id && row.type !== 'cardBill' && sees(row, writer, ledger),
  );
  for (const row of partAllocations(allocations, writer, ledger.find).editable) {
    if (!allocationIds.includes(row.record.id)) await deleteRow(ledger, row);
  }
}
