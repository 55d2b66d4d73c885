import { sees, viewOf } from '../access/view.js';

/** All that other records' views can depend on. */
function exposureOf(id, members, records) {
  const row = records.row(id);
  const audience = members.map((member) => sees(row, member, records));
  const { visibility, ownerMemberId } = row.record;
  return `${audience} ${visibility} ${visibility === 'shared' || ownerMemberId}`;
}

/** The changed rows, and every row that they may have hidden, revealed or unlinked. */
async function affectedIds(ledger, members) {
  const isReexposed = (id) =>
    ledger.before.row(id) && exposureOf(id, members, ledger.before) !== exposureOf(id, members, ledger);

  const affected = new Set(ledger.changedRows().map(({ record }) => record.id));
  let frontier = [...affected].filter(isReexposed);
  while (frontier.length > 0) {
    const reached = (await ledger.linkingTo(frontier)).map(({ record }) => record.id);
    const added = reached.filter((id) => !affected.has(id));
    for (const id of added) affected.add(id);
    frontier = added.filter(isReexposed);
  }
  return [...affected];
}

function hasChanged(id, member, ledger) {
  const [saw, seesNow] = [ledger.before, ledger].map((records) => sees(records.row(id), member, records));
  if (!saw || !seesNow) return saw !== seesNow;
  const viewIn = (records) => JSON.stringify(viewOf(records.row(id), member, records));
  return viewIn(ledger.before) !== viewIn(ledger);
}

/**
 * For each member whose view the ledger's changes alter, the ids that changed for them. Removals,
 * back-fill and silence about private activity all follow from comparing views.
 */
export async function changedViews(ledger, members) {
  const ids = await affectedIds(ledger, members);
  const perMember = members.map((member) => [member.id, ids.filter((id) => hasChanged(id, member, ledger))]);
  return new Map(perMember.filter(([, changed]) => changed.length > 0));
}
