// A person who leaves takes what only they could see, and their balance-only accounts.
import { ANYONE } from '../access/audiences.js';
import { isEntitled } from '../access/view.js';
import { maskEntry } from '../entry/bridges.js';
import { STAMPS } from '../records/declare.js';
import { mapLinks } from '../records/links.js';
import { DECLARATIONS, declarationOf } from '../records/types.js';
import { adopt } from './adopt.js';

const idOfRow = (row) => row.record.id;

/** The ids that decide where a row belongs. A bridge has two, which can part ways. */
const sidesOf = ({ type, record }) =>
  type === 'entry' ? [record.accountId, record.toAccountId, record.loanId].filter(Boolean) : [record.id];

function isPersonal(row, member, ledger) {
  const { type, record } = row;
  if (type === 'account') return record.ownerMemberId === member.id && record.visibility !== 'shared';
  return isEntitled(row, member, ledger) && !isEntitled(row, ANYONE, ledger);
}

/** Every row, deleted ones too, that the member owns, that goes with them, or that links to one that goes. */
async function survey(ledger, member) {
  const isTaken = (id) => isPersonal(ledger.row(id), member, ledger);
  const goes = (row) => sidesOf(row).some(isTaken);

  const reached = new Map();
  let found = [];
  for (const { type } of DECLARATIONS.filter(({ owned }) => owned)) {
    const rows = await ledger.ofType(type, { withDeleted: true });
    found = found.concat(rows.filter(({ record }) => record.ownerMemberId === member.id));
  }
  while (found.length > 0) {
    for (const row of found) reached.set(idOfRow(row), row);
    const linking = await ledger.linkingTo(found.filter(goes).map(idOfRow));
    found = linking.filter((row) => !reached.has(idOfRow(row)));
  }
  return { rows: [...reached.values()], isTaken, goes };
}

/** A bridge as a household that has only one of its sides stores it: the masked view from that side. */
function cutBridge(entry, isHere, ledger) {
  const findOpen = (id) => (id && isHere(id) ? { ...ledger.find(id), visibility: 'shared' } : undefined);
  const mask = maskEntry(entry, ANYONE, findOpen);
  if (!mask?.only) return { ...entry, ...mask?.replace };

  const { fieldList, derivedList } = declarationOf('entry');
  const unset = [...fieldList, ...derivedList].map(([field, kind]) => [field, kind.unset]);
  const kept = [...STAMPS, ...mask.only].map((field) => [field, entry[field]]);
  return { ...Object.fromEntries([...unset, ...kept]), ...mask.replace };
}

/**
 * The rows that the member `from` takes to a household of their own, where they are `to`: their
 * belongings under the same ids, and a copy of the categories. The ledger is not changed.
 */
export async function rowsTakenBy(ledger, from, to) {
  const { rows, isTaken, goes } = await survey(ledger, from);
  const belongings = rows
    .filter((row) => !row.deleted && goes(row))
    .map((row) => (row.type === 'entry' ? { ...row, record: cutBridge(row.record, isTaken, ledger) } : row));
  const taken = [...(await ledger.ofType('category')), ...belongings];
  const ids = new Set(taken.map(idOfRow));
  return taken.map((row) => adopt(row, { from, to, idOf: (id) => (ids.has(id) ? id : null) }));
}

/**
 * Changes the ledger to how the household is once `leaver` has gone: what they shared is `heir`'s, and
 * of a row that went with them only its id is left, marked `departed`, so that phones can be told to drop it.
 */
export async function leaveBehind(ledger, leaver, { heir, now }) {
  const { rows, isTaken, goes } = await survey(ledger, leaver);
  const goneIds = new Set(rows.filter((row) => sidesOf(row).every(isTaken)).map(idOfRow));
  const ifHere = (id) => (goneIds.has(id) ? null : id);

  function remainsOf(row) {
    const { type, record } = row;
    if (goneIds.has(record.id)) return { type, record: { id: record.id }, deleted: true, departed: true };
    const kept = goes(row)
      ? { ...cutBridge(record, (id) => !isTaken(id), ledger), otherMemberId: leaver.id }
      : record;
    const remains = mapLinks(type, kept, ifHere);
    if (remains.ownerMemberId === leaver.id) remains.ownerMemberId = heir.id;
    return { ...row, record: remains, deletedWith: ifHere(row.deletedWith) ?? undefined };
  }

  // All are worked out before any is put, since each looks at the others as they were.
  for (const row of rows.map(remainsOf)) ledger.put(row);
  ledger.put({ type: 'member', record: { ...leaver, leftAt: new Date(now).toISOString() } });
}
