import { allocate, invalid } from '@household-budget/entities';
import { put, remove } from '../../shared/store/changes.js';
import { byName } from '../../shared/store/directory.js';

const TYPES = ['incomePlan', 'pocket', 'budget', 'account'];
const TERMS = ['kind', 'accountId', 'amount'];
const ALLOCATION_TYPES = ['entry', 'pocketMove', 'budgetMove'];

/** The plans that the reader gets, and all that they can pay into. */
export async function loadPlanning(store) {
  const [writer, ...lists] = await Promise.all([store.me(), ...TYPES.map(store.all)]);
  const [plans, pockets, budgets, accounts] = lists.map((list) => list.sort(byName));
  return { writer, plans, pockets, budgets, accounts };
}

/** The same, with the entry as it is `saved` and the `rows` of its allocations. */
export async function loadAllocations(store, entryId) {
  const [planning, saved] = await Promise.all([loadPlanning(store), entryId ? store.get(entryId) : null]);
  const rowsOf = async (type) =>
    (await store.linkedTo([entryId], type))
      .filter((record) => record.entryId === entryId)
      .map((record) => ({ type, record }));
  const rows = saved?.kind === 'income' ? (await Promise.all(ALLOCATION_TYPES.map(rowsOf))).flat() : [];
  return { ...planning, saved, rows };
}

/** Adds `find(id)` to what either of the two loaded. */
export function withFind(loaded) {
  const records = [...loaded.accounts, ...loaded.pockets, ...loaded.budgets, loaded.saved ?? []].flat();
  const byId = new Map(records.map((record) => [record.id, record]));
  return { ...loaded, find: (id) => byId.get(id) };
}

export function describeProblem({ kind, minor }, entry, { saved, find }, format) {
  if (kind === 'currency') {
    return `What was set aside is in ${saved.currency}. Switch it off to move this income to ${entry.currency}.`;
  }
  const amount = format(minor, entry.currency);
  const reason =
    kind === 'exceeds'
      ? `This sets aside ${amount}, which is more than the income.`
      : `This sets aside ${amount} more than is free to spend in ${find(entry.accountId).name}.`;
  return `${reason} Switch it off to save the income alone.`;
}

/** `changes`, which save `entry`, with those that make, follow or drop its allocations. */
export async function withAllocations(store, entry, changes, wanted, format) {
  const context = withFind(await loadAllocations(store, entry.id));
  const { rows, dropped, problem } = allocate(entry, wanted, context);
  if (problem) throw invalid('allocation', describeProblem(problem, entry, context, format));
  const allocationIds = rows.map(({ record }) => record.id);
  // Another phone may have made allocations meanwhile. They outlast only an edit that they still fit.
  const { saved } = context;
  const isRedone = rows.length + dropped.length > 0 || TERMS.some((term) => entry[term] !== saved?.[term]);
  const replacesOthers = ({ record }) =>
    record.id === saved?.id && isRedone && [saved.kind, entry.kind].includes('income');
  // A member may touch a shared budget's move only while its entry is an income, hence the order.
  return [
    ...dropped.map(({ type, record }) => remove(type, record)),
    ...changes.map((change) => (replacesOthers(change) ? { ...change, allocationIds } : change)),
    ...rows.map(({ type, record }) => put(type, record)),
  ];
}
