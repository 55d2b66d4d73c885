import { keepPreviousData } from '@tanstack/react-query';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { daysWithEntries } from './api.js';

export const useDaysWithEntries = (range) =>
  useStoreQuery(['days with entries', range], ['entry'], (store) => daysWithEntries(store, range), {
    placeholderData: keepPreviousData,
  });
