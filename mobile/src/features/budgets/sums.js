// What budgets ask of the database. A `watch` is `{ budget, coverage }`, and a standing also has a `period`.
import { JSON_LIST } from '../../shared/storage/connection.js';
import { ALL_CATEGORIES } from '../../shared/storage/dayTotals.js';
import { wherePostings } from '../entries/filter.js';

/** All that coverage needs to know of the categories, at a fraction of the cost of reading them. */
export const childCategories = (store) =>
  store.select(
    `SELECT id, body->>'parentId' AS parentId FROM records
     WHERE type = 'category' AND type != 'entry' AND parentId NOT NULL`,
  );

/** The `day_totals` categories to add (1) and to take away (-1). */
function termsOf({ only, except }) {
  if (only) return only.filter((id) => !except.includes(id)).map((id) => [id, 1]);
  return [[ALL_CATEGORIES, 1], ...except.map((id) => [id, -1])];
}

/** What was spent in each of `periods`, in the budget's currency. */
export async function spentByPeriod(store, { budget, coverage }, periods) {
  const amounts = periods.map(() => 0);
  if (periods.length === 0) return amounts;
  const ranges = JSON.stringify(Object.fromEntries(periods.map(({ from, to }) => [from, to])));
  const members = coverage.memberId ? [coverage.memberId] : [];
  const terms = await store.select(
    `SELECT term.value AS sign, (
       SELECT json_group_array((
         SELECT ifnull(sum(minor), 0) FROM day_totals
         WHERE flow = 'spent' AND category_id = term.key AND currency = ?
           AND day BETWEEN period.key AND period.value ${members.length > 0 ? 'AND member_id = ?' : ''}
       )) FROM json_each(?) period
     ) AS sums FROM json_each(?) term`,
    [budget.currency, ...members, ranges, JSON.stringify(Object.fromEntries(termsOf(coverage)))],
  );
  for (const { sign, sums } of terms) {
    JSON.parse(sums).forEach((minor, position) => (amounts[position] += sign * minor));
  }
  return amounts;
}

/** For each standing, what was spent in its period as `{ currency, minor }` items. One statement for all. */
export async function spentByCurrency(store, standings, currencies) {
  const asks = standings.flatMap(({ coverage, period }, position) =>
    termsOf(coverage).map(([id, sign]) => [position, id, sign, coverage.memberId, period.from, period.to]),
  );
  const rows = await store.select(
    `WITH ask (position, category_id, sign, member_id, first, last) AS MATERIALIZED (
       SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5 FROM json_each(?)
     )
     SELECT position, code.value AS currency, sum(sign * (
       SELECT sum(minor) FROM day_totals t
       WHERE flow = 'spent' AND t.category_id = ask.category_id AND t.currency = code.value
         AND day BETWEEN first AND last AND (ask.member_id IS NULL OR t.member_id = ask.member_id)
     )) AS minor FROM ask, json_each(?) code GROUP BY 1, 2`,
    [JSON.stringify(asks), JSON.stringify(currencies)],
  );
  const totals = standings.map(() => []);
  for (const { position, currency, minor } of rows) if (minor) totals[position].push({ currency, minor });
  return totals;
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
  return {
    byDay: await sumsBy(`day AS date, ${paysBill} AS isBill`, '1, 2'),
    byCategory: await sumsBy('category_id AS id', '1'),
    byMember: await sumsBy('member_id AS id', '1'),
  };
}
