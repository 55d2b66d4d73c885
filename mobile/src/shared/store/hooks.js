import { ESSENTIAL_TYPES } from '@household-budget/entities';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useMemo, useState } from 'react';
import { useStoredValue } from '../config/preferences.js';
import { DirectoryContext, STORE_KEY, StoreContext } from './context.js';
import { directoryOf, loadDirectoryRecords } from './directory.js';

export const useStore = () => useContext(StoreContext);

/** `{ me, household, members, activeMembers, accounts, categories, find }`, always loaded inside a household. */
export const useDirectory = () => useContext(DirectoryContext);

const PENDING = { data: undefined, isPending: true, isError: false };

/**
 * Runs `read(store)`, and again whenever a record of one of `types` changes. What opens while it runs
 * again waits for the new answer, since a form would start from the old one and save it back.
 */
export function useStoreQuery(key, types, read, options) {
  const [store, client] = [useStore(), useQueryClient()];
  const queryKey = [STORE_KEY, ...key];
  const [outdatedAt] = useState(() => {
    const cached = client.getQueryState(queryKey);
    return cached?.isInvalidated && cached.dataUpdatedAt;
  });
  const query = useQuery({ queryKey, queryFn: () => read(store), meta: { types }, ...options });
  return outdatedAt && query.dataUpdatedAt === outdatedAt && !query.isError ? PENDING : query;
}

/** A feature's `(store, ...args)` function as `(...args)`. */
export function useStoreAction(action) {
  const store = useStore();
  return (...args) => action(store, ...args);
}

/** Options that make a query null from its first render when there is no `id` to read by. */
export const nullUnless = (id) => (id ? undefined : { enabled: false, initialData: null });

/** One record, or null when there is no `id` or this reader does not have it. */
export const useRecord = (type, id) =>
  useStoreQuery([type, id], [type], (store) => store.get(id), nullUnless(id));

/** `{ mayChange, mayDelete }`, both false while `isPending`. */
export function usePermissions(type, id) {
  const read = (store) => store.permissionsOf(id);
  const { data } = useStoreQuery(['permissions', id], [type, 'account', 'member'], read, {
    enabled: Boolean(id),
  });
  return data ?? { mayChange: false, mayDelete: false, isPending: true };
}

/** `[value, set, isLoaded]`, kept encrypted for this person on this device until they sign out. */
export function usePersonal(name, fallback) {
  const { vault } = useStore();
  const key = `personal/${name}`;
  const access = { read: () => vault.get(key), write: (value) => vault.set(key, value) };
  return useStoredValue([STORE_KEY, key], access, fallback);
}

export function useLoadDirectory() {
  const { data, error, isPending } = useStoreQuery(['directory'], ESSENTIAL_TYPES, loadDirectoryRecords);
  return { directory: useMemo(() => data && directoryOf(data), [data]), error, isPending };
}
