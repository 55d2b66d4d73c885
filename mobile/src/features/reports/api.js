// Every figure is a sum over `wherePostings(filter)`, and carries the filter that lists its entries.
import { sum, totalsByCurrency } from '@household-budget/entities';
import { loadDirectory } from '../../shared/store/directory.js';
import { wherePostings } from '../entries/filter.js';
import { DIMENSIONS } from './dimensions.js';

async function selectSums(store, filter, categories, { key, label = 'NULL', join = '' }) {
  const [where, ...params] = wherePostings(filter, categories);
  return store.select(
    `SELECT currency, key, minor, ${label} AS label FROM (
       SELECT p.currency, ${key} AS key, sum(p.minor) AS minor ${join && ', max(p.id) AS entry_id'}
       FROM postings p ${join} WHERE ${where} GROUP BY 2, 1
     )`,
    params,
  );
}

function rowsOf(currency, sums, givingSums, describe) {
  const rows = new Map();
  const addTo = (field) => (each) => {
    const { id, narrowing, ...about } = describe(each);
    if (!rows.has(id)) rows.set(id, { id, ...about, narrowing, minor: 0, givingMinor: 0 });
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
  const directory = await loadDirectory(store);
  const { household, categories } = directory;
  const dimension = DIMENSIONS[by];
  const [sums, givingSums] = await Promise.all([
    selectSums(store, filter, categories, dimension),
    filter.flow === 'spent' ? selectSums(store, { ...filter, givingOnly: true }, categories, dimension) : [],
  ]);
  const describe = (each) => dimension.describe(each, directory, filter);

  return totalsByCurrency(sums, household.baseCurrency).map(({ currency, minor }) => {
    const rows = rowsOf(currency, sums, givingSums, describe).map(({ narrowing, ...row }) => ({
      ...row,
      filter: { ...filter, currency, ...narrowing },
    }));
    const givingMinor = sum(rows.map((row) => row.givingMinor));
    return { currency, minor, givingMinor, filter: { ...filter, currency }, rows };
  });
}

/** `{ currency, key, minor }` for each month that has any, where `key` is its first day. */
export const sumByMonth = async (store, filter) =>
  selectSums(store, filter, await store.all('category'), { key: `substr(p.day, 1, 8) || '01'` });
