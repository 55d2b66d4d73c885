// One filter serves lists and sums, so that a figure and the entries behind it always agree.
//
// On the entry: text, kind, accountIds, tag, shop, withoutShop, ids.
// On both: memberId, currency, from, to.
// On its postings: flow ('spent', 'earned', 'inKind'), categoryIds and exceptCategoryIds (with their
// children; NO_CATEGORY stands for uncategorised money), givingOnly.
import {
  foldText,
  givingCategoryIds,
  LOAN_KINDS,
  parseDecimal,
  withChildren,
} from '@household-budget/entities';
import { JSON_LIST } from '../../shared/storage/connection.js';

export const NO_CATEGORY = 'none';

const CATEGORY = `ifnull(p.category_id, '${NO_CATEGORY}')`;

/** Joins `[sql, ...params]` conditions, skipping any that is not a list. */
export function allOf(conditions) {
  const used = conditions.filter(Array.isArray);
  return [used.map(([sql]) => sql).join(' AND ') || 'TRUE', ...used.flatMap(([, ...params]) => params)];
}

const among = (column, values) => values?.length > 0 && [`${column} IN ${JSON_LIST}`, JSON.stringify(values)];

/** A word matches as text, or as the number that it spells: "12,50" finds 12.50. */
function matching(word, locale) {
  const number = parseDecimal(word, { locale }).value;
  if (!number || number === word) return ['instr(e.search, ?)', word];
  return ['(instr(e.search, ?) OR instr(e.search, ?))', word, number];
}

const sharedConditions = (table, { memberId, currency, from, to }) => [
  memberId && [`${table}.member_id = ?`, memberId],
  currency && [`${table}.currency = ?`, currency],
  from && [`${table}.day >= ?`, from],
  to && [`${table}.day <= ?`, to],
];

const entryConditions = ({ text = '', locale, kind, tag, shop, withoutShop, ids }) => [
  ...(foldText(text).match(/\S+/g) ?? []).slice(0, 20).map((word) => matching(word, locale)),
  kind && among('e.kind', kind === 'loan' ? LOAN_KINDS : [kind]),
  tag && ['EXISTS (SELECT 1 FROM json_each(e.tag_keys) WHERE value = ?)', foldText(tag)],
  shop && ['e.shop_key = ?', foldText(shop)],
  withoutShop && ['e.shop_key IS NULL'],
  ids && [`e.id IN ${JSON_LIST}`, JSON.stringify(ids)],
];

function postingConditions({ flow, categoryIds = [], exceptCategoryIds = [], givingOnly }, categories) {
  const excepted = among(CATEGORY, withChildren(exceptCategoryIds, categories));
  return [
    flow && ['p.flow = ?', flow],
    among(CATEGORY, withChildren(categoryIds, categories)),
    excepted && [`NOT ${excepted[0]}`, excepted[1]],
    givingOnly && [
      `p.flow != 'earned' AND (p.is_giving OR p.category_id IN ${JSON_LIST})`,
      JSON.stringify(givingCategoryIds(categories)),
    ],
  ];
}

function wrapped(template, conditions) {
  if (!conditions.some(Array.isArray)) return null;
  const [sql, ...params] = allOf(conditions);
  return [template(sql), ...params];
}

/** `[sql, ...params]` that picks from `entries e`. The caller deals with `accountIds`, which has two sides. */
export const whereEntries = (filter, categories) =>
  allOf([
    ...sharedConditions('e', filter),
    ...entryConditions(filter),
    wrapped(
      (sql) => `EXISTS (SELECT 1 FROM postings p INDEXED BY postings_by_entry WHERE p.id = e.id AND ${sql})`,
      postingConditions(filter, categories),
    ),
  ]);

/** `[sql, ...params]` that picks from `postings p`: only the matching parts of a split. */
export const wherePostings = (filter, categories) =>
  allOf([
    ...sharedConditions('p', filter),
    among('p.account_id', filter.accountIds),
    ...postingConditions(filter, categories),
    wrapped((sql) => `p.id IN (SELECT id FROM entries e WHERE ${sql})`, entryConditions(filter)),
  ]);
