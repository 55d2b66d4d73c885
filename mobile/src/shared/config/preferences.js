import { useQuery, useQueryClient } from '@tanstack/react-query';
import { device } from './device.js';

/** `[value, set, isLoaded]` for a small stored value. It is `fallback` until loaded and when unset. */
export function useStoredValue(queryKey, { read, write }, fallback) {
  const client = useQueryClient();
  const { data, isPending } = useQuery({ queryKey, queryFn: read, gcTime: Infinity });
  function set(value) {
    client.setQueryData(queryKey, value);
    return write(value);
  }
  return [data ?? fallback, set, !isPending];
}

/** A choice about this device, such as its theme. It is not encrypted, and outlives signing out. */
export function usePreference(name, fallback) {
  const key = `preference/${name}`;
  const read = async () => JSON.parse(await device.storage.getItem(key));
  const write = (value) => device.storage.setItem(key, JSON.stringify(value));
  return useStoredValue([key], { read, write }, fallback);
}
