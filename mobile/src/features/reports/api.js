// Every figure is a sum of postings, and carries the filter that lists its entries.
import { ESSENTIAL_TYPES, givingCategoryIds, sum, totalsByCurrency } from '@household-budget/entities';
import { currenciesOf } from '../../shared/storage/dayTotals.js';
import { directoryOf } from '../../shared/store/directory.js';
import { NO_CATEGORY, wherePostings } from '../entries/filter.js';
import { DIMENSIONS } from './dimensions.js';

async function selectSums(store, filter, categories, { key, label = 'NULL', join = '', only = 'TRUE' }) {
  const [where, ...params] = wherePostings(filter, categories);
  return store.select(
    `SELECT currency, key, minor, ${label} AS label FROM (
       SELECT p.currency, ${key} AS key, sum(p.minor) AS minor ${join && ', max(p.id) AS entry_id'}
       FROM postings p ${join} WHERE ${only} AND ${where} GROUP BY 2, 1
     )`,
    params,
  );
}

/** The same sums by category, from the daily totals: a few short runs of rows, and nothing to sort. */
function selectCategoryTotals(store, { flow, from, to }, { accounts, categories }) {
  const categoryIds = [NO_CATEGORY, ...categories.map(({ id }) => id)];
  return store.select(
    `WITH sums AS MATERIALIZED (
       SELECT currency.value AS currency, category.value AS key, (
         SELECT sum(minor) FROM day_totals t
         WHERE flow = ? AND category_id = category.value AND day BETWEEN ? AND ? AND t.currency = currency.value
       ) AS minor FROM json_each(?) category, json_each(?) currency
     ) SELECT * FROM sums WHERE minor NOT NULL`,
    [flow, from, to, JSON.stringify(categoryIds), JSON.stringify(currenciesOf(accounts))],
  );
}

const isWholePeriod = ({ flow, from, to, ...narrowing }) => Object.keys(narrowing).length === 0;

/** The part of each sum that is giving. A giving category's whole sum is, so only flagged entries are read. */
async function givingAmong(sums, store, filter, by, categories) {
  if (by !== 'category')
    return selectSums(store, { ...filter, givingOnly: true }, categories, DIMENSIONS[by]);
  const givingIds = givingCategoryIds(categories);
  const isGiving = ({ key }) => givingIds.includes(key);
  const flagged = await selectSums(store, filter, categories, {
    ...DIMENSIONS.category,
    only: 'p.is_giving = 1',
  });
  return [...sums.filter(isGiving), ...flagged.filter((each) => !isGiving(each))];
}

function rowsOf(filter, sums, givingSums, describe) {
  const { currency } = filter;
  const rows = new Map();
  const addTo = (field) => (each) => {
    const { id, title, icon, narrowing } = describe(each);
    if (!rows.has(id))
      rows.set(id, { id, title, icon, minor: 0, givingMinor: 0, filter: { ...filter, ...narrowing } });
    rows.get(id)[field] += each.minor;
  };
  sums.filter((each) => each.currency === currency).forEach(addTo('minor'));
  givingSums.filter((each) => each.currency === currency).forEach(addTo('givingMinor'));
  return [...rows.values()].sort((a, b) => b.minor - a.minor);
}

/**
 * Spending or income (`filter.flow`) `by` one of DIMENSIONS, as `{ currency, minor, givingMinor, filter, rows }`
 * for each currency. A row is `{ id, title, icon, minor, givingMinor, filter }`, and the largest is first.
 */
export async function loadReport(store, filter, by) {
  // Not `loadDirectory`, whose sorting by name would take as long as the sums.
  const [[household], members, accounts, categories] = await Promise.all(ESSENTIAL_TYPES.map(store.all));
  const directory = directoryOf({ members, accounts, categories });
  const dimension = DIMENSIONS[by];
  const sums =
    by === 'category' && isWholePeriod(filter)
      ? await selectCategoryTotals(store, filter, directory)
      : await selectSums(store, filter, categories, dimension);
  const givingSums = filter.flow === 'spent' ? await givingAmong(sums, store, filter, by, categories) : [];
  const describe = (each) => dimension.describe(each, directory, filter);

  return totalsByCurrency(sums, household.baseCurrency).map(({ currency, minor }) => {
    const inCurrency = { ...filter, currency };
    const rows = rowsOf(inCurrency, sums, givingSums, describe);
    const givingMinor = sum(rows.map((row) => row.givingMinor));
    return { currency, minor, givingMinor, filter: inCurrency, rows };
  });
}

/** `{ currency, key, minor }` for each month that has any, where `key` is its first day. */
export const sumByMonth = async (store, filter) =>
  selectSums(store, filter, await store.all('category'), { key: `substr(p.day, 1, 8) || '01'` });
