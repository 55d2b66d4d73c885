import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { locale } from '../../shared/format.js';
import { STORE_KEY } from '../../shared/store/context.js';
import { useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { listEntries, sumEntries } from './api.js';

const TYPES = ['entry', 'category'];

const allEntries = ({ pages }) => pages.flatMap(({ entries }) => entries);

/** The matching entries, newest first, a page at a time. */
export function useEntryPages(filter) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: [STORE_KEY, 'entry pages', filter],
    queryFn: ({ pageParam }) =>
      listEntries(store, { ...filter, locale, byPerson: true }, { after: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: allEntries,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { types: [...TYPES, 'loan'] },
  });
}

/** Whether a `useEntryPages` query shows its own filter's entries, and no longer the last one's. */
export const isAnswered = (query) => !query.isPending && !query.isPlaceholderData;

export const useLatestEntries = (filter, limit) =>
  useStoreQuery(
    ['latest entries', filter, limit],
    TYPES,
    async (store) => (await listEntries(store, filter, { limit })).entries,
  );

export const useEntrySums = (filter, options) =>
  useStoreQuery(['entry sums', filter], TYPES, (store) => sumEntries(store, { ...filter, locale }), options);

export const useRefundsOf = (id) =>
  useStoreQuery(['refunds', id], ['entry'], async (store) =>
    (await store.linkedTo([id], 'entry')).filter(({ refundOf }) => refundOf === id),
  );
