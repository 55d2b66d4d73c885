import { keepPreviousData } from '@tanstack/react-query';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { useToday } from '../../shared/useToday.js';
import { likelyBill, listBillsOfCard, loadCardBill } from './api.js';
import { cardBillsDue, listCardBillsDue } from './dueSource.js';

const TYPES = cardBillsDue.types;

/** As due items. */
export const useUnpaidCardBills = () => useStoreQuery(['unpaid card bills'], TYPES, listCardBillsDue);

export const useBillsOfCard = (accountId, limit) =>
  useStoreQuery(
    ['card bills', accountId, limit],
    TYPES,
    (store) => listBillsOfCard(store, accountId, limit),
    {
      placeholderData: keepPreviousData,
    },
  );

export function useLikelyBill(accountId) {
  const today = useToday();
  const read = (store) => likelyBill(store, accountId, today);
  return useStoreQuery(['likely bill', accountId, today], ['account', 'entry'], read);
}

export const useCardBill = (id) =>
  useStoreQuery(['card bill', id], TYPES, (store) => loadCardBill(store, id));
