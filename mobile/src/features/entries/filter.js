// One filter serves lists and sums, so that a figure and the entries behind it always agree.
//
// On the entry: text, kind, accountIds, tag, shop, withoutShop, ids.
// With byPerson, text also finds a loan's entries by the loan's person.
// On both: memberId, currency, from, to.
// On its postings: flow ('spent', 'earned', 'inKind'), categoryIds and exceptCategoryIds (with their
// children; NO_CATEGORY stands for uncategorised money), givingOnly.
import {
  foldText,
  givingCategoryIds,
  LOAN_KINDS,
  parseDecimal,
  personKeyOf,
  withChildren,
} from '@household-budget/entities';
import { JSON_LIST } from '../../shared/storage/connection.js';
import { ALL_FLOWS, AMONG_ENTRIES, ENTRY_KEY, keyIn } from '../../shared/storage/indexes.js';

export const NO_CATEGORY = 'none';

const CURRENCY_SIGN = /^\p{Sc}|\p{Sc}$/u;

const CATEGORY = `ifnull(p.category_id, '${NO_CATEGORY}')`;

function joined(operator, conditions) {
  const used = conditions.filter(Array.isArray);
  return [used.map(([sql]) => sql).join(operator) || 'TRUE', ...used.flatMap(([, ...params]) => params)];
}

/** Joins `[sql, ...params]` conditions, skipping any that is not a list. */
export const allOf = (conditions) => joined(' AND ', conditions);

const among = (column, values) => values?.length > 0 && [`${column} IN ${JSON_LIST}`, JSON.stringify(values)];

/** A word matches as text, as the number that it spells ("€12,50" finds 12.50), or as the person on a loan. */
function matching(word, locale, loans) {
  const number = parseDecimal(word.replace(CURRENCY_SIGN, ''), { locale }).value;
  const loanIds = loans.filter((loan) => personKeyOf(loan).includes(word)).map(({ id }) => id);
  const [sql, ...params] = joined(' OR ', [
    ['instr(e.search, ?)', word],
    number && number !== word && ['instr(e.search, ?)', number],
    among('e.loan_id', loanIds),
  ]);
  return [`(${sql})`, ...params];
}

const sharedConditions = (table, { memberId, currency, from, to }) => [
  memberId && [`${table}.member_id = ?`, memberId],
  currency && [`${table}.currency = ?`, currency],
  from && [`${table}.day >= ?`, from],
  to && [`${table}.day <= ?`, to],
];

const entryConditions = ({ text = '', locale, kind, tag, shop, withoutShop, ids }, loans = []) => [
  ...(foldText(text).match(/\S+/g) ?? []).slice(0, 20).map((word) => matching(word, locale, loans)),
  kind && among('e.kind', kind === 'loan' ? LOAN_KINDS : [kind]),
  tag && ['EXISTS (SELECT 1 FROM json_each(e.tag_keys) WHERE value = ?)', foldText(tag)],
  shop && ['e.shop_key = ?', foldText(shop)],
  withoutShop && ['e.shop_key IS NULL'],
  ids && [AMONG_ENTRIES, JSON.stringify(ids)],
];

function postingConditions({ flow, categoryIds = [], exceptCategoryIds = [], givingOnly }, categories) {
  const excepted = among(CATEGORY, withChildren(exceptCategoryIds, categories));
  return [
    flow && ['p.flow = ?', flow],
    // The plain column has an index.
    among(
      categoryIds.includes(NO_CATEGORY) ? CATEGORY : 'p.category_id',
      withChildren(categoryIds, categories),
    ),
    excepted && [`NOT ${excepted[0]}`, excepted[1]],
    givingOnly && [
      `p.flow != 'earned' AND (p.is_giving = 1 OR p.category_id IN ${JSON_LIST})`,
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
export const whereEntries = (filter, categories, loans) =>
  allOf([
    ...sharedConditions('e', filter),
    ...entryConditions(filter, loans),
    wrapped(
      // The plus keeps these conditions off the indexes: an entry's own postings are the fewest to read.
      (sql) => `EXISTS (SELECT 1 FROM postings p WHERE ${keyIn('p')} = ${keyIn('e')} AND +(${sql}))`,
      postingConditions(filter, categories),
    ),
  ]);

/** `[sql, ...params]` that picks from `postings p`: only the matching parts of a split. */
export function wherePostings(filter, categories) {
  const onEntry = entryConditions(filter);
  return allOf([
    // Postings are kept by flow, so naming the flows lets SQLite go straight to the days or entries.
    !filter.flow && [`p.flow IN ${ALL_FLOWS}`],
    ...sharedConditions('p', filter),
    among('p.account_id', filter.accountIds),
    ...postingConditions(filter, categories),
    onEntry.some(Array.isArray) &&
      wrapped(
        (sql) => `${keyIn('p')} IN (SELECT ${ENTRY_KEY} FROM entries e WHERE ${sql})`,
        [...sharedConditions('e', filter), ...onEntry],
      ),
  ]);
}
