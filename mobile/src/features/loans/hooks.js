import { including } from '../../shared/store/directory.js';
import { nullUnless, useDirectory, useRecord, useStoreQuery } from '../../shared/store/hooks.js';
import { useToday } from '../../shared/useToday.js';
import { loadDealings, loadLoans } from './api.js';

const TYPES = ['loan', 'entry'];

export function useLoans() {
  const today = useToday();
  return useStoreQuery(['loans', today], TYPES, (store) => loadLoans(store, today));
}

/** A loan, with all that passed between the household and its person. Null without a `loanId`. */
export function useDealings(loanId) {
  const today = useToday();
  return useStoreQuery(
    ['dealings', loanId, today],
    TYPES,
    (store) => loadDealings(store, loanId, today),
    nullUnless(loanId),
  );
}

/** For suggestions and cautions, which can do without until it loads. */
export const useLoanRecords = () =>
  useStoreQuery(['loan records'], ['loan'], (store) => store.all('loan')).data ?? [];

/** The directory, with a `find` that also knows the loan of `entry` if the reader sees it. */
export function useDirectoryFor(entry) {
  return including(useRecord('loan', entry.loanId).data, useDirectory());
}
