import { addDays, monthOf, ratio } from '#entities';
import { MAX_AGE_DAYS, tableOf } from './tables.js';

// `mid` is a JSON number, and String() would write the smallest with an exponent.
const DECIMAL = new Intl.NumberFormat('en-US', { useGrouping: false, maximumFractionDigits: 20 });

const decimalOf = (mid) => (typeof mid === 'number' ? DECIMAL.format(mid) : null);

const parse = (text) =>
  JSON.parse(text).map(({ effectiveDate, rates }) =>
    tableOf(
      effectiveDate,
      rates.map(({ code, mid }) => [code, decimalOf(mid)]),
    ),
  );

/** One request serves every day of a month, with the weeks before it that its first days fall back on. */
function filesFor(series, day, today) {
  const tables = `exchangerates/tables/${series.at(-1)}`;
  const month = monthOf(day);
  const from = addDays(month.from, -MAX_AGE_DAYS);
  const isOver = month.to < today;
  const range = {
    key: `${tables}/${month.from}`,
    // The bank refuses a range that ends in the future.
    path: `${tables}/${from}/${isOver ? month.to : today}/?format=json`,
    completeUntil: isOver ? month.to : undefined,
  };
  return [range, { path: `${tables}/?format=json` }];
}

/** The National Bank of Poland quotes złoty per unit: major currencies daily in table A, the rest weekly in B. */
export const NBP = {
  source: 'NBP',
  homeCurrency: 'PLN',
  firstDay: '2002-01-02',
  series: ['NBP-A', 'NBP-B'],
  filesFor,
  parse,
  crossRate: (base, quote) => ratio(base, quote),
};
