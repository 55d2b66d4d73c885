import { invalid, purchaseIdOf } from '@household-budget/entities';
import { put, remove } from '../../shared/store/changes.js';
import { byName } from '../../shared/store/directory.js';

/** Every list that the reader gets, with its `items`. */
export async function listShoppingLists(store) {
  const [lists, items] = await Promise.all([store.all('shoppingList'), store.all('listItem')]);
  return lists
    .sort(byName)
    .map((list) => ({ ...list, items: items.filter(({ listId }) => listId === list.id) }));
}

/** By name, ticked or not, so that nothing moves under a thumb. */
export const listItems = async (store, listId) =>
  (await store.linkedTo([listId], 'listItem')).sort((a, b) => byName(a, b) || (a.id < b.id ? -1 : 1));

export const addItem = (store, item) => store.save([put('listItem', item)], { label: item.name });

/** Changes only `fields` of the item as it is now, so that a tick keeps a price that has just arrived. */
export async function changeItem(store, id, fields) {
  const item = await store.get(id);
  if (!item) throw invalid(undefined, 'This item has left the list.');
  await store.save([put('listItem', { ...item, ...fields })], { label: item.name });
}

/** The Save that records `expense` and takes the `bought` items off their list. */
export async function finishChanges(store, expense, bought) {
  const remaining = await store.getMany(bought.map(({ id }) => id));
  if (remaining.length === 0) {
    throw invalid(undefined, 'These items have left the list. Someone else may have recorded them already.');
  }
  const purchase = { ...put('entry', { ...expense, id: purchaseIdOf(expense, bought) }), onlyIfNew: true };
  return { changes: [purchase, ...remaining.map((item) => remove('listItem', item))], mayLose: true };
}
