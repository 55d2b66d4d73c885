import { daysBetween } from '@household-budget/entities';
import { endpoints } from '../../shared/api/endpoints.js';

const TIMEOUT_MS = 10_000;
const FRESH_DAYS = 14;

/**
 * The reference rate for a day, as `{ rate, date, source }`, or null. Offline, the last one fetched
 * serves while it is fresh. `source` names the bank to ask first.
 */
export async function fetchRate(store, { base, quote, date, source }) {
  const key = `rate/${base}/${quote}`;
  try {
    const rate = await store.api.get(endpoints.rates, {
      params: { base, quote, date, source },
      timeout: TIMEOUT_MS,
    });
    await store.vault.set(key, rate);
    return rate;
  } catch {
    const last = await store.vault.get(key);
    const age = last && daysBetween(last.date, date);
    return last && age >= 0 && age <= FRESH_DAYS ? last : null;
  }
}
