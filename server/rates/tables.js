// A table is what a bank published on one day: `{ day, rates: { USD: '1.1617', ... } }`.
import { isDay } from '#entities';

export const MAX_AGE_DAYS = 14;

const CODE = /^[A-Z]{3}$/;
const POSITIVE_DECIMAL = /^(?=.*[1-9])\d{1,12}(\.\d{1,20})?$/;

const matches = (pattern, value) => typeof value === 'string' && pattern.test(value);

/** A table from `[code, rate]` pairs, without those that are no rate. Null if nothing is left of it. */
export function tableOf(day, pairs) {
  const quoted = pairs.filter(([code, rate]) => matches(CODE, code) && matches(POSITIVE_DECIMAL, rate));
  return isDay(day) && quoted.length > 0 ? { day, rates: Object.fromEntries(quoted) } : null;
}

/**
 * What the newest day that has both currencies says of each, as `{ day, values: [base, quote] }`.
 * Two tables that share no day give the newest of each, under the older date.
 */
export function findPair(tablesNewestFirst, currencies, homeCurrency) {
  const [bases, quotes] = currencies.map((currency) =>
    tablesNewestFirst
      .map(({ day, rates }) => ({ day, value: currency === homeCurrency ? '1' : rates[currency] }))
      .filter(({ value }) => value),
  );
  if (bases.length === 0 || quotes.length === 0) return null;

  const quoteOn = (day) => quotes.find((quote) => quote.day === day);
  const base = bases.find(({ day }) => quoteOn(day)) ?? bases[0];
  const quote = quoteOn(base.day) ?? quotes[0];
  return { day: base.day < quote.day ? base.day : quote.day, values: [base.value, quote.value] };
}
