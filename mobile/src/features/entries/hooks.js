import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { locale } from '../../shared/format.js';
import { STORE_KEY } from '../../shared/store/context.js';
import { useStore, useStoreQuery } from '../../shared/store/hooks.js';
import { listEntries, sumEntries } from './api.js';

const TYPES = ['entry', 'category'];

const joinPages = ({ pages }) => ({
  filter: pages[0].filter,
  entries: pages.flatMap(({ entries }) => entries),
});

/** `{ filter, entries }`, newest first, a page at a time. The last filter's stay until the next one's are read. */
export function useEntryPages(filter) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: [STORE_KEY, 'entry pages', filter],
    queryFn: async ({ pageParam }) => ({
      filter,
      ...(await listEntries(store, { ...filter, locale, byPerson: true }, { after: pageParam })),
    }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { types: [...TYPES, 'loan'] },
  });
}

export const useLatestEntries = (filter, limit) =>
  useStoreQuery(
    ['latest entries', filter, limit],
    TYPES,
    async (store) => (await listEntries(store, filter, { limit })).entries,
  );

export const useEntrySums = (filter) =>
  useStoreQuery(['entry sums', filter], TYPES, (store) => sumEntries(store, { ...filter, locale }));

export const useRefundsOf = (id) =>
  useStoreQuery(['refunds', id], ['entry'], async (store) =>
    (await store.linkedTo([id], 'entry')).filter(({ refundOf }) => refundOf === id),
  );
