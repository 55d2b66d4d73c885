import { useEffect } from 'react';
import { useDirectory, useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { useForm } from '../../shared/ui/index.js';
import { accountsToRecordOn } from '../accounts/choices.js';
import { offeredCategories } from '../categories/labels.js';
import { loadHabits, usualAt } from './api.js';

export const useHabits = () => useStoreQuery(['habits'], ['entry'], loadHabits);

/** Fills in the usual category and account for the shop, where the person has not chosen their own. */
export function useShopHabit() {
  const store = useStore();
  const directory = useDirectory();
  const { values, setValues } = useForm();
  const { shop, kind, chosen } = values;

  useEffect(() => {
    if (!shop.trim() || (chosen.categoryId && chosen.accountId)) return undefined;
    let isCurrent = true;
    usualAt(store, shop, kind).then((usual) => {
      const category = offeredCategories(directory, kind).find(({ id }) => id === usual.categoryId);
      const account = accountsToRecordOn(directory).find(({ id }) => id === usual.accountId);
      if (!isCurrent) return;
      setValues((current) => {
        // An amount that was typed in one currency must not turn into another.
        const keepsCurrency = account?.currency === directory.find(current.accountId)?.currency;
        return {
          ...current,
          ...(category && !chosen.categoryId && { categoryId: category.id }),
          ...(account && !chosen.accountId && keepsCurrency && { accountId: account.id }),
        };
      });
    });
    return () => (isCurrent = false);
  }, [store, directory, shop, kind, chosen, setValues]);
}
