import { ESSENTIAL_TYPES, foldText, memoize } from '@household-budget/entities';

// A sort would fold each name many times over.
const foldName = memoize(foldText);

export const byName = (a, b) => {
  const [first, second] = [a, b].map((record) => foldName(record.name ?? record.displayName));
  return first < second ? -1 : Number(first > second);
};

/** The records that every screen needs, as plain data. Null before the first pull. */
export async function loadDirectoryRecords(store) {
  const [me, [household], ...lists] = await Promise.all([store.me(), ...ESSENTIAL_TYPES.map(store.all)]);
  if (!me || !household) return null;
  const [members, accounts, categories] = lists.map((list) => list.sort(byName));
  return { me, household, members, accounts, categories };
}

/** Adds `find(id)`, and `activeMembers`: those who have not left. */
export function directoryOf(records) {
  const { members, accounts, categories } = records;
  const byId = new Map([...members, ...accounts, ...categories].map((record) => [record.id, record]));
  return { ...records, activeMembers: members.filter(({ leftAt }) => !leftAt), find: (id) => byId.get(id) };
}

export const loadDirectory = async (store) => directoryOf(await loadDirectoryRecords(store));

/** The directory with one more record to `find`, saved or not. */
export const including = (record, directory) =>
  record ? { ...directory, find: (id) => (id === record.id ? record : directory.find(id)) } : directory;
