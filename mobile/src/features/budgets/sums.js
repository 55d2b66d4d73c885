// What budgets ask of the database. A `watch` is `{ budget, coverage }`, and a standing also has a `period`.
import { JSON_LIST } from '../../shared/storage/connection.js';
import { ALL_CATEGORIES } from '../../shared/storage/dayTotals.js';
import { wherePostings } from '../entries/filter.js';

/** The `day_totals` categories to add (1) and to take away (-1). */
function termsOf({ only, except }) {
  if (only) return only.filter((id) => !except.includes(id)).map((id) => [id, 1]);
  return [[ALL_CATEGORIES, 1], ...except.map((id) => [id, -1])];
}

/** For each `{ coverage, currency, periods }`, what was spent in each of its periods. One statement for all. */
export async function spentByPeriod(store, asks) {
  const terms = asks.flatMap((ask, position) => termsOf(ask.coverage).map((term) => [position, ...term]));
  const columnsOf = ([position, categoryId]) => {
    const { currency, coverage, periods } = asks[position];
    const ranges = Object.fromEntries(periods.map(({ from, to }) => [from, to]));
    return [categoryId, currency, coverage.memberId, ranges];
  };
  const rows = await store.select(
    `WITH ask (term, category_id, currency, member_id, ranges) AS MATERIALIZED (
       SELECT key, value->>0, value->>1, value->>2, value->>3 FROM json_each(?)
     )
     SELECT (
       SELECT json_group_array((
         SELECT ifnull(sum(minor), 0) FROM day_totals t
         WHERE flow = 'spent' AND t.category_id = ask.category_id AND t.currency = ask.currency
           AND day BETWEEN period.key AND period.value AND (ask.member_id IS NULL OR t.member_id = ask.member_id)
       )) FROM json_each(ranges) period
     ) AS sums FROM ask ORDER BY term`,
    [JSON.stringify(terms.map(columnsOf))],
  );
  const amounts = asks.map(({ periods }) => periods.map(() => 0));
  terms.forEach(([position, , sign], term) =>
    JSON.parse(rows[term].sums).forEach((minor, index) => (amounts[position][index] += sign * minor)),
  );
  return amounts;
}

/** The spending from these accounts between two days, as postings. */
export const spendingFrom = async (store, accountIds, { from, to }) =>
  accountIds.length === 0
    ? []
    : store.select(
        `SELECT day AS date, category_id AS categoryId, member_id AS memberId, currency, minor FROM postings
         WHERE flow = 'spent' AND day BETWEEN ? AND ? AND account_id IN ${JSON_LIST}`,
        [from, to, JSON.stringify(accountIds)],
      );

/** The filter that lists the entries behind a standing's spending. */
export function entriesBehind({ budget, coverage: { memberId, only }, period: { from, to } }) {
  return {
    ...{ flow: 'spent', from, to, currency: budget.currency },
    ...(memberId && { memberId }),
    ...(only && (only.length > 0 ? { categoryIds: only } : { ids: [] })),
    ...(budget.exceptCategoryIds.length > 0 && { exceptCategoryIds: budget.exceptCategoryIds }),
  };
}

/** A standing's spending `byDay`, `byCategory` and `byMember`, the last two as `{ id, minor }`, largest first. */
export async function breakDown(store, standing, categories) {
  const [where, ...params] = wherePostings(entriesBehind(standing), categories);
  const sumsBy = (columns, groups) =>
    store.select(
      `SELECT ${columns}, sum(minor) AS minor FROM postings p WHERE ${where} GROUP BY ${groups} ORDER BY minor DESC`,
      params,
    );
  const paysBill = `EXISTS (
    SELECT 1 FROM links JOIN records ON records.id = target_id WHERE links.id = p.id AND type = 'plannedPayment'
  )`;
  const [byDay, byCategory, byMember] = await Promise.all([
    sumsBy(`day AS date, ${paysBill} AS isBill`, '1, 2'),
    sumsBy('category_id AS id', '1'),
    sumsBy('member_id AS id', '1'),
  ]);
  return { byDay, byCategory, byMember };
}
