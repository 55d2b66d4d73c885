import { ESSENTIAL_TYPES } from '@household-budget/entities';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { loadReport, sumByMonth } from './api.js';

const TYPES = ['entry', ...ESSENTIAL_TYPES];

export const useReport = (filter, by) =>
  useStoreQuery(['report', filter, by], TYPES, (store) => loadReport(store, filter, by));

export const useMonthlySums = (filter) =>
  useStoreQuery(['monthly sums', filter], TYPES, (store) => sumByMonth(store, filter));
