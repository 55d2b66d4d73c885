import { purchaseOf } from '@household-budget/entities';
import { useState } from 'react';
import { useDirectory, useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { errorMessage } from '../../shared/ui/errorMessage.js';
import { useToast } from '../../shared/ui/index.js';
import { likeliestAccounts } from '../accounts/choices.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { changeItem, finishChanges, listItems, listShoppingLists } from './api.js';
import { PurchaseNotices } from './PurchaseNotices.js';

export const useShoppingLists = () =>
  useStoreQuery(['shoppingLists'], ['shoppingList', 'listItem'], listShoppingLists);

/** A list's `query`, and `toggle(item)`, whose tick shows in the query's data before it is stored. */
export function useItems(listId) {
  const [store, toast] = [useStore(), useToast()];
  const query = useStoreQuery(['listItems', listId], ['listItem'], () => listItems(store, listId));
  const [ticks, setTicks] = useState([]);

  function toggle({ id, checked }) {
    const tick = { id, checked: !checked };
    setTicks((pending) => [...pending, tick]);
    changeItem(store, id, { checked: tick.checked })
      .then(() => query.refetch())
      .catch((error) => toast(errorMessage(error), { tone: 'negative' }))
      .finally(() => setTicks((pending) => pending.filter((other) => other !== tick)));
  }

  const latest = new Map(ticks.map((tick) => [tick.id, tick]));
  const data = query.data?.map((item) => ({ ...item, ...latest.get(item.id) }));
  return { query: { ...query, data }, toggle };
}

/** Opens one expense form for the `bought` items. A personal list starts on a personal account, if there is one. */
export function useFinish(list) {
  const [store, directory, openForm] = [useStore(), useDirectory(), useOpenEntryForm()];
  const personal = likeliestAccounts(directory).find(
    ({ visibility, currency }) =>
      list.visibility === 'private' && visibility !== 'shared' && currency === list.currency,
  );
  return (bought) =>
    openForm({
      entry: { ...purchaseOf(bought, list.currency), accountId: personal?.id },
      notice: (entry) => <PurchaseNotices list={list} entry={entry} />,
      prepare: (expense) => finishChanges(store, expense, bought),
    });
}
