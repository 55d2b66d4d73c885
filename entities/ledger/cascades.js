import { declarationOf } from '../records/types.js';
import { putWithTotals } from './totals.js';

const goesWith = (row, id) => declarationOf(row.type).goesWith.some((field) => row.record[field] === id);

/** The deleted pocket, budget or list that a record lives in, if any. */
export function deletedHomeOf(type, record, ledger) {
  const homeId = record[declarationOf(type).livesIn];
  return ledger.row(homeId)?.deleted ? homeId : null;
}

/** Deletes a row with all that goes with it, noting why so that each can come back with it. */
export async function deleteRow(ledger, row, deletedWith) {
  const { id } = row.record;
  putWithTotals(ledger, { ...row, deleted: true, deletedWith });
  for (const { record } of await ledger.linkingTo([id])) {
    const dependent = ledger.row(record.id);
    if (!dependent.deleted && goesWith(dependent, id)) await deleteRow(ledger, dependent, id);
  }
}

/** Stores a row as live, and brings back what was deleted with it or what it cannot do without. */
export async function keepRow(ledger, row) {
  const { deleted, deletedWith, ...live } = row;
  const { id } = row.record;
  const wasDeleted = ledger.row(id)?.deleted;
  putWithTotals(ledger, live);

  const needed = ledger.row(row.record[declarationOf(row.type).revives]);
  if (needed?.deleted) await keepRow(ledger, needed);
  if (!wasDeleted) return;

  for (const { record } of await ledger.linkingTo([id])) {
    const dependent = ledger.row(record.id);
    if (dependent.deletedWith !== id) continue;
    const deletedHome = deletedHomeOf(dependent.type, dependent.record, ledger);
    if (deletedHome) ledger.put({ ...dependent, deletedWith: deletedHome });
    else await keepRow(ledger, dependent);
  }
}
