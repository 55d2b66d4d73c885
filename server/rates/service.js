import { addDays } from '#entities';
import { ECB } from './ecb.js';
import { createFetcher } from './fetcher.js';
import { NBP } from './nbp.js';
import { createRateStore } from './store.js';
import { findPair, MAX_AGE_DAYS } from './tables.js';

const BANKS = [ECB, NBP];

export const SOURCES = BANKS.map(({ source }) => source);

/** Reference rates from the banks in `urls` (by source; empty is off). `now` gives milliseconds. */
export function createRates({ db, urls, now, log, patience }) {
  const store = createRateStore(db);
  const banks = BANKS.filter(({ source }) => urls[source]).map((bank) => ({
    ...bank,
    fetcher: createFetcher({ bank, baseUrl: urls[bank.source], store, now, log, patience }),
  }));

  /** A later series is fetched only for a currency that the earlier ones lack. */
  async function pairFrom(bank, currencies, day, today) {
    const covered = [];
    let slow = false;
    for (const series of bank.series) {
      const stored = await store.tablesBetween([series], day, day);
      if (stored.length === 0 && !slow) ({ slow } = await bank.fetcher.cover(series, day, today));
      covered.push(series);
      const tables = await store.tablesBetween(covered, addDays(day, -MAX_AGE_DAYS), day);
      const pair = findPair(tables, currencies, bank.homeCurrency);
      if (pair) return pair;
    }
    return null;
  }

  return {
    /** Units of `quote` per unit of `base` in force on `date`, with the day it was published. Or null. */
    async find({ base, quote, date, source }) {
      const today = new Date(now()).toISOString().slice(0, 10);
      const day = date && date < today ? date : today;
      const preferredFirst = banks.toSorted((a, b) => (b.source === source) - (a.source === source));

      for (const bank of preferredFirst.filter(({ firstDay }) => firstDay <= day)) {
        const pair = await pairFrom(bank, [base, quote], day, today);
        if (pair)
          return { base, quote, rate: bank.crossRate(...pair.values), date: pair.day, source: bank.source };
      }
      return null;
    },

    close: () => Promise.all(banks.map(({ fetcher }) => fetcher.close())),
  };
}
