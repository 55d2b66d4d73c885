import { countedIn, mayCreate } from '@household-budget/entities';
import { keepPreviousData } from '@tanstack/react-query';
import { useDirectory, useStoreQuery } from '../../shared/store/hooks.js';
import { useToday } from '../../shared/useToday.js';
import { useUpcomingSpending } from '../bills/hooks.js';
import { listBudgets, loadBudget, lookBack, spanOf } from './api.js';

const TYPES = ['budget', 'budgetMove', 'entry', 'category', 'account'];

/** Takes the options of `listBudgets`. */
export const useBudgets = (day, options = {}) =>
  useStoreQuery(['budgets', day, options], TYPES, (store) => listBudgets(store, day, options));

export const useBudget = (id, day) =>
  useStoreQuery(['budget standing', id, day], TYPES, (store) => loadBudget(store, id, day), {
    placeholderData: (previous) => (previous?.budget.id === id ? previous : undefined),
  });

export const useLookBack = (budget, today) =>
  useStoreQuery(['budget look back', budget, today], TYPES, (store) => lookBack(store, budget, today), {
    placeholderData: keepPreviousData,
  });

/** A function from one of `standings` to the unpaid bills that will count in it. */
export function useBillsToCome(standings) {
  const today = useToday();
  const span = spanOf([{ from: today, to: today }, ...standings.map(({ period }) => period)]);
  const { data: bills = [] } = useUpcomingSpending(span);
  return (standing) => countedIn(standing, bills);
}

/** A function that says whether the reader may keep a budget like this one. */
export function useMayKeep() {
  const { me, find } = useDirectory();
  return (budget) => mayCreate('budget', { ownerMemberId: me.id, ...budget }, me, find);
}
