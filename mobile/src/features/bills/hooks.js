import { keepPreviousData } from '@tanstack/react-query';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { useToday } from '../../shared/useToday.js';
import { listSettled, listUnpaid, listUpcomingSpending, loadBill } from './api.js';

const TYPES = ['plannedPayment', 'entry'];

export const useUnpaidBills = () => useStoreQuery(['unpaid bills'], TYPES, listUnpaid);

export const useSettledBills = (limit) =>
  useStoreQuery(['settled bills', limit], TYPES, (store) => listSettled(store, limit), {
    placeholderData: keepPreviousData,
  });

export const useBill = (id) => useStoreQuery(['bill', id], TYPES, (store) => loadBill(store, id));

/** A query for `{ date, accountId, categoryId, memberId, currency, minor }` items: spending that is still to come. */
export function useUpcomingSpending({ from, to }) {
  const range = { from, to, today: useToday() };
  const read = (store) => listUpcomingSpending(store, range);
  return useStoreQuery(['upcoming spending', range], [...TYPES, 'account'], read);
}
