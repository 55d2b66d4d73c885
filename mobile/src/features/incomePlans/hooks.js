import { useStoreQuery } from '../../shared/store/hooks.js';
import { loadAllocations, loadPlanning, withFind } from './api.js';

const PLANNING_TYPES = ['incomePlan', 'pocket', 'budget', 'account', 'member'];

export const usePlanning = () =>
  useStoreQuery(['planning'], PLANNING_TYPES, loadPlanning, { select: withFind });

/** What `allocate` needs to know of a saved entry, or without an id of a new one. */
export const useAllocations = (entryId) =>
  useStoreQuery(
    ['allocations', entryId],
    [...PLANNING_TYPES, 'entry', 'pocketMove', 'budgetMove'],
    (store) => loadAllocations(store, entryId),
    { select: withFind },
  );
