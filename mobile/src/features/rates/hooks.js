import { usePreference } from '../../shared/config/preferences.js';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { fetchRate } from './api.js';

/** 'ECB' or 'NBP' for the bank to ask first, or 'manual' to ask none. */
export const useRateSource = () => usePreference('rateSource', 'ECB');

/** Reference rates from each of `bases` to `quote`, in order, with null where there is none. */
export function useRates(bases, quote, date) {
  const [source] = useRateSource();
  const rateFor = (store, base) =>
    source === 'manual' || !date ? null : fetchRate(store, { base, quote, date, source });
  const read = (store) => Promise.all(bases.map((base) => rateFor(store, base)));
  return useStoreQuery(['rates', bases, quote, date, source], [], read, { staleTime: 0, gcTime: 0 });
}
