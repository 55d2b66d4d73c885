import { listEntries } from '../../entries/api.js';
import { wherePostings } from '../../entries/filter.js';
import { requireWholeHistory } from '../../sync/api.js';
import { checkedDay, DAY, figure, named, nameOf, text } from './view.js';

const MOST_ENTRIES = 25;
const GROUPS = {
  category: 'category_id',
  member: 'member_id',
  account: 'account_id',
  month: 'substr(day, 1, 7)',
};

const FILTER = {
  from: DAY,
  to: DAY,
  category: text('A category name. Its subcategories count too.'),
  account: text('An account name'),
  member: text('A member name'),
  search: text('Words in the shop, notes, tags or items'),
  givingOnly: { type: 'boolean', description: 'Only gifts and donations' },
};

function filterOf({ directory, accounts, accountIds }, input) {
  const account = named('account', accounts, input.account);
  const category = named('category', directory.categories, input.category);
  return {
    from: checkedDay(input.from),
    to: checkedDay(input.to),
    accountIds: account ? [account.id] : accountIds,
    categoryIds: category && [category.id],
    memberId: named('member', directory.members, input.member)?.id,
    text: String(input.search ?? ''),
    givingOnly: input.givingOnly === true,
  };
}

export const sumEntries = {
  name: 'sum_entries',
  description:
    'Totals of spending and income per currency, less refunds. Transfers and loans are neither. "inKind" is goods given away.',
  input: { ...FILTER, groupBy: { type: 'string', enum: Object.keys(GROUPS) } },
  async run(view, input) {
    const { store, directory } = view;
    requireWholeHistory(store);
    const [where, ...params] = wherePostings(filterOf(view, input), directory.categories);
    const sumsBy = (column) =>
      store.select(
        `SELECT ${column} AS name, flow, currency, sum(minor) AS minor FROM postings p
         WHERE ${where} GROUP BY 1, 2, 3 ORDER BY 2 DESC, 3, 4 DESC`,
        params,
      );
    const totalOf = ({ flow, minor, currency }) => ({ [flow]: figure(minor, currency) });
    const groups = Object.keys(GROUPS).includes(input.groupBy) ? await sumsBy(GROUPS[input.groupBy]) : [];
    return {
      totals: (await sumsBy('NULL')).map(totalOf),
      groups: groups.map((row) => ({
        name: nameOf(directory.find(row.name)) ?? row.name ?? 'None',
        ...totalOf(row),
      })),
    };
  },
};

function describe({ directory: { find }, sendsAccount }, entry) {
  const { date, kind, accountId, toAccountId, amount, currency, isRefund, isCorrection } = entry;
  const accountName = (id) => (sendsAccount(id) && nameOf(find(id))) || 'an account that is left out';
  const isWhole = [accountId, toAccountId].every((id) => !id || sendsAccount(id));
  const showsArrival = !sendsAccount(accountId) && entry.toAmount;
  return {
    ...{ date, kind, isRefund, isCorrection },
    amount: showsArrival ? `${entry.toAmount} ${find(toAccountId).currency}` : `${amount} ${currency}`,
    account: accountName(accountId),
    toAccount: toAccountId && accountName(toAccountId),
    categories: entry.splits?.map(({ categoryId }) => nameOf(find(categoryId))),
    member: nameOf(find(entry.memberId)),
    shop: entry.shop,
    notes: isWhole && entry.notes,
  };
}

export const findEntries = {
  name: 'find_entries',
  description: `The newest ${MOST_ENTRIES} matching entries. Use sum_entries for totals.`,
  input: FILTER,
  async run(view, input) {
    const { entries, next } = await listEntries(view.store, filterOf(view, input), { limit: MOST_ENTRIES });
    return { entries: entries.map((entry) => describe(view, entry)), mayBeMore: Boolean(next) };
  },
};
